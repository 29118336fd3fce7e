import {
  phenomenonDetailSchema,
  phenomenonSummarySchema,
} from '@earthshine/domain/catalog/catalogApi';
import { outlookSchema } from '@earthshine/domain/catalog/outlookApi';
import {
  type Coordinates,
  coordinatesSchema,
} from '@earthshine/domain/geo/coordinates';
import { z } from 'zod';
import { getPlaceKey } from '../places/savedPlace';

/** It holds copies of `detail` and `outlook`, because the query cache evicts old responses. */
export const tripItemSchema = z.object({
  phenomenon: phenomenonSummarySchema,
  /** A catalog site or a viewpoint. Null for an entry without sites that was added without a position. */
  site: coordinatesSchema
    .extend({ id: z.string(), name: z.string() })
    .nullable(),
  detail: phenomenonDetailSchema.nullable(),
  outlook: outlookSchema.nullable(),
  /** When the store last fetched both, in epoch ms; 0 for never. */
  refreshedAt: z.number(),
});
export type TripItem = z.infer<typeof tripItemSchema>;

export function createTripKey(
  phenomenonId: string,
  position: Coordinates | null,
): string {
  return position ? `${phenomenonId}/${getPlaceKey(position)}` : phenomenonId;
}

export function getTripKey({ phenomenon, site }: TripItem): string {
  return createTripKey(phenomenon.id, site);
}
