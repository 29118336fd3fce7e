import { z } from 'zod';

export const MAX_PASSKEY_NAME_LENGTH = 60;

export const credentialIdSchema = z.base64url().min(1).max(1400);

/** The fields of a WebAuthn `RegistrationResponseJSON` that the server verifies. */
export const passkeyRegistrationSchema = z.object({
  name: z
    .string()
    .trim()
    .max(MAX_PASSKEY_NAME_LENGTH)
    .regex(/^[^\0]+$/, 'expected text')
    .default('Passkey'),
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: z.string(),
    attestationObject: z.string(),
  }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

/** The fields of a WebAuthn `AuthenticationResponseJSON` that the server verifies. */
export const passkeyAssertionSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: z.string(),
    authenticatorData: z.string(),
    signature: z.string(),
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;
