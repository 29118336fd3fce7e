import {
  MAX_STATION_DISTANCE_KM,
  type TideTable,
} from '@earthshine/domain/fieldClock/fieldClockApi';
import {
  type Coordinates,
  getBearingDeg,
} from '@earthshine/domain/geo/coordinates';
import type { Interval } from '@earthshine/domain/time/interval';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { nearest } from '@neaps/tide-database';
import { isUsableStation, predictTides } from './tidePrediction';

/** Returns the high and low waters within `range` at the usable station nearest to `origin`. */
export function computeTideTable(
  origin: Coordinates,
  range: Interval,
): TideTable {
  const match = nearest({
    ...origin,
    maxDistance: MAX_STATION_DISTANCE_KM,
    filter: isUsableStation,
  });
  if (!match) {
    return { station: null, items: [] };
  }
  const [{ id, latitude, longitude, attribution }, distanceKm] = match;
  const position = { lat: latitude, lon: longitude };
  const { stationName, extremes } = predictTides(id, range);
  return {
    station: {
      id,
      name: stationName,
      ...position,
      distanceKm: Number(distanceKm.toFixed(1)),
      bearingDeg: Math.floor(getBearingDeg(origin, position)),
      attribution,
    },
    items: extremes.map(({ time, kind, heightM }) => ({
      siteId: id,
      time: toIsoTime(time),
      kind,
      heightM,
    })),
  };
}
