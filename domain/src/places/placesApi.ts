import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';
import { timeZoneRulesSchema } from '../time/timeZone';

export const MAX_SEARCH_LENGTH = 100;

export const placeSearchQuerySchema = z.object({
  q: z.string().trim().min(1).max(MAX_SEARCH_LENGTH),
});

export const placeSchema = z.object({
  name: z.string(),
  /** Empty, like `country`, for a point far from every town. */
  region: z.string(),
  country: z.string(),
  ...coordinatesSchema.shape,
  ...timeZoneRulesSchema.shape,
});
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.object({ items: z.array(placeSchema) });
