import { Body, DefineStar, Observer, SearchRiseSet } from 'astronomy-engine';
import type { HorizontalPosition } from '../astronomy/observerFrame';
import { normalizeDegrees } from '../geo/angles';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { LocalSky } from './LocalSky';
import { isStarFainterThan, SKY_TARGETS, type SkyTarget } from './skyTargets';

/** Longer than a day, because successive moonrises can be over 25 h apart. */
const SEARCH_DURATION_MS = 2 * DAY_MS;
/** Far enough that the Earth's orbit causes no parallax. */
const STAR_DISTANCE_LIGHT_YEARS = 1000;
/** The sun and moon rise with their upper limb, while their center is still below 0°. */
const MIN_RISEN_ALTITUDE_DEG = -1;
const MAX_LISTED_STAR_MAGNITUDE = 1.6;
const TELESCOPIC_PLANET_IDS = ['uranus', 'neptune'];

export interface HorizonCrossing {
  time: number;
  azimuthDeg: number;
}

export interface Rising extends HorizonCrossing {
  target: SkyTarget;
}

export interface TargetStatus {
  target: SkyTarget;
  position: HorizontalPosition;
  isAboveHorizon: boolean;
  /** Null, like `nextSet`, when there is none within two days. */
  nextRise: HorizonCrossing | null;
  nextSet: HorizonCrossing | null;
}

/** astronomy-engine searches a fixed position through one of its user-defined stars. */
function defineBody(target: SkyTarget): Body {
  if (target.kind === 'solarSystem') {
    return target.body;
  }
  const raHours = normalizeDegrees(target.raDeg) / 15;
  DefineStar(Body.Star1, raHours, target.decDeg, STAR_DISTANCE_LIGHT_YEARS);
  return Body.Star1;
}

function findCrossing(
  target: SkyTarget,
  { observer, time: start }: LocalSky,
  kind: 'rise' | 'set',
  durationMs: number,
): HorizonCrossing | null {
  const time = SearchRiseSet(
    defineBody(target),
    new Observer(observer.lat, observer.lon, 0),
    kind === 'rise' ? 1 : -1,
    new Date(start),
    durationMs / DAY_MS,
  )?.date.getTime();
  if (time === undefined) {
    return null;
  }
  const { azimuthDeg } = new LocalSky(observer, time).getPosition(target);
  return { time, azimuthDeg };
}

export function getTargetStatus(
  target: SkyTarget,
  sky: LocalSky,
): TargetStatus {
  const position = sky.getPosition(target);
  const nextRise = findCrossing(target, sky, 'rise', SEARCH_DURATION_MS);
  const nextSet = findCrossing(target, sky, 'set', SEARCH_DURATION_MS);
  const isAboveHorizon =
    nextRise && nextSet
      ? nextSet.time < nextRise.time
      : position.altitudeDeg > 0;
  return { target, position, isAboveHorizon, nextRise, nextSet };
}

function isListedWhenRising(target: SkyTarget): boolean {
  return (
    target.kind !== 'constellation' &&
    target.kind !== 'radiant' &&
    !TELESCOPIC_PLANET_IDS.includes(target.id) &&
    !isStarFainterThan(target, MAX_LISTED_STAR_MAGNITUDE)
  );
}

/** Returns the naked-eye objects that rise within the next hour, earliest first. */
export function listRisings(sky: LocalSky): Rising[] {
  const laterSky = new LocalSky(sky.observer, sky.time + HOUR_MS);
  return SKY_TARGETS.filter(
    (target) =>
      isListedWhenRising(target) &&
      sky.getPosition(target).altitudeDeg < 0 &&
      laterSky.getPosition(target).altitudeDeg > MIN_RISEN_ALTITUDE_DEG,
  )
    .flatMap((target) => {
      const crossing = findCrossing(target, sky, 'rise', HOUR_MS);
      return crossing ? [{ ...crossing, target }] : [];
    })
    .sort((first, second) => first.time - second.time);
}
