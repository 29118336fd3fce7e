import { DAY_MS } from '../time/durations';

export const WEEKLY_CAP = { maxCount: 3, periodMs: 7 * DAY_MS };
const DAILY_CAP = { maxCount: 1, periodMs: DAY_MS };
const CAPS = [DAILY_CAP, WEEKLY_CAP];

/** Returns true when an alert at `fireAt` keeps both caps, given earlier and later `alertTimes`. */
export function isWithinCaps(fireAt: number, alertTimes: number[]): boolean {
  const times = [...alertTimes, fireAt].sort((first, second) => first - second);
  return CAPS.every(({ maxCount, periodMs }) =>
    times.slice(maxCount).every((lastTime, index) => {
      const firstTime = times[index];
      // A history that was merged at sign-in can exceed a cap by itself.
      const includesFireAt = firstTime <= fireAt && fireAt <= lastTime;
      return !includesFireAt || lastTime - firstTime >= periodMs;
    }),
  );
}

/** Returns the times, ascending, at which one of `alertTimes` stops counting against a cap. */
export function listCapExpiryTimes(alertTimes: number[]): number[] {
  return alertTimes
    .flatMap((time) => CAPS.map(({ periodMs }) => time + periodMs))
    .sort((first, second) => first - second);
}
