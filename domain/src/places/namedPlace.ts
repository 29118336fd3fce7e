import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';
import { timeZoneRulesSchema } from '../time/timeZone';
import type { Place } from './placesApi';

/** A place that the user chose, from search or on the map. */
export const namedPlaceSchema = coordinatesSchema.extend({
  name: z.string(),
  /** Null for a point that was picked while the server was unreachable. */
  timeZoneRules: timeZoneRulesSchema.nullable(),
});
export type NamedPlace = z.infer<typeof namedPlaceSchema>;

export function toNamedPlace({
  name,
  lat,
  lon,
  timeZone,
  utcOffsets,
}: Place): NamedPlace {
  return { name, lat, lon, timeZoneRules: { timeZone, utcOffsets } };
}
