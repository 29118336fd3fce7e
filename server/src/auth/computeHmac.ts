import { createHmac } from 'node:crypto';
import type { Settings } from '../settings';

/** Hashes guessable values, such as an address or a code, so that a database dump cannot reveal them. */
export function computeHmac(
  { SECRET_KEY }: Settings,
  ...values: string[]
): string {
  return createHmac('sha256', SECRET_KEY)
    .update(JSON.stringify(values))
    .digest('base64url');
}
