import type { Coordinates } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import { findFirstChange, floorTime, type Interval } from '../time/interval';
import { SunMoonTrack, type TrackedBody } from './SunMoonTrack';

/** A body that crosses a threshold and returns within one step exceeds it by under 0.01°. */
const SCAN_STEP_MS = 10 * MINUTE_MS;

/** The unrefracted altitudes of the sun's center at which the light changes. */
export const SUN_ALTITUDES_DEG = {
  goldenHourMax: 6,
  horizon: -50 / 60,
  goldenHourMin: -4,
  blueHourMin: -6,
  darknessMax: -18,
};
/** The unrefracted altitude of the moon's upper limb at rise and set. */
export const MOON_HORIZON_DEG = -34 / 60;

const THRESHOLDS_BY_BODY = {
  sun: [
    {
      altitudeDeg: SUN_ALTITUDES_DEG.goldenHourMax,
      ascendingKind: 'morningGoldenHourEnd',
      descendingKind: 'eveningGoldenHourStart',
    },
    {
      altitudeDeg: SUN_ALTITUDES_DEG.horizon,
      ascendingKind: 'sunrise',
      descendingKind: 'sunset',
    },
    {
      altitudeDeg: SUN_ALTITUDES_DEG.goldenHourMin,
      ascendingKind: 'morningGoldenHourStart',
      descendingKind: 'eveningGoldenHourEnd',
    },
    {
      altitudeDeg: SUN_ALTITUDES_DEG.blueHourMin,
      ascendingKind: 'civilDawn',
      descendingKind: 'civilDusk',
    },
    {
      altitudeDeg: SUN_ALTITUDES_DEG.darknessMax,
      ascendingKind: 'darknessEnd',
      descendingKind: 'darknessStart',
    },
  ],
  moon: [
    {
      altitudeDeg: MOON_HORIZON_DEG,
      ascendingKind: 'moonrise',
      descendingKind: 'moonset',
    },
  ],
} as const;

type Threshold = (typeof THRESHOLDS_BY_BODY)[TrackedBody][number];
export type SunMoonEventKind = Threshold['ascendingKind' | 'descendingKind'];

export interface SunMoonEvent {
  kind: SunMoonEventKind;
  time: number;
}

/** Scans whole steps around the range, so that an event's time does not depend on the range. */
function listBodyEvents(
  track: SunMoonTrack,
  body: TrackedBody,
  range: Interval,
): SunMoonEvent[] {
  const events: SunMoonEvent[] = [];
  let start = floorTime(range.start - 1, SCAN_STEP_MS);
  let startAltitudeDeg = track.getAltitudeDeg(body, start);
  while (start < range.end) {
    const end = start + SCAN_STEP_MS;
    const endAltitudeDeg = track.getAltitudeDeg(body, end);
    for (const threshold of THRESHOLDS_BY_BODY[body]) {
      const startsAbove = startAltitudeDeg >= threshold.altitudeDeg;
      const endsAbove = endAltitudeDeg >= threshold.altitudeDeg;
      if (startsAbove !== endsAbove) {
        events.push({
          kind: endsAbove ? threshold.ascendingKind : threshold.descendingKind,
          time: findFirstChange(
            (time) => track.getAltitudeDeg(body, time) >= threshold.altitudeDeg,
            { start, end },
          ),
        });
      }
    }
    start = end;
    startAltitudeDeg = endAltitudeDeg;
  }
  return events;
}

/**
 * Returns the events in [`start`, `end`) for a level horizon, ascending by time.
 * Times are epoch ms. An event that does not occur, as in polar day, is absent.
 */
export function listSunMoonEvents(
  observer: Coordinates,
  start: number,
  end: number,
): SunMoonEvent[] {
  const track = new SunMoonTrack(observer);
  return [
    ...listBodyEvents(track, 'sun', { start, end }),
    ...listBodyEvents(track, 'moon', { start, end }),
  ]
    .filter(({ time }) => time >= start && time < end)
    .sort((first, second) => first.time - second.time);
}
