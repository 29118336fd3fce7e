import anyAscii from 'any-ascii';

/** Reduces text to lower-case ASCII words, so that "Tromsø" matches "tromso". */
export function normalizeText(text: string): string {
  return anyAscii(text.normalize('NFC'))
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim();
}
