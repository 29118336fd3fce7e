/** Returns a 6-digit code that differs from `code` for any `offset` from 1 to 999,999. */
export function createWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}
