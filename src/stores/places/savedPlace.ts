import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import {
  type NamedPlace,
  namedPlaceSchema,
} from '@earthshine/domain/places/namedPlace';
import { DAY_MS } from '@earthshine/domain/time/durations';
import type { RecordFormat } from '../sync/localRecord';

const MAX_RULES_AGE_MS = 30 * DAY_MS;

/** `timeZoneRules` stay on the device. */
export const SAVED_PLACE_FORMAT: RecordFormat<NamedPlace> = {
  name: 'saved-places',
  version: 1,
  contentSchema: namedPlaceSchema,
  toRequestFields: ({ name, lat, lon }) => ({ name, lat, lon }),
  fromRemoteRecord: (remote, localContent) =>
    namedPlaceSchema.parse({
      ...remote,
      timeZoneRules: localContent?.timeZoneRules ?? null,
    }),
};

/** The position identifies a place, because two phones give the same town different record ids. */
export function getPlaceKey({ lat, lon }: Coordinates): string {
  return `${lat},${lon}`;
}

export function hasOutdatedRules(
  { timeZoneRules }: NamedPlace,
  now: number,
): boolean {
  return (
    timeZoneRules === null ||
    now - timeZoneRules.utcOffsets[0].startsAt > MAX_RULES_AGE_MS
  );
}
