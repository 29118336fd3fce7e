import {
  type Eclipse,
  type EclipsePhase,
  findNextLunarEclipse,
  findNextSolarEclipse,
} from '../../astronomy/eclipses';
import type { ObserverFrame } from '../../astronomy/observerFrame';
import { getAngleDeg, subtractVectors } from '../../astronomy/vector';
import type { SignalModelOf } from '../../catalog/signalModels';
import { DAY_MS, HOUR_MS } from '../../time/durations';
import { floorTime, hasOverlap, type Interval } from '../../time/interval';
import { clampValue } from '../../utils/clampValue';
import { memoizeFunction } from '../../utils/memoize';
import type { SiteConditions } from '../SiteConditions';
import { findPositionIntervals, getBodyPosition } from './positionIntervals';
import type { SignalContext, TimedSignal } from './signalTypes';

/** The sum of the two radii, plus the moon's motion in half a sample step. */
const MAX_SOLAR_ECLIPSE_SEPARATION_DEG = 0.65;
/** A shorter penumbral eclipse is too shallow for the eye to notice. */
const MIN_VISIBLE_PENUMBRAL_DURATION_MS = 3.5 * HOUR_MS;

/** The part of an eclipse that is above an observer's horizon. */
interface VisibleEclipse extends Interval {
  /** The visible instant that is nearest to greatest eclipse. */
  time: number;
  deepestPhase: EclipsePhase;
}

const findLunarEclipse = memoizeFunction(20, findNextLunarEclipse);
const findSolarEclipse = memoizeFunction(
  100,
  (lat: number, lon: number, start: number) =>
    findNextSolarEclipse({ lat, lon }, start),
);

export function getVisibleEclipse(
  eclipse: Eclipse,
  bodyId: 'sun' | 'moon',
  frame: ObserverFrame,
): VisibleEclipse | null {
  const outerPhase = eclipse.phases[eclipse.phases.length - 1];
  const [interval] = findPositionIntervals(
    bodyId,
    frame,
    outerPhase,
    ({ altitudeDeg }) => altitudeDeg,
  );
  if (!interval) {
    return null;
  }
  return {
    ...interval,
    time: clampValue(eclipse.greatestTime, interval.start, interval.end),
    deepestPhase:
      eclipse.phases.find((phase) => hasOverlap(phase, interval)) ?? outerPhase,
  };
}

/** Guards the local eclipse search, which can run years ahead. */
function isMoonNearSun(conditions: SiteConditions): boolean {
  return conditions
    .listSamples()
    .some(
      ({ sky, sun }) =>
        sun.altitudeDeg > -5 &&
        getAngleDeg(
          subtractVectors(sky.moon, conditions.frame.position),
          sky.sun,
        ) < MAX_SOLAR_ECLIPSE_SEPARATION_DEG,
    );
}

function findEclipse(
  bodyId: 'sun' | 'moon',
  { site, conditions }: SignalContext,
): Eclipse | null {
  const searchStart = floorTime(conditions.period.start - DAY_MS, DAY_MS);
  if (bodyId === 'moon') {
    return findLunarEclipse(searchStart);
  }
  return isMoonNearSun(conditions)
    ? findSolarEclipse(site.lat, site.lon, searchStart)
    : null;
}

/** A partial eclipse scales from 0.4 to 1 with the coverage at its best visible instant. */
function getDepthFactor(
  eclipse: Eclipse,
  { time, deepestPhase }: VisibleEclipse,
): number {
  const durationMs = deepestPhase.end - deepestPhase.start;
  const progress = 1 - Math.abs(time - eclipse.greatestTime) / (durationMs / 2);
  if (deepestPhase.kind === 'penumbral') {
    return durationMs < MIN_VISIBLE_PENUMBRAL_DURATION_MS ? 0 : progress;
  }
  if (deepestPhase.kind === 'partial') {
    return clampValue(0.4 + eclipse.obscuration * progress, 0.4, 1);
  }
  return 1;
}

export function listEclipseSignals(
  { body, eclipseKind }: SignalModelOf<'eclipse'>,
  context: SignalContext,
): TimedSignal[] {
  const { frame, period } = context.conditions;
  const eclipse = findEclipse(body, context);
  if (!eclipse?.phases.some((phase) => hasOverlap(phase, period))) {
    return [];
  }
  const visible = getVisibleEclipse(eclipse, body, frame);
  if (visible?.deepestPhase.kind !== eclipseKind) {
    return [];
  }

  const { start, end, time, deepestPhase } = visible;
  const { azimuthDeg, altitudeDeg } = getBodyPosition(body, frame, time);
  const isCentral = eclipseKind === 'total' || eclipseKind === 'annular';
  return [
    {
      start,
      end,
      time,
      signal: {
        value: context.phenomenon.baseSignal * getDepthFactor(eclipse, visible),
        brightness: eclipseKind === 'penumbral' ? 'faint' : 'nakedEye',
        target: { azimuthDeg, altitudeDeg: Math.max(0, altitudeDeg) },
        evidence: {
          kind: 'eclipse',
          eventTime: eclipse.greatestTime,
          obscurationPct:
            time === eclipse.greatestTime
              ? Math.floor(100 * eclipse.obscuration)
              : null,
          centralPhase: isCentral
            ? { start: deepestPhase.start, end: deepestPhase.end }
            : null,
        },
      },
    },
  ];
}
