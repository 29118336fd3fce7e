import { estimateSkyBrightness } from '@earthshine/domain/astronomy/skyBrightness';
import { SkySnapshot } from '@earthshine/domain/astronomy/SkySnapshot';
import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import { SAMPLE_STEP_MS } from '@earthshine/domain/forecast/period';
import { listScoredSlots } from '@earthshine/domain/forecast/scoreSlots';
import type { SiteData } from '@earthshine/domain/forecast/signals/signalTypes';
import {
  computeMoonState,
  SiteConditions,
} from '@earthshine/domain/forecast/SiteConditions';
import {
  listWindows,
  type ScoredWindow,
} from '@earthshine/domain/forecast/windows';
import {
  floorTime,
  type Interval,
  splitInterval,
} from '@earthshine/domain/time/interval';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { createSiteData } from '../../forecast/siteForecasts';
import { estimateWeatherSeries } from '../../weather/estimateProvider';

const SITE_DATA = createSiteData([]);
/** The forecast sends the observer of a dark-sky entry to a site without city light. */
const DARK_SITE_DATA: SiteData = {
  ...SITE_DATA,
  getSkyBrightness: () => estimateSkyBrightness([]),
};

/** Separate from the forecast's snapshot cache, which distant dates would evict. */
const getDistantSnapshot = memoizeFunction(
  5000,
  (time: number) => new SkySnapshot(time),
);

/** Runs the forecast over `interval` under a clear sky, and keeps what the eye can see. */
export function listClearSkyWindows(
  phenomenon: Phenomenon,
  site: Site,
  interval: Interval,
): ScoredWindow[] {
  const start = floorTime(interval.start, SAMPLE_STEP_MS);
  const { end } = interval;
  // A tide is scored at its own instant, so its long runs need no samples.
  const steps =
    phenomenon.signalModel.kind === 'tide'
      ? []
      : splitInterval({ start, end }, SAMPLE_STEP_MS);
  const snapshots = steps.map((step) => getDistantSnapshot(step.start));
  // The last hour of a series also applies to every later sample.
  const hours = { start, count: 1 };
  const [typicalWeather] = estimateWeatherSeries(site, hours);
  const conditions = new SiteConditions({
    period: { now: start, start, end, hours, snapshots },
    coordinates: site,
    weatherHours: [{ ...typicalWeather, cloudCoverPct: 0 }],
    spaceWeatherHours: [{ source: 'estimate', kpIndex: 0 }],
    moonModel: computeMoonState,
  });
  const siteData = phenomenon.requiresDark ? DARK_SITE_DATA : SITE_DATA;
  const visibleSlots = listScoredSlots({
    phenomenon,
    site,
    conditions,
    siteData,
  }).filter(({ signal }) => signal.brightness !== 'cameraOnly');
  return listWindows(visibleSlots, Infinity);
}
