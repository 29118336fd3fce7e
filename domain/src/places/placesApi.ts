import { z } from 'zod';
import { coordinatesQuerySchema } from '../api/queryParameters';
import { coordinatesSchema } from '../geo/coordinates';
import { isoTimeSchema } from '../time/isoTime';
import { timeZoneRulesSchema } from '../time/timeZone';

export const MAX_SEARCH_LENGTH = 100;

export const placeSearchQuerySchema = z.object({
  q: z.string().trim().min(1).max(MAX_SEARCH_LENGTH),
});

export const nearestPlaceQuerySchema = coordinatesQuerySchema.extend({
  /** The start of the two years that `utcOffsets` covers; now by default. */
  time: isoTimeSchema.transform((text) => Date.parse(text)).optional(),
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
