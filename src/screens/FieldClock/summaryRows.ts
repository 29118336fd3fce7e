import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import type { ClockRow, RowTopic } from './clockRows';

const MAX_ROW_COUNT = 4;
const TOPICS_BY_PRIORITY: RowTopic[] = [
  'goldenHour',
  'moon',
  'darkestSky',
  'tide',
  'blueHour',
  'sun',
];

/**
 * Selects one row per topic for a collapsed card, in the order of `rows`: the
 * first that has not ended, or until midnight, the last one if all have ended.
 */
export function selectSummaryRows(
  rows: ClockRow[],
  day: ClockDay,
  now: number,
): ClockRow[] {
  const isBeforeMidnight = now < day.calendarDay.end;
  const selectedRows = TOPICS_BY_PRIORITY.flatMap((topic) => {
    const topicRows = rows.filter((row) => row.topic === topic);
    const nextRow = topicRows.find(({ end }) => end >= now);
    return nextRow ?? (isBeforeMidnight ? topicRows.slice(-1) : []);
  }).slice(0, MAX_ROW_COUNT);
  return rows.filter((row) => selectedRows.includes(row));
}
