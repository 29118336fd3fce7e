import { DAY_MS } from '../time/durations';

export const WEEKLY_CAP = { maxCount: 3, periodMs: 7 * DAY_MS };
const DAILY_CAP = { maxCount: 1, periodMs: DAY_MS };

/** Returns true when an alert at `fireAt` keeps both caps, given earlier and later `alertTimes`. */
export function isWithinCaps(fireAt: number, alertTimes: number[]): boolean {
  const times = [...alertTimes, fireAt].sort((first, second) => first - second);
  return [DAILY_CAP, WEEKLY_CAP].every(({ maxCount, periodMs }) =>
    times.slice(maxCount).every((lastTime, index) => {
      const firstTime = times[index];
      // A history that was merged at sign-in can exceed a cap by itself.
      const includesFireAt = firstTime <= fireAt && fireAt <= lastTime;
      return !includesFireAt || lastTime - firstTime >= periodMs;
    }),
  );
}
