import type { Phenomenon } from '../catalog/phenomenon';
import { toSolarTime } from '../forecast/observingDay';
import { listMonthRuns } from '../time/months';
import { toOffsetDateTime } from '../time/timeZone';

/**
 * Returns the first month, as `YYYY-MM`, of the season that is opening at `time`.
 * Returns null after its first peak month, out of season and for a year-round entry.
 */
export function getOpeningSeasonKey(
  { seasonMonths, peakMonths }: Pick<Phenomenon, 'seasonMonths' | 'peakMonths'>,
  time: number,
  lon: number,
): string | null {
  const solarDateTime = toOffsetDateTime(toSolarTime(time, lon), 0);
  const month = solarDateTime.month() + 1;
  const run = listMonthRuns(seasonMonths).find((months) =>
    months.includes(month),
  );
  if (!run) {
    return null;
  }
  const earlierMonths = run.slice(0, run.indexOf(month));
  return earlierMonths.some((earlierMonth) => peakMonths.includes(earlierMonth))
    ? null
    : solarDateTime.subtract(earlierMonths.length, 'month').format('YYYY-MM');
}
