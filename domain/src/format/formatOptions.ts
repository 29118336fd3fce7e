import { z } from 'zod';

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const timeFormatSchema = z.enum(['24h', '12h']);
export type TimeFormat = z.infer<typeof timeFormatSchema>;
