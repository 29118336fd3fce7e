import type {
  PhenomenonDetail,
  PhenomenonSummary,
  SiteDetail,
} from '@earthshine/domain/catalog/catalogApi';
import type { Outlook } from '@earthshine/domain/catalog/outlookApi';
import type {
  ForecastItem,
  PhenomenonForecast,
  TodayForecast,
} from '@earthshine/domain/forecast/forecastApi';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { MIN_RADIUS_KM } from '@earthshine/domain/geo/radius';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { StackParams } from '../../navigation/routes';
import {
  findCachedCatalogItem,
  useOutlook,
  usePhenomenon,
} from '../../queries/catalogQueries';
import {
  findNearbyCachedForecast,
  usePhenomenonForecast,
} from '../../queries/forecastQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createTripKey } from '../../stores/trip/tripItem';
import { relocateForecast } from './relocateForecast';

/** Each optional field is undefined until one of its sources has it. */
export interface PhenomenonData {
  query: UseQueryResult;
  outlookQuery: UseQueryResult<Outlook>;
  /** The chosen site, otherwise the user's place. */
  viewedPosition: Coordinates | null;
  /** True when the forecast's site is beyond the distance that the user would travel. */
  isFarAway: boolean;
  summary?: PhenomenonSummary;
  detail?: PhenomenonDetail;
  /** The catalog site that the screen describes; undefined for an entry without sites. */
  site?: SiteDetail;
  outlook?: Outlook;
  forecast?: PhenomenonForecast;
  item?: ForecastItem;
  header?: Pick<TodayForecast, 'computedAt' | 'place' | 'weatherIssuedAt'>;
}

/**
 * Uses the forecast at the chosen site, or else around the user. Until that loads, it uses
 * the cached lists of Today and Explore, or the trip list; without a position, the catalog entry. Call it in an `observer`.
 */
export function usePhenomenonData({
  phenomenonId,
  site: chosenSite,
}: StackParams['Phenomenon']): PhenomenonData {
  const { queryClient, trip } = useRuntime();
  const userArea = useSearchArea();
  const viewedPosition = chosenSite ?? userArea;
  const area =
    userArea && chosenSite
      ? { lat: chosenSite.lat, lon: chosenSite.lon, radiusKm: MIN_RADIUS_KM }
      : userArea;
  const forecastQuery = usePhenomenonForecast(phenomenonId, area);
  const catalogQuery = usePhenomenon(phenomenonId, area === null);

  const forecast =
    forecastQuery.data && userArea && chosenSite
      ? relocateForecast(forecastQuery.data, userArea)
      : forecastQuery.data;
  const todayList =
    !forecast && !chosenSite && area
      ? findNearbyCachedForecast(queryClient, area)
      : undefined;
  const todayItem = todayList?.items.find(
    ({ phenomenon }) => phenomenon.id === phenomenonId,
  );
  const tripItem = trip.findItem(
    createTripKey(phenomenonId, chosenSite ?? null),
  );
  const detail =
    forecast?.phenomenon ??
    catalogQuery.data ??
    tripItem?.detail ??
    findCachedCatalogItem(queryClient, phenomenonId, chosenSite?.id);
  const siteId = (chosenSite ?? forecast?.site ?? todayItem?.site)?.id;
  const site =
    detail?.sites.find(({ id }) => id === siteId) ?? detail?.sites.at(0);
  const outlookTarget = site
    ? { siteId: site.id }
    : { lat: viewedPosition?.lat, lon: viewedPosition?.lon };
  const outlookQuery = useOutlook(phenomenonId, detail ? outlookTarget : null);

  return {
    query: area ? forecastQuery : catalogQuery,
    outlookQuery,
    viewedPosition,
    isFarAway: (forecast?.distanceKm ?? 0) > (userArea?.radiusKm ?? 0),
    summary: detail ?? todayItem?.phenomenon,
    detail,
    site,
    outlook: outlookQuery.data ?? tripItem?.outlook ?? undefined,
    forecast,
    item: forecast?.item ?? todayItem,
    header: forecast ?? (todayItem && todayList),
  };
}
