import type { HorizontalPosition } from '../../astronomy/observerFrame';
import type { SignalModelOf } from '../../catalog/signalModels';
import {
  normalizeDegrees,
  normalizeSignedDegrees,
  toRadians,
} from '../../geo/angles';
import { floorTime, splitInterval } from '../../time/interval';
import { getSkySnapshot, SAMPLE_STEP_MS } from '../period';
import { findPositionIntervals, getBodyPosition } from './positionIntervals';
import type { Signal, SignalContext, TimedSignal } from './signalTypes';

/** Below this altitude the body only lights the sight, whose height is unknown. */
const MIN_VISIBLE_ALTITUDE_DEG = -2;

type AlignmentModel = SignalModelOf<'alignment'>;

function getMarginDeg(
  { altitudeRangeDeg, azimuthRangeDeg }: AlignmentModel,
  { altitudeDeg, azimuthDeg }: HorizontalPosition,
): number {
  const altitudeMarginDeg = Math.min(
    altitudeDeg - altitudeRangeDeg[0],
    altitudeRangeDeg[1] - altitudeDeg,
  );
  if (!azimuthRangeDeg) {
    return altitudeMarginDeg;
  }
  const halfWidthDeg =
    normalizeDegrees(azimuthRangeDeg[1] - azimuthRangeDeg[0]) / 2;
  const offCenterDeg = Math.abs(
    normalizeSignedDegrees(azimuthDeg - azimuthRangeDeg[0] - halfWidthDeg),
  );
  return Math.min(
    altitudeMarginDeg,
    (halfWidthDeg - offCenterDeg) * Math.cos(toRadians(altitudeDeg)),
  );
}

function getTarget(
  model: AlignmentModel,
  { azimuthDeg, altitudeDeg }: HorizontalPosition,
): Signal['target'] {
  if (model.isOppositeBody) {
    return {
      azimuthDeg: normalizeDegrees(azimuthDeg + 180),
      altitudeDeg: null,
    };
  }
  return {
    azimuthDeg,
    altitudeDeg:
      altitudeDeg < MIN_VISIBLE_ALTITUDE_DEG ? null : Math.max(0, altitudeDeg),
  };
}

export function listAlignmentSignals(
  model: AlignmentModel,
  { phenomenon, conditions }: SignalContext,
): TimedSignal[] {
  const { frame, period } = conditions;
  const hasEnoughMoonlight = (time: number): boolean =>
    getSkySnapshot(floorTime(time, SAMPLE_STEP_MS)).moonIlluminationPct >=
    (model.minMoonIlluminationPct ?? 0);

  return findPositionIntervals(model.body, frame, period, (position) =>
    getMarginDeg(model, position),
  )
    .flatMap((interval) => splitInterval(interval, SAMPLE_STEP_MS))
    .filter(({ start }) => hasEnoughMoonlight(start))
    .map(({ start, end }) => ({
      start,
      end,
      time: start,
      signal: {
        value: phenomenon.baseSignal,
        brightness: 'nakedEye',
        target: getTarget(model, getBodyPosition(model.body, frame, start)),
        evidence: { kind: 'alignment', body: model.body },
      },
    }));
}
