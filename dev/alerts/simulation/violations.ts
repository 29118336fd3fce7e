// These checks share no code with the rules that they verify.
import type { InboxItem } from '@earthshine/domain/alerts/alertApi';
import { DAY_MS } from '@earthshine/domain/time/durations';
import type { DisplayedAlert } from '../MemoryNotifications';
import type { UserProfile } from './SimulatedPhone';

export interface UserOutcome extends UserProfile {
  displayedAlerts: DisplayedAlert[];
  inbox: InboxItem[];
}

function countCapViolations({ displayedAlerts }: UserOutcome): number {
  const times = displayedAlerts.map(({ fireAt }) => Date.parse(fireAt));
  const countAlertsFrom = (start: number, dayCount: number): number =>
    times.filter((time) => time >= start && time < start + dayCount * DAY_MS)
      .length;
  return times.filter(
    (time) => countAlertsFrom(time, 1) > 1 || countAlertsFrom(time, 7) > 3,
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

function countQuietHourAlerts({
  displayedAlerts,
  city,
  prefs: { quietStart, quietEnd },
}: UserOutcome): number {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone: city.timeZone,
    timeStyle: 'short',
  });
  return displayedAlerts
    .map(({ displayedAt }) => format.format(displayedAt))
    .filter((clockTime) =>
      quietStart <= quietEnd
        ? clockTime >= quietStart && clockTime < quietEnd
        : clockTime >= quietStart || clockTime < quietEnd,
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
