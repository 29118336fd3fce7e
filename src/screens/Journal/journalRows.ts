import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { getMonthName } from '@earthshine/domain/time/months';
import { groupItems } from '@earthshine/domain/utils/groupItems';
import type { LocaleService } from '../../services/coreServices';
import {
  getSightingName,
  type JournalEntry,
  type Sighting,
} from '../../stores/journal/journalEntry';
import { normalizeName } from '../../utils/normalizeName';

type Locale = Pick<LocaleService, 'getUtcOffsetMinutes'>;

/** A month's title, or an entry. */
export type JournalRow = string | JournalEntry;

function getMonthTitle(
  { observedAt, utcOffsetMinutes }: Sighting,
  locale: Locale,
): string {
  const time = Date.parse(observedAt);
  const offsetMinutes = utcOffsetMinutes ?? locale.getUtcOffsetMinutes(time);
  // dayjs is too slow for thousands of entries.
  const localDate = new Date(time + offsetMinutes * MINUTE_MS);
  return `${getMonthName(localDate.getUTCMonth() + 1)} ${localDate.getUTCFullYear()}`;
}

/** Groups `entries` by the local month in which they were observed. */
export function listJournalRows(
  entries: JournalEntry[],
  locale: Locale,
): JournalRow[] {
  const entriesByTitle = groupItems(entries, ({ content }) =>
    getMonthTitle(content, locale),
  );
  return [...entriesByTitle].flatMap(([title, monthEntries]) => [
    title,
    ...monthEntries,
  ]);
}

/** Counts by name, so that a typed "jupiter" and the catalog's Jupiter are one. */
export function countDistinctPhenomena(entries: JournalEntry[]): number {
  const names = new Set(entries.map(({ content }) => getSightingName(content)));
  return new Set([...names].map(normalizeName)).size;
}
