import path from 'node:path';
import { z } from 'zod';
import { authSettingsSchema } from './auth/authSettings';
import { weatherSettingsSchema } from './weather/weatherSettings';

/** The environment variables of the production entry point. */
export const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE, percent-encoded',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  /** Absolute, so that a new release directory cannot change it. */
  PHOTO_DIRECTORY: z
    .string()
    .refine(path.isAbsolute, 'expected an absolute path'),
  PHOTO_QUOTA_MB: z.coerce.number().positive().default(2048),
  ...authSettingsSchema.shape,
  ...weatherSettingsSchema.shape,
});
export type Settings = z.infer<typeof settingsSchema>;
