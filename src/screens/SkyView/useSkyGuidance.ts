import type { Formatter } from '@earthshine/domain/format/Formatter';
import { COMPASS_POINTS } from '@earthshine/domain/geo/compassPoints';
import type { HorizonLabel } from '@earthshine/domain/sky/frame/frameTypes';
import type { Guide } from '@earthshine/domain/sky/frame/skyFrame';
import { toLocalDirection } from '@earthshine/domain/sky/localDirection';
import { LocalSky } from '@earthshine/domain/sky/LocalSky';
import {
  getTargetStatus,
  listRisings,
  type Rising,
  type TargetStatus,
} from '@earthshine/domain/sky/riseAndSet';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { useMemo } from 'react';

const COMPASS_LABELS = COMPASS_POINTS.map(
  ({ name, abbreviation }, index): HorizonLabel => ({
    id: name,
    kind: 'compass',
    text: abbreviation,
    azimuthDeg: (360 * index) / COMPASS_POINTS.length,
  }),
);

interface SkyGuidance {
  risings: Rising[];
  horizonLabels: HorizonLabel[];
  targetStatus: TargetStatus | undefined;
  guide: Guide | null;
}

/** Leads to the target, or else to the point where it will rise. */
function createGuide({
  target,
  position,
  isAboveHorizon,
  nextRise,
}: TargetStatus): Guide | null {
  const destination = isAboveHorizon
    ? position
    : nextRise && { azimuthDeg: nextRise.azimuthDeg, altitudeDeg: 0 };
  return (
    destination && {
      targetId: target.id,
      direction: toLocalDirection(destination),
    }
  );
}

/** A target below the horizon is labelled even when it rises after the hour. */
function addTargetRising(
  risings: Rising[],
  status: TargetStatus | undefined,
): Rising[] {
  if (!status?.nextRise || status.isAboveHorizon) {
    return risings;
  }
  return [
    { ...status.nextRise, target: status.target },
    ...risings.filter(({ target }) => target !== status.target),
  ];
}

/** Returns what is about to rise, and how to find `guidedTarget`. */
export function useSkyGuidance(
  sky: LocalSky,
  guidedTarget: SkyTarget | undefined,
  formatter: Formatter,
): SkyGuidance {
  const { lat, lon } = sky.observer;
  const minuteStart = sky.time - (sky.time % MINUTE_MS);
  const risings = useMemo(
    () => listRisings(new LocalSky({ lat, lon }, minuteStart)),
    [lat, lon, minuteStart],
  ).filter(({ time }) => time > sky.time);
  const targetStatus = useMemo(
    () => guidedTarget && getTargetStatus(guidedTarget, sky),
    [guidedTarget, sky],
  );
  const risingLabels = addTargetRising(risings, targetStatus).map(
    ({ target, time, azimuthDeg }): HorizonLabel => ({
      id: `rising-${target.id}`,
      kind: 'rising',
      text: `↑ ${target.name} ${formatter.formatTime(time)}`,
      target,
      azimuthDeg,
    }),
  );
  return {
    risings,
    horizonLabels: [...COMPASS_LABELS, ...risingLabels],
    targetStatus,
    guide: targetStatus ? createGuide(targetStatus) : null,
  };
}
