import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  findNextCentralEclipse,
  findShadowCenter,
} from '@earthshine/domain/astronomy/centralEclipses';
import { findNextSolarEclipse } from '@earthshine/domain/astronomy/eclipses';
import type { GlobalEclipse } from '@earthshine/domain/catalog/outlookApi';
import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import {
  type Coordinates,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@earthshine/domain/time/durations';
import { floorTime } from '@earthshine/domain/time/interval';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { groupItems } from '@earthshine/domain/utils/groupItems';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { getCountryName } from '../../places/countryNames';
import { getTown, listNearbyTowns, type Town } from '../../places/gazetteer';
import { describePoint } from '../../places/places';

/** The shadow's axis is on the Earth for less than this on either side of greatest eclipse. */
const MAX_PATH_HALF_DURATION_MS = 2 * HOUR_MS;
const MAX_PATH_HALF_WIDTH_KM = 200;
/** Short, because the shadow moves hundreds of kilometers a minute at the ends of its path. */
const PATH_STEP_MS = 5 * SECOND_MS;
const MIN_POINT_SPACING_KM = 40;

const findCentralEclipse = memoizeFunction(50, findNextCentralEclipse);

/** Generates points of the center line, in the order that the shadow reaches them. */
async function* generateCenterLine(
  greatestTime: number,
): AsyncIterable<Coordinates> {
  let previousPoint: Coordinates | null = null;
  for (
    let time = greatestTime - MAX_PATH_HALF_DURATION_MS;
    time < greatestTime + MAX_PATH_HALF_DURATION_MS;
    time += PATH_STEP_MS
  ) {
    const point = findShadowCenter(time);
    if (
      point &&
      (!previousPoint ||
        getDistanceKm(previousPoint, point) >= MIN_POINT_SPACING_KM)
    ) {
      yield point;
      previousPoint = point;
      await yieldToEventLoop();
    }
  }
}

function listNearestTownPerCountry(point: Coordinates): Town[] {
  const towns = listNearbyTowns(point, MAX_PATH_HALF_WIDTH_KM).map(
    ({ townIndex }) => getTown(townIndex),
  );
  const townsByCountry = groupItems(towns, ({ countryCode }) => countryCode);
  return [...townsByCountry.values()].map(([nearestTown]) => nearestTown);
}

const listPathCountries = memoizeFunction(
  50,
  async (greatestTime: number): Promise<string[]> => {
    const isInPath = (town: Town): boolean =>
      findNextSolarEclipse(town, greatestTime - DAY_MS).phases[0].kind !==
      'partial';
    const countryCodes = new Set<string>();
    for await (const point of generateCenterLine(greatestTime)) {
      listNearestTownPerCountry(point)
        .filter((town) => !countryCodes.has(town.countryCode) && isInPath(town))
        .forEach((town) => countryCodes.add(town.countryCode));
    }
    return [...countryCodes].map(getCountryName);
  },
);

/** Returns the next `count` eclipses anywhere for a total or annular solar eclipse entry, otherwise none. */
export async function listGlobalEclipses(
  { signalModel: model }: Phenomenon,
  count: number,
  now: number,
): Promise<GlobalEclipse[]> {
  const kind =
    model.kind === 'eclipse' && model.body === 'sun' && model.eclipseKind;
  if (kind !== 'total' && kind !== 'annular') {
    return [];
  }
  const eclipses: GlobalEclipse[] = [];
  let start = floorTime(now - MAX_PATH_HALF_DURATION_MS, HOUR_MS);
  while (eclipses.length < count) {
    const { greatestTime, greatestPoint } = findCentralEclipse(kind, start);
    eclipses.push({
      greatestAt: toIsoTime(greatestTime),
      countries: await listPathCountries(floorTime(greatestTime, MINUTE_MS)),
      greatestPointName: describePoint(greatestPoint, now).name,
    });
    start = greatestTime + DAY_MS;
  }
  return eclipses;
}
