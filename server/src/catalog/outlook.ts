import {
  type Outlook,
  OUTLOOK_YEAR_COUNT,
  type OutlookQuery,
} from '@earthshine/domain/catalog/outlookApi';
import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import { getQueryPosition } from '@earthshine/domain/catalog/searchApi';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { sortByDistance } from '@earthshine/domain/geo/sortByDistance';
import { MONTHS } from '@earthshine/domain/time/months';
import { createObserverSite } from '../forecast/candidates';
import { ApiError } from '../http/ApiError';
import { getTypicalCloudCoverPct } from '../weather/typicalCloudCover';
import { getLocalSeason } from './localSeason';
import { listGlobalEclipses } from './nextDates/globalEclipses';
import { listNextDates } from './nextDates/nextDates';
import { hasVaryingMonths } from './searchCriteria';

const MAX_DATE_COUNT = 4;
const GLOBAL_ECLIPSE_COUNT = 3;

/** Returns the nearest site, or `position` itself for an entry without sites. */
export function findDefaultSite(
  phenomenon: Phenomenon,
  position: Coordinates | null,
): Site | null {
  const [nearestSite] = sortByDistance(phenomenon.sites, position);
  return nearestSite ?? (position && createObserverSite(phenomenon, position));
}

function requireSite({ sites }: Phenomenon, siteId: string): Site {
  const site = sites.find(({ id }) => id === siteId);
  if (!site) {
    throw new ApiError(404, 'not_found', 'siteId: no such site');
  }
  return site;
}

export async function computeOutlook(
  phenomenon: Phenomenon,
  query: OutlookQuery,
  now: number,
): Promise<Outlook> {
  const site = query.siteId
    ? requireSite(phenomenon, query.siteId)
    : findDefaultSite(phenomenon, getQueryPosition(query));
  const season =
    site && phenomenon.sites.length === 0
      ? getLocalSeason(phenomenon, site)
      : getSiteSeason(phenomenon, site ?? {});
  return {
    season,
    hasVaryingMonths: hasVaryingMonths(phenomenon),
    typicalCloudCoverPct:
      site && MONTHS.map((month) => getTypicalCloudCoverPct(site, month)),
    nextDates:
      site &&
      season &&
      (await listNextDates(
        {
          phenomenon,
          site,
          yearCount: OUTLOOK_YEAR_COUNT,
          maxDateCount: MAX_DATE_COUNT,
        },
        now,
      )),
    globalEclipses: await listGlobalEclipses(
      phenomenon,
      GLOBAL_ECLIPSE_COUNT,
      now,
    ),
  };
}
