import {
  type FormatSettings,
  Formatter,
} from '@earthshine/domain/format/Formatter';
import { groupItems } from '@earthshine/domain/utils/groupItems';
import type { TripItem } from '../../stores/trip/tripItem';
import { getTripTiming, type TripTiming } from '../../stores/trip/tripTiming';
import { RARITY_LABELS } from '../../utils/catalogLabels';
import {
  describeEclipsePath,
  describeNextDate,
  formatEclipseDate,
  formatNextDate,
} from '../../utils/outlookText';
import { formatMonths } from '../../utils/seasonText';

export interface TripRow {
  item: TripItem;
  timing: TripTiming;
  placeText: string;
  timingText: string;
}

export interface TripSection {
  title: string;
  rows: TripRow[];
}

function describeTiming(
  { phenomenon }: TripItem,
  timing: TripTiming,
  settings: FormatSettings,
): string {
  switch (timing.kind) {
    case 'date': {
      const { date } = timing;
      const formatter = new Formatter({
        ...settings,
        timeZoneRules: date.timeZoneRules,
      });
      return `${formatNextDate(date, formatter)} · ${describeNextDate(date, formatter)}`;
    }
    case 'globalEclipse':
      return formatEclipseDate(timing.eclipse.greatestAt);
    case 'season': {
      const monthsText = `Best ${formatMonths(timing.season.peakMonths)}`;
      return phenomenon.rarity === 'annual'
        ? monthsText
        : `${monthsText}, but only ${RARITY_LABELS[phenomenon.rarity].toLowerCase()}`;
    }
    case 'notVisible':
      return 'Not expected at this place';
    case 'unknown':
      return 'Open it online to see its next dates';
  }
}

function describePlace({ site }: TripItem, timing: TripTiming): string {
  return timing.kind === 'globalEclipse'
    ? describeEclipsePath(timing.eclipse)
    : (site?.name ?? 'In the sky');
}

function getSortTime({ timing }: TripRow): number {
  return timing.start?.valueOf() ?? Number.MAX_SAFE_INTEGER;
}

/** Groups `items` by their next best month, the earliest first and those without one last. */
export function listTripSections(
  items: TripItem[],
  settings: FormatSettings,
): TripSection[] {
  const today = new Formatter(settings).toLocalDateTime(settings.now);
  const sortedRows = items
    .map((item): TripRow => {
      const timing = getTripTiming(item, settings.now, today);
      return {
        item,
        timing,
        placeText: describePlace(item, timing),
        timingText: describeTiming(item, timing, settings),
      };
    })
    .sort((first, second) => getSortTime(first) - getSortTime(second));
  const rowsByTitle = groupItems(
    sortedRows,
    ({ timing }) => timing.start?.format('MMMM YYYY') ?? 'No date yet',
  );
  return [...rowsByTitle].map(([title, rows]) => ({ title, rows }));
}

export function formatTripList(sections: TripSection[]): string {
  const paragraphs = sections.map(({ title, rows }) => {
    const lines = rows.map(
      ({ item, placeText, timingText }) =>
        `• ${item.phenomenon.name} (${placeText}): ${timingText}`,
    );
    return [title, ...lines].join('\n');
  });
  return ['My Earthshine trip list', ...paragraphs].join('\n\n');
}
