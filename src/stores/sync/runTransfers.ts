import { RequestError } from '../../api/client';

/** Returns false for a failure that the next request would meet too. */
function canContinueAfter(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    error.status !== null &&
    error.status !== 429
  );
}

/** Runs `transfers` in order. An error response does not block the later ones, and is thrown at the end. */
export async function runTransfers(
  transfers: (() => Promise<unknown>)[],
): Promise<void> {
  let responseError: RequestError | null = null;
  for (const runTransfer of transfers) {
    try {
      await runTransfer();
    } catch (error) {
      if (!canContinueAfter(error)) {
        throw error;
      }
      responseError = error;
    }
  }
  if (responseError) {
    throw responseError;
  }
}
