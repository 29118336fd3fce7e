import { z } from 'zod';

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const KM_PER_DISTANCE_UNIT: Record<Units, number> = {
  metric: 1,
  imperial: 1.609344,
};

export const timeFormatSchema = z.enum(['24h', '12h']);
export type TimeFormat = z.infer<typeof timeFormatSchema>;
