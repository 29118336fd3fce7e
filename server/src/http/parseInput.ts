import type { z } from 'zod';
import { formatIssues } from '../utils/formatIssues';
import { ApiError } from './ApiError';

/** Parses a query, body or path. Throws a 400 that names each invalid parameter. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input ?? {});
  if (!result.success) {
    throw new ApiError(400, 'invalid_parameter', formatIssues(result.error));
  }
  return result.data;
}
