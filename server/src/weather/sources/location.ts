import path from 'node:path';

/** A location is either an HTTP(S) URL or a local path. */
export function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** Resolves a path against the directory in which npm was run, which is not a workspace script's own. */
export function resolveLocation(location: string): string {
  return isUrl(location)
    ? location
    : path.resolve(process.env.INIT_CWD ?? '', location);
}

/** Omits a URL's query, which can hold an access key. */
export function describeLocation(location: string): string {
  return isUrl(location) ? location.split('?')[0] : location;
}

/** Prefixes the message of any error from `runOperation` with `location`. */
export async function labelErrors<Result>(
  location: string,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runOperation();
  } catch (error) {
    throw new Error(
      `${describeLocation(location)}: ${(error as Error).message}`,
      { cause: error },
    );
  }
}
