import type { RequestHandler } from 'express';

/** Keeps tokens and personal data out of the phone's HTTP cache, which deletion cannot clear. */
export const preventCaching: RequestHandler = (_request, response, next) => {
  // Anonymous responses too: their URLs hold positions and search text.
  response.set('Cache-Control', 'no-store');
  next();
};
