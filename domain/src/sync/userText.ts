import { z } from 'zod';

/** Counts code points, so that an emoji outside the BMP is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Removes NUL characters and unpaired surrogates, which PostgreSQL cannot store. */
export function removeInvalidCharacters(text: string): string {
  // Not one pattern with the `u` flag: Babel's version of it also matches the preceding character.
  return Array.from(text)
    .filter((character) => !/^[\0\ud800-\udfff]$/.test(character))
    .join('');
}

/** Removes the zero-width characters and direction marks that pasted text can contain. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

export function isBlankText(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === '';
}

export function createUserTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `expected at most ${maxLength} characters`,
    )
    .refine(
      (text) => removeInvalidCharacters(text) === text,
      'expected no NUL character or unpaired surrogate',
    );
}
