import {
  MOON_HORIZON_DEG,
  SUN_ALTITUDES_DEG,
  type SunMoonEvent,
} from '../astronomy/sunMoonEvents';
import { SunMoonTrack } from '../astronomy/SunMoonTrack';
import type { Coordinates } from '../geo/coordinates';
import type { Interval } from '../time/interval';

export type LightPhase =
  'daylight' | 'goldenHour' | 'blueHour' | 'twilight' | 'darkness';

export interface SkyState {
  lightPhase: LightPhase;
  isSunUp: boolean;
  isMoonUp: boolean;
}

/** The interval between two consecutive events. */
export interface SkySpan extends Interval, SkyState {}

const STATE_CHANGE_BY_KIND: Record<SunMoonEvent['kind'], Partial<SkyState>> = {
  darknessEnd: { lightPhase: 'twilight' },
  civilDawn: { lightPhase: 'blueHour' },
  morningGoldenHourStart: { lightPhase: 'goldenHour' },
  morningGoldenHourEnd: { lightPhase: 'daylight' },
  eveningGoldenHourStart: { lightPhase: 'goldenHour' },
  eveningGoldenHourEnd: { lightPhase: 'blueHour' },
  civilDusk: { lightPhase: 'twilight' },
  darknessStart: { lightPhase: 'darkness' },
  sunrise: { isSunUp: true },
  sunset: { isSunUp: false },
  moonrise: { isMoonUp: true },
  moonset: { isMoonUp: false },
};

function getLightPhase(sunAltitudeDeg: number): LightPhase {
  if (sunAltitudeDeg >= SUN_ALTITUDES_DEG.goldenHourMax) {
    return 'daylight';
  }
  if (sunAltitudeDeg >= SUN_ALTITUDES_DEG.goldenHourMin) {
    return 'goldenHour';
  }
  if (sunAltitudeDeg >= SUN_ALTITUDES_DEG.blueHourMin) {
    return 'blueHour';
  }
  return sunAltitudeDeg >= SUN_ALTITUDES_DEG.darknessMax
    ? 'twilight'
    : 'darkness';
}

export function getSkyState(observer: Coordinates, time: number): SkyState {
  const track = new SunMoonTrack(observer);
  const sunAltitudeDeg = track.getAltitudeDeg('sun', time);
  return {
    lightPhase: getLightPhase(sunAltitudeDeg),
    isSunUp: sunAltitudeDeg >= SUN_ALTITUDES_DEG.horizon,
    isMoonUp: track.getAltitudeDeg('moon', time) >= MOON_HORIZON_DEG,
  };
}

/** Cuts `range` at each of `events`, which must ascend by time. `initialState` holds at `range.start`. */
export function listSkySpans(
  range: Interval,
  initialState: SkyState,
  events: SunMoonEvent[],
): SkySpan[] {
  const spans: SkySpan[] = [];
  let remainder: SkySpan = { ...range, ...initialState };
  for (const { kind, time } of events) {
    spans.push({ ...remainder, end: time });
    remainder = { ...remainder, ...STATE_CHANGE_BY_KIND[kind], start: time };
  }
  return [...spans, remainder];
}

/** Returns the intervals in which `isMatch` holds, with adjacent spans joined. */
function mergeSpans(
  spans: SkySpan[],
  isMatch: (state: SkyState) => boolean,
): Interval[] {
  const intervals: Interval[] = [];
  for (const { start, end } of spans.filter(isMatch)) {
    const previous = intervals.at(-1);
    if (previous?.end === start) {
      previous.end = end;
    } else {
      intervals.push({ start, end });
    }
  }
  return intervals;
}

export function listPhaseIntervals(
  spans: SkySpan[],
  phase: LightPhase,
): Interval[] {
  return mergeSpans(spans, ({ lightPhase }) => lightPhase === phase);
}

export function listMoonUpIntervals(spans: SkySpan[]): Interval[] {
  return mergeSpans(spans, ({ isMoonUp }) => isMoonUp);
}

export function listMoonlessDarkIntervals(spans: SkySpan[]): Interval[] {
  return mergeSpans(
    spans,
    ({ lightPhase, isMoonUp }) => lightPhase === 'darkness' && !isMoonUp,
  );
}
