import { z } from 'zod';

const listSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
    'expected a SHA-256 fingerprint as keytool prints it',
  );

const proxySchema = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'expected an IP address or a CIDR subnet',
  )
  .refine(
    (subnet) => !subnet.endsWith('/0'),
    'a /0 subnet would let every client choose its address',
  );

export const authSettingsSchema = z.object({
  /** The origin of passkeys. Its host is their relying party id. */
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected https://HOST' }),
  /** The HMAC key of email codes and rate limits. */
  SECRET_KEY: z.string().min(32, 'expected at least 32 characters'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'expected smtps://USER:PASSWORD@HOST:PORT, or smtp://',
  }),
  /** Also the contact address on the privacy page. */
  MAIL_FROM: z.email(),
  APPLE_TEAM_ID: z.string().length(10).optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)),
  /** The addresses or subnets whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)),
  /** Per client IP and process. It is high because a carrier puts many phones behind one IP. */
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(30_000),
});
