import type { Page, Route } from 'playwright-core';

export interface HeldRequests {
  /** Fails the held requests, and every later one that matches. */
  abortRequests(): Promise<void>;
}

/** Leaves the requests that match `urlPattern` unanswered, so that a screen stays in its loading state. */
export async function holdRequests(
  page: Page,
  urlPattern: string | RegExp,
): Promise<HeldRequests> {
  const heldRoutes: Route[] = [];
  await page.route(urlPattern, (route) => heldRoutes.push(route));
  return {
    abortRequests: async () => {
      await page.route(urlPattern, (route) => route.abort());
      await Promise.all(heldRoutes.map((route) => route.abort()));
    },
  };
}
