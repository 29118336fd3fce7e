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
