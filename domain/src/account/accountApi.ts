import { z } from 'zod';
import { removeInvisibleCharacters } from '../sync/userText';
import { isoTimeSchema } from '../time/isoTime';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_SECONDS = 30;
export const DELETION_CONFIRMATION = 'DELETE';

/** Accepts full-width characters, and the curly apostrophe that phone keyboards substitute. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => removeInvisibleCharacters(text).replace(/’/g, "'"))
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }))
  .refine((email) => /@.+\./.test(email), 'expected a domain with a dot');

/** Accepts a pasted code with spaces or hyphens, and full-width digits. */
export const codeSchema = z
  .string()
  .transform((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .pipe(
    z
      .string()
      .regex(
        new RegExp(`^\\d{${CODE_LENGTH}}$`),
        `expected ${CODE_LENGTH} digits`,
      ),
  );

export const emailCodeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

const userSchema = z.object({
  id: z.uuid(),
  /** Null for a guest. */
  email: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const signInResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

const passkeySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: isoTimeSchema,
  lastUsedAt: isoTimeSchema.nullable(),
});
export type PasskeySummary = z.infer<typeof passkeySummarySchema>;

export const accountSchema = userSchema.extend({
  passkeys: z.array(passkeySummarySchema),
});
export type Account = z.infer<typeof accountSchema>;

export function isDeletionConfirmed(text: string): boolean {
  return text.trim().toUpperCase() === DELETION_CONFIRMATION;
}
