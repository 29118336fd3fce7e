// These checks share no code with the rules that they verify.
import type { InboxItem } from '@earthshine/domain/alerts/alertApi';
import { DAY_MS } from '@earthshine/domain/time/durations';
import type { DisplayedAlert } from '../MemoryNotifications';
import type { UserProfile } from './SimulatedPhone';

export interface UserOutcome extends UserProfile {
  displayedAlerts: DisplayedAlert[];
  inbox: InboxItem[];
}

export function listDisplayTimes({ displayedAlerts }: UserOutcome): number[] {
  return displayedAlerts.map(({ displayedAt }) => displayedAt);
}

function countTimesFrom(
  start: number,
  dayCount: number,
  times: number[],
): number {
  return times.filter(
    (time) => time >= start && time < start + dayCount * DAY_MS,
  ).length;
}

export function isOverDailyCap(times: number[]): boolean {
  return times.some((time) => countTimesFrom(time, 1, times) > 1);
}

export function isOverWeeklyCap(times: number[]): boolean {
  return times.some((time) => countTimesFrom(time, 7, times) > 3);
}

function countCapViolations(outcome: UserOutcome): number {
  const times = listDisplayTimes(outcome);
  return times.filter(
    (time) =>
      countTimesFrom(time, 1, times) > 1 || countTimesFrom(time, 7, times) > 3,
  ).length;
}

function countDuplicates({ displayedAlerts }: UserOutcome): number {
  const keys = displayedAlerts.map(({ phenomenonId, kind, windowId }) =>
    kind === 'windowApproaching'
      ? `${phenomenonId}:${windowId.split(':')[2]}`
      : `${phenomenonId}:${kind}`,
  );
  return keys.length - new Set(keys).size;
}

export function isInQuietHours(
  time: number,
  { city, prefs: { quietStart, quietEnd } }: UserProfile,
): boolean {
  const clockTime = new Date(time).toLocaleTimeString('en-GB', {
    timeZone: city.timeZone,
    timeStyle: 'short',
  });
  return quietStart <= quietEnd
    ? clockTime >= quietStart && clockTime < quietEnd
    : clockTime >= quietStart || clockTime < quietEnd;
}

function countQuietHourAlerts(outcome: UserOutcome): number {
  return outcome.displayedAlerts.filter(({ displayedAt }) =>
    isInQuietHours(displayedAt, outcome),
  ).length;
}

/** Counts the alerts that were displayed or are in the inbox, but not both. */
function countInboxMismatches({ displayedAlerts, inbox }: UserOutcome): number {
  const ids = [...displayedAlerts, ...inbox].map(({ id }) => id);
  return ids.filter((id) => ids.indexOf(id) === ids.lastIndexOf(id)).length;
}

export function countViolations(
  outcomes: UserOutcome[],
): Record<string, number> {
  const sumCounts = (getCount: (outcome: UserOutcome) => number): number =>
    outcomes.reduce((sum, outcome) => sum + getCount(outcome), 0);
  return {
    'over a cap': sumCounts(countCapViolations),
    duplicated: sumCounts(countDuplicates),
    'in quiet hours': sumCounts(countQuietHourAlerts),
    'not matching the inbox': sumCounts(countInboxMismatches),
  };
}
