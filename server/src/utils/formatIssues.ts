import type { z } from 'zod';

const MAX_ISSUE_COUNT = 10;

/** Returns one line that names each invalid field and its fault. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.') || 'input'}: ${message}`)
    .join('; ');
}
