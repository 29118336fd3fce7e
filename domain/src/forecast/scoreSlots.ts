import { hasOverlap, type Interval } from '../time/interval';
import {
  getClarityFactor,
  getDarknessFactor,
  getMoonFactor,
  getSeasonFactor,
  getSiteSeason,
  getVisibilityFactor,
} from './factors';
import { getObservingDay } from './observingDay';
import { SAMPLE_STEP_MS } from './period';
import { computeScore, type Factors } from './score';
import { listAlignmentSignals } from './signals/alignment';
import { createAuroraSignal } from './signals/aurora';
import { listEclipseSignals } from './signals/eclipse';
import { createLunarCycleSignal } from './signals/lunarCycle';
import { createMeteorShowerSignal } from './signals/meteorShower';
import { createSeasonalSignal } from './signals/seasonal';
import { createSightingReportsSignal } from './signals/sightingReports';
import type {
  Signal,
  SignalContext,
  SignalFunction,
  TimedSignal,
} from './signals/signalTypes';
import { createSkyObjectSignal } from './signals/skyObject';
import { listTideSignals } from './signals/tide';
import { createWeatherConditionSignal } from './signals/weatherCondition';
import type { Sample } from './SiteConditions';
import { isTimeOfDay } from './timeOfDay';

/** An interval with one score: a sample step, or a whole tide or eclipse. */
export interface ScoredSlot extends Interval {
  sample: Sample;
  signal: Signal;
  factors: Factors;
  score: number;
  /** The score without cloud, fog or rain; always above 0. */
  clearScore: number;
  observingDay: number;
  tideIndex: number | undefined;
}

function isObservable({ phenomenon }: SignalContext, { sun }: Sample): boolean {
  return phenomenon.timeOfDay.some((timeOfDay) => isTimeOfDay(timeOfDay, sun));
}

/** Returns null when nothing would be seen even under a clear sky. */
function scoreSlot(
  { phenomenon, site, conditions }: SignalContext,
  sample: Sample,
  { start, end, signal, tideIndex }: TimedSignal,
): ScoredSlot | null {
  const { requiresDark, factorWeights } = phenomenon;
  const season = getSeasonFactor(getSiteSeason(phenomenon, site), sample.month);
  const darkness = requiresDark ? getDarknessFactor(sample.sun.altitudeDeg) : 1;
  const moon = requiresDark
    ? getMoonFactor(conditions.getMoonState(sample))
    : 1;
  const clearScore = computeScore({
    season,
    darkness,
    clarity: 1,
    signal: signal.value,
    moon,
  });
  const isBehindTerrain =
    (signal.target?.altitudeDeg ?? 90) < (site.minElevationDeg ?? 0);
  if (clearScore <= 0 || isBehindTerrain) {
    return null;
  }

  const factors: Factors = {
    season,
    darkness,
    clarity: getClarityFactor(
      sample.weather.cloudCoverPct,
      factorWeights.cloud,
    ),
    signal:
      signal.value *
      getVisibilityFactor(sample.weather, factorWeights.visibility),
    moon,
  };
  return {
    start,
    end,
    sample,
    signal,
    factors,
    score: computeScore(factors),
    clearScore,
    observingDay: getObservingDay(phenomenon, site.lon, sample.time),
    tideIndex,
  };
}

function scoreSampledSignal(
  context: SignalContext,
  samples: Sample[],
  getSignal: SignalFunction,
): ScoredSlot[] {
  const slots: ScoredSlot[] = [];
  for (const sample of samples) {
    const { time } = sample;
    const signal = isObservable(context, sample) ? getSignal(sample) : null;
    const slot =
      signal &&
      scoreSlot(context, sample, {
        start: time,
        end: time + SAMPLE_STEP_MS,
        time,
        signal,
      });
    if (slot) {
      slots.push(slot);
    }
  }
  return slots;
}

function scoreTimedSignals(
  context: SignalContext,
  timedSignals: TimedSignal[],
): ScoredSlot[] {
  const { now, end } = context.conditions.period;
  return timedSignals
    .filter((timedSignal) => hasOverlap(timedSignal, { start: now, end }))
    .map((timedSignal) => {
      const sample = context.conditions.getSample(timedSignal.time);
      return isObservable(context, sample)
        ? scoreSlot(context, sample, timedSignal)
        : null;
    })
    .filter((slot) => slot !== null);
}

/** Scores one phenomenon at one site over the period, ascending by time. */
export function listScoredSlots(
  context: SignalContext,
  samples: Sample[] = context.conditions.listSamples(),
): ScoredSlot[] {
  const model = context.phenomenon.signalModel;
  switch (model.kind) {
    case 'seasonal':
      return scoreSampledSignal(
        context,
        samples,
        createSeasonalSignal(model, context),
      );
    case 'skyObject':
      return scoreSampledSignal(
        context,
        samples,
        createSkyObjectSignal(model, context),
      );
    case 'meteorShower':
      return scoreSampledSignal(
        context,
        samples,
        createMeteorShowerSignal(model, context),
      );
    case 'aurora':
      return scoreSampledSignal(
        context,
        samples,
        createAuroraSignal(model, context),
      );
    case 'lunarCycle':
      return scoreSampledSignal(
        context,
        samples,
        createLunarCycleSignal(model, context),
      );
    case 'weatherCondition':
      return scoreSampledSignal(
        context,
        samples,
        createWeatherConditionSignal(model, context),
      );
    case 'sightingReports':
      return scoreSampledSignal(
        context,
        samples,
        createSightingReportsSignal(context),
      );
    case 'eclipse':
      return scoreTimedSignals(context, listEclipseSignals(model, context));
    case 'alignment':
      return scoreTimedSignals(context, listAlignmentSignals(model, context));
    case 'tide':
      return scoreTimedSignals(context, listTideSignals(model, context));
  }
}
