import { addMonths } from './months';

/** Both ends are inclusive. A `toMonth` before `fromMonth` crosses New Year. */
export interface MonthRange {
  fromMonth: number;
  toMonth: number;
}

export function listMonthsInRange({
  fromMonth,
  toMonth,
}: MonthRange): number[] {
  const length = ((toMonth - fromMonth + 12) % 12) + 1;
  return Array.from({ length }, (_, index) => addMonths(fromMonth, index));
}
