import { phenomenonSummarySchema } from '@earthshine/domain/catalog/catalogApi';
import type {
  Highlights,
  RareEvent,
} from '@earthshine/domain/catalog/outlookApi';
import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import type { CatalogItem } from '@earthshine/domain/catalog/searchApi';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import { getLocalMonth } from '@earthshine/domain/forecast/observingDay';
import {
  type Coordinates,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import { sortByDistance } from '@earthshine/domain/geo/sortByDistance';
import { getCountryName } from '../places/countryNames';
import { listGlobalEclipses } from './nextDates/globalEclipses';
import { listNextDates } from './nextDates/nextDates';
import { findDefaultSite } from './outlook';
import { toCatalogItem } from './searchResponses';

const MAX_PEAK_ITEM_COUNT = 8;
/** A longer peak is no reason to go in a particular month. */
const MAX_PEAK_MONTH_COUNT = 6;
const MAX_RARE_EVENT_COUNT = 8;
const RARE_EVENT_YEAR_COUNT = 2;

/** Ordered by distance, then by the probability of a good sighting. */
function listPeakItems(
  phenomena: Phenomenon[],
  position: Coordinates | null,
  month: number,
): CatalogItem[] {
  return phenomena
    .filter(({ rarity }) => rarity === 'annual')
    .flatMap((phenomenon) => {
      const peakSites = phenomenon.sites.filter((site) => {
        const { peakMonths } = getSiteSeason(phenomenon, site);
        return (
          peakMonths.includes(month) &&
          peakMonths.length <= MAX_PEAK_MONTH_COUNT
        );
      });
      if (peakSites.length === 0) {
        return [];
      }
      const sites = sortByDistance(peakSites, position);
      return {
        phenomenon,
        sites,
        seasons: sites.map((site) => getSiteSeason(phenomenon, site)),
        distanceKm: position && getDistanceKm(position, sites[0]),
      };
    })
    .sort(
      (first, second) =>
        (first.distanceKm ?? 0) - (second.distanceKm ?? 0) ||
        second.phenomenon.baseSignal - first.phenomenon.baseSignal,
    )
    .slice(0, MAX_PEAK_ITEM_COUNT)
    .map(toCatalogItem);
}

async function findRareEvent(
  phenomenon: Phenomenon,
  position: Coordinates | null,
  now: number,
): Promise<RareEvent | null> {
  const summary = phenomenonSummarySchema.parse(phenomenon);
  const [eclipse] = await listGlobalEclipses(phenomenon, 1, now);
  if (eclipse) {
    return { phenomenon: summary, eclipse };
  }
  const site = findDefaultSite(phenomenon, position);
  const dates =
    site &&
    (await listNextDates(
      { phenomenon, site, yearCount: RARE_EVENT_YEAR_COUNT, maxDateCount: 1 },
      now,
    ));
  if (!site || !dates?.length) {
    return null;
  }
  return {
    phenomenon: summary,
    date: dates[0],
    regionName:
      phenomenon.sites.length > 0
        ? `${site.region}, ${getCountryName(site.countryCode)}`
        : null,
  };
}

/** A penumbral eclipse is rare, but barely noticeable. */
function isRareSight({ rarity, signalModel: model }: Phenomenon): boolean {
  const isPenumbral =
    model.kind === 'eclipse' && model.eclipseKind === 'penumbral';
  return rarity !== 'annual' && !isPenumbral;
}

function getEventTime(event: RareEvent): number {
  return Date.parse(
    'date' in event ? event.date.bestAt : event.eclipse.greatestAt,
  );
}

export async function computeHighlights(
  phenomena: Phenomenon[],
  position: Coordinates | null,
  now: number,
): Promise<Highlights> {
  const month = getLocalMonth(now, position?.lon ?? 0);
  const events: (RareEvent | null)[] = [];
  // Sequential, so that each turn of the event loop runs one step of one search.
  for (const phenomenon of phenomena.filter(isRareSight)) {
    events.push(await findRareEvent(phenomenon, position, now));
  }
  return {
    month,
    peakItems: listPeakItems(phenomena, position, month),
    rareEvents: events
      .filter((event) => event !== null)
      .sort((first, second) => getEventTime(first) - getEventTime(second))
      .slice(0, MAX_RARE_EVENT_COUNT),
  };
}
