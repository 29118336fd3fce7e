import type { Site } from '../../catalog/phenomenon';
import type { SignalModelOf } from '../../catalog/signalModels';
import type { TideExtreme } from '../../tides/tideTypes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations';
import { floorTime } from '../../time/interval';
import { getObservingDay } from '../observingDay';
import {
  createGroundSignal,
  type SignalContext,
  type TimedSignal,
} from './signalTypes';

/** Predictions are aligned to this step, so that they can be cached. */
const PREDICTION_STEP_MS = 3 * HOUR_MS;

export function requireSiteTide({
  id,
  phenomenonId,
  tide,
}: Site): NonNullable<Site['tide']> {
  if (!tide) {
    throw new Error(
      `The tide model of "${phenomenonId}" requires tide at site "${id}"`,
    );
  }
  return tide;
}

export function isQualifyingTide(
  { kind, heightM }: TideExtreme,
  thresholdM: number,
): boolean {
  return kind === 'high' ? heightM >= thresholdM : heightM <= thresholdM;
}

export function listTideSignals(
  { tideKind }: SignalModelOf<'tide'>,
  { phenomenon, site, conditions: { period }, siteData }: SignalContext,
): TimedSignal[] {
  const { stationId, thresholdM, offsetMinutes } = requireSiteTide(site);
  const offsetMs = offsetMinutes * MINUTE_MS;
  // The past day's tides are included so that a tide's index never changes.
  const { stationName, extremes } = siteData.predictTides(stationId, {
    start: floorTime(
      period.start - offsetMs - DAY_MS - HOUR_MS,
      PREDICTION_STEP_MS,
    ),
    end:
      floorTime(period.end - offsetMs + HOUR_MS, PREDICTION_STEP_MS) +
      PREDICTION_STEP_MS,
  });
  const tides = extremes
    .filter(({ kind }) => kind === tideKind)
    .map((extreme) => {
      const time = extreme.time + offsetMs;
      return {
        extreme,
        time,
        day: getObservingDay(phenomenon, site.lon, time),
      };
    });

  return tides
    .filter(({ extreme }) => isQualifyingTide(extreme, thresholdM))
    .map(({ extreme, time, day }) => ({
      start: time - HOUR_MS,
      end: time + HOUR_MS,
      time,
      tideIndex: tides.filter((other) => other.day === day && other.time < time)
        .length,
      signal: createGroundSignal(phenomenon.baseSignal, {
        kind: 'tide',
        eventTime: extreme.time,
        tideKind,
        heightM: extreme.heightM,
        stationName,
      }),
    }));
}
