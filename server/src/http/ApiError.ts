/** An error that is sent to the client as `{ error: { code, message } }`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Stable, so that the app can branch on it. */
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}
