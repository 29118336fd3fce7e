import type {
  TideExtreme,
  TidePrediction,
} from '@earthshine/domain/tides/tideTypes';
import { DAY_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import {
  containsTime,
  type Interval,
  roundTime,
} from '@earthshine/domain/time/interval';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { type Station, stationsById } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';

/**
 * The predictor selects the reference station's extremes in the range, and only
 * then adds a subordinate station's time offset, which can exceed 12 h.
 */
const SEARCH_MARGIN_MS = DAY_MS;

/** The database gives these stations one another's names. Their ids and coordinates agree. */
const CORRECTED_NAMES_BY_ID: Record<string, string> = {
  'ticon/brighton-btn-gbr-cco': 'Brighton',
  'ticon/hastings_pier-hgp-gbr-cco': 'Hastings Pier',
  'ticon/port_isaac-pti-gbr-cco': 'Port Isaac',
  'ticon/scarborough-sca-gbr-cco': 'Scarborough',
  'ticon/severn_bridge-ssc-gbr-cco': 'Severn Bridge',
  'ticon/teignmouth_pier-tnp-gbr-cco': 'Teignmouth Pier',
  'ticon/west_bay_harbour-wbh-gbr-cco': 'West Bay Harbour',
};

/** Returns the height of mean sea level above chart datum; NaN when a datum is missing. */
function getMeanSeaLevelM(station: Station): number {
  return station.datums.MSL - station.datums[station.chart_datum ?? ''];
}

export function isUsableStation(station: Station): boolean {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    station.harmonic_constituents.length > 0 &&
    Number.isFinite(getMeanSeaLevelM(station))
  );
}

const computePrediction = memoizeFunction(
  1000,
  (stationId: string, start: number, end: number): TidePrediction => {
    const station = stationsById.get(stationId);
    if (!station || !isUsableStation(station)) {
      throw new Error(`stationId "${stationId}" is not a usable tide station`);
    }
    const extremes = createTidePredictor(station.harmonic_constituents, {
      offset: getMeanSeaLevelM(station),
    }).getExtremesPrediction({
      start: new Date(start - SEARCH_MARGIN_MS),
      end: new Date(end + SEARCH_MARGIN_MS),
      offsets: station.offsets,
    });
    return {
      stationName: CORRECTED_NAMES_BY_ID[stationId] ?? station.name,
      extremes: extremes
        .map(({ time, high, level }): TideExtreme => ({
          time: roundTime(time.getTime(), MINUTE_MS),
          kind: high ? 'high' : 'low',
          heightM: Number(level.toFixed(2)),
        }))
        .filter(({ time }) => containsTime({ start, end }, time))
        .sort((first, second) => first.time - second.time),
    };
  },
);

export function predictTides(
  stationId: string,
  { start, end }: Interval,
): TidePrediction {
  return computePrediction(stationId, start, end);
}
