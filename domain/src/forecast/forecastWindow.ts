import { DAY_MS } from '../time/durations';
import { toIsoTime } from '../time/isoTime';
import { listCaveats } from './caveats';
import { getFogFactor, getRainFactor } from './factors';
import type { ForecastWindow } from './forecastApi';
import { factorNameSchema, getVerdict } from './score';
import type { ScoredSlot } from './scoreSlots';
import type { SignalContext } from './signals/signalTypes';
import { getStaleTime, type InputFreshness } from './staleness';
import type { ScoredWindow } from './windows';

function getWindowId(
  { phenomenon, site }: SignalContext,
  { observingDay, tideIndex }: ScoredSlot,
): string {
  const observingDate = toIsoTime(observingDay * DAY_MS).slice(0, 10);
  const id = `${phenomenon.id}:${site.id}:${observingDate}`;
  return tideIndex === undefined ? id : `${id}:${tideIndex}`;
}

function getObstruction({
  sample,
  signal,
  factors,
}: ScoredSlot): 'fog' | 'rain' | null {
  if (factors.signal === signal.value) {
    return null;
  }
  return getFogFactor(sample.weather) < getRainFactor(sample.weather)
    ? 'fog'
    : 'rain';
}

function getConditions(
  { phenomenon, conditions }: SignalContext,
  peak: ScoredSlot,
): ForecastWindow['conditions'] {
  const { sample, factors } = peak;
  const moon = conditions.getMoonState(sample);
  const moonset = factors.moon < 1 ? conditions.findMoonset(sample.time) : null;
  return {
    weatherSource: sample.weather.source,
    cloudCoverPct: sample.weather.cloudCoverPct,
    isCloudRelevant: phenomenon.factorWeights.cloud > 0,
    obstruction: getObstruction(peak),
    sunAltitudeDeg: Math.round(sample.sun.altitudeDeg),
    moonIlluminationPct: Math.round(moon.illuminationPct),
    isMoonUp: moon.altitudeDeg > 0,
    moonsetAt: moonset === null ? null : toIsoTime(moonset),
  };
}

/** Converts a window to its API form. */
export function toForecastWindow(
  context: SignalContext,
  { start, end, peak }: ScoredWindow,
  freshness: InputFreshness,
): ForecastWindow {
  const { now } = context.conditions.period;
  const { signalModel } = context.phenomenon;
  const { target, evidence } = peak.signal;
  return {
    id: getWindowId(context, peak),
    phenomenonId: context.phenomenon.id,
    siteId: context.site.id,
    start: toIsoTime(start),
    end: toIsoTime(end),
    peakAt: toIsoTime(peak.sample.time),
    computedAt: toIsoTime(now),
    staleAt: toIsoTime(getStaleTime(peak, freshness, now)),
    isHourUnknown:
      signalModel.kind === 'lunarCycle' && signalModel.isHourUnknown === true,
    score: peak.score,
    verdict: getVerdict(peak.score),
    factors: factorNameSchema.options
      .map((name) => ({ name, value: peak.factors[name] }))
      .filter(({ name, value }) => name !== 'moon' || value < 1),
    caveats: listCaveats(peak.factors, peak.signal),
    evidence,
    target: target && {
      azimuthDeg: Math.floor(target.azimuthDeg),
      altitudeDeg:
        target.altitudeDeg === null ? null : Math.floor(target.altitudeDeg),
    },
    conditions: getConditions(context, peak),
  };
}
