import dayjs from 'dayjs';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Returns the English name of `month`, from 1 to 12. */
export function getMonthName(month: number): string {
  return dayjs(new Date(2000, month - 1)).format('MMMM');
}

/** Adds `count` months, wrapping around the year. */
export function addMonths(month: number, count: number): number {
  return ((((month - 1 + count) % 12) + 12) % 12) + 1;
}

/**
 * Splits `months` into runs of consecutive months, which may cross New Year.
 * All twelve months have no beginning, and give no run.
 */
export function listMonthRuns(months: number[]): number[][] {
  return MONTHS.filter(
    (month) => months.includes(month) && !months.includes(addMonths(month, -1)),
  ).map((firstMonth) => {
    const run = [firstMonth];
    while (months.includes(addMonths(firstMonth, run.length))) {
      run.push(addMonths(firstMonth, run.length));
    }
    return run;
  });
}
