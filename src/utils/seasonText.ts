import type { Season } from '@earthshine/domain/forecast/factors';
import {
  getMonthName,
  listMonthRuns,
  MONTHS,
} from '@earthshine/domain/time/months';

/** Returns "all year", or a list such as "November to February and July". */
export function formatMonths(months: number[]): string {
  if (months.length === MONTHS.length) {
    return 'all year';
  }
  return listMonthRuns(months)
    .map((run) =>
      (run.length > 1 ? [run[0], run[run.length - 1]] : run)
        .map(getMonthName)
        .join(' to '),
    )
    .join(' and ');
}

export function describeSeason({ seasonMonths, peakMonths }: Season): string {
  return seasonMonths.length === peakMonths.length
    ? `In season ${formatMonths(seasonMonths)}.`
    : `Best ${formatMonths(peakMonths)}. Possible ${formatMonths(seasonMonths)}.`;
}
