import { RequestError } from '../api/client';

/** For a request that the user is not waiting for. */
export function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError)) {
    throw error;
  }
}
