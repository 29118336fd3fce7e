import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import type { TideStation } from '@earthshine/domain/fieldClock/fieldClockApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { DAY_MS } from '@earthshine/domain/time/durations';
import {
  type LocalDate,
  parseLocalDate,
} from '@earthshine/domain/time/localDate';

export function formatDayTitle(date: LocalDate, today: LocalDate): string {
  if (date < today) {
    return 'This morning';
  }
  return date === today
    ? 'Tonight'
    : `${parseLocalDate(date).format('dddd')} night`;
}

/** Returns a sentence for each way in which `day` departs from an ordinary one. */
export function listDayNotes({ start, end, spans }: ClockDay): string[] {
  const notes: string[] = [];
  if (spans.every(({ isSunUp }) => isSunUp)) {
    notes.push("The sun doesn't set.");
  }
  if (spans.every(({ isSunUp }) => !isSunUp)) {
    notes.push("The sun doesn't rise.");
  }
  if (spans.every(({ lightPhase }) => lightPhase !== 'darkness')) {
    notes.push('The sky never gets fully dark.');
  }
  if (spans.every(({ isMoonUp }) => isMoonUp)) {
    notes.push('The moon stays up.');
  }
  if (spans.every(({ isMoonUp }) => !isMoonUp)) {
    notes.push('The moon stays down.');
  }
  if (end - start !== DAY_MS) {
    notes.push(
      `The clocks go ${end - start < DAY_MS ? 'forward' : 'back'} overnight.`,
    );
  }
  return notes;
}

export function describeStation(
  station: TideStation,
  formatter: Formatter,
): string {
  const location =
    station.distanceKm < 1
      ? `within ${formatter.formatDistance(1)}`
      : formatter.formatDisplacement(station);
  return `Tides at ${station.name}, ${location}. Not\u00A0for\u00A0navigation.`;
}
