import { getCaveatLabel } from '@earthshine/domain/forecast/caveats';
import {
  type ForecastItem,
  type ForecastWindow,
  OBSERVER_SITE_ID,
} from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { getCompassPoint } from '@earthshine/domain/geo/compassPoints';
import { HOUR_MS } from '@earthshine/domain/time/durations';

const NOON_HOUR = 12;
const EVENING_START_HOUR = 17;
const NIGHT_END_HOUR = 4;

/** Returns "Today" or "Tonight" where one applies, otherwise null. */
function getRelativeDayName(time: string, formatter: Formatter): string | null {
  const dayCount = formatter.countDaysFromToday(time);
  const hour = formatter.toLocalDateTime(time).hour();
  if (dayCount === 0) {
    return hour >= EVENING_START_HOUR ? 'Tonight' : 'Today';
  }
  const hasLastNightEnded =
    formatter.toLocalDateTime(formatter.now).hour() >= NIGHT_END_HOUR;
  return dayCount === 1 && hour < NIGHT_END_HOUR && hasLastNightEnded
    ? 'Tonight'
    : null;
}

/** Returns true for a window that starts this afternoon, lasts into the evening and peaks after sunset. */
function isEarlyNightWindow(
  { start, end, conditions }: ForecastWindow,
  formatter: Formatter,
): boolean {
  const localStart = formatter.toLocalDateTime(start);
  const eveningStart = localStart.startOf('day').hour(EVENING_START_HOUR);
  return (
    formatter.countDaysFromToday(start) === 0 &&
    localStart.hour() >= NOON_HOUR &&
    localStart.isBefore(eveningStart) &&
    formatter.toLocalDateTime(end).isAfter(eveningStart) &&
    conditions.sunAltitudeDeg < 0
  );
}

/** Returns true for a window that includes the noon of the day on which it starts. */
function spansNoon(
  { start, end }: ForecastWindow,
  formatter: Formatter,
): boolean {
  const localStart = formatter.toLocalDateTime(start);
  const noon = localStart.startOf('day').hour(NOON_HOUR);
  return (
    localStart.isBefore(noon) && formatter.toLocalDateTime(end).isAfter(noon)
  );
}

function formatStartDay(window: ForecastWindow, formatter: Formatter): string {
  if (isEarlyNightWindow(window, formatter)) {
    return 'Tonight';
  }
  const relativeDay = getRelativeDayName(window.start, formatter);
  // At high latitudes, a summer day starts before `NIGHT_END_HOUR`.
  const isTomorrow = relativeDay === 'Tonight' && spansNoon(window, formatter);
  return relativeDay === null || isTomorrow
    ? formatter.toLocalDateTime(window.start).format('ddd')
    : relativeDay;
}

/** Adds the weekday when a whole day's window passes midnight, where "01:15 – 01:30" would read as 15 minutes. */
function formatEndTime(window: ForecastWindow, formatter: Formatter): string {
  const localEnd = formatter.toLocalDateTime(window.end);
  const endsOnLaterDay = localEnd.isAfter(
    formatter.toLocalDateTime(window.start),
    'day',
  );
  const time = formatter.formatTime(window.end);
  return endsOnLaterDay && spansNoon(window, formatter)
    ? `${localEnd.format('ddd')} ${time}`
    : time;
}

export function hasWindowEnded({ end }: ForecastWindow, now: number): boolean {
  return Date.parse(end) <= now;
}

export function formatWindowTime(
  window: ForecastWindow,
  formatter: Formatter,
): string {
  const { start, end } = window;
  if (hasWindowEnded(window, formatter.now)) {
    return `Ended ${formatter.formatDateTime(end)}`;
  }
  const day = formatStartDay(window, formatter);
  if (window.isHourUnknown) {
    return `${day}, ask locally for the time`;
  }
  const startText =
    Date.parse(start) <= formatter.now
      ? 'Now'
      : `${day} ${formatter.formatTime(start)}`;
  return `${startText} – ${formatEndTime(window, formatter)}`;
}

export function formatSiteLocation(
  {
    site,
    distanceKm,
    bearingDeg,
  }: Pick<ForecastItem, 'site' | 'distanceKm' | 'bearingDeg'>,
  formatter: Formatter,
): string {
  if (site.id === OBSERVER_SITE_ID) {
    return 'Right\u00a0here';
  }
  const distance =
    distanceKm === 0
      ? 'Right here'
      : formatter.formatDisplacement({ distanceKm, bearingDeg });
  return `${distance} · ${site.name}`;
}

/** Returns the direction and height to look in, such as "southeast, 40° up"; null for a sight on the ground. */
function formatDirection({ target, evidence }: ForecastWindow): string | null {
  if (!target) {
    return null;
  }
  const { name } = getCompassPoint(target.azimuthDeg);
  const { altitudeDeg } = target;
  if (altitudeDeg === null) {
    return name;
  }
  if (evidence.kind === 'aurora') {
    return altitudeDeg > 45
      ? `${name} and overhead`
      : `toward the ${name}ern horizon`;
  }
  if (altitudeDeg < 2) {
    return `${name}, at the horizon`;
  }
  return altitudeDeg >= 75 ? 'overhead' : `${name}, ${altitudeDeg}° up`;
}

/** Returns true when `target` is the sun that lights a sight, which the user must not be told to look at. */
function isSunAlignment({ target, evidence }: ForecastWindow): boolean {
  return (
    evidence.kind === 'alignment' &&
    evidence.body === 'sun' &&
    target?.altitudeDeg !== null
  );
}

/** Returns a line such as "Look south, 40° up, best around 22:30"; null when there is nothing to add. */
export function formatViewingAdvice(
  window: ForecastWindow,
  formatter: Formatter,
): string | null {
  const direction = formatDirection(window);
  const peakAgeMs = formatter.now - Date.parse(window.peakAt);
  const peakTime = formatter.formatTime(window.peakAt);
  // The direction is that of the peak, and the sky turns 15° an hour.
  if (hasWindowEnded(window, formatter.now) || peakAgeMs > HOUR_MS) {
    return null;
  }
  if (direction && isSunAlignment(window)) {
    return `Best around ${peakTime}, with the sun ${direction}`;
  }
  if (direction) {
    return `Look ${direction}, best around ${peakTime}`;
  }
  // A ground sight's peak is only the middle of its window, except for a tide.
  return window.evidence.kind === 'tide' && peakAgeMs < 0
    ? `Best around ${peakTime}`
    : null;
}

/** Says "early Thursday" for the hours after midnight, which "on Thursday" would place a night late. */
function formatLaterDay(time: string, formatter: Formatter): string {
  const relativeDay = getRelativeDayName(time, formatter);
  if (relativeDay !== null) {
    return relativeDay === 'Today' ? 'later today' : 'tonight';
  }
  const localTime = formatter.toLocalDateTime(time);
  return `${localTime.hour() < NIGHT_END_HOUR ? 'early' : 'on'} ${localTime.format('dddd')}`;
}

export function formatBetterWindow(
  { betterWindow }: ForecastItem,
  formatter: Formatter,
): string | null {
  if (!betterWindow || Date.parse(betterWindow.start) < formatter.now) {
    return null;
  }
  const { start, score, caveats } = betterWindow;
  const labels = caveats.map((caveat) =>
    getCaveatLabel(caveat, 'forecast').toLowerCase(),
  );
  return `Better ${formatLaterDay(start, formatter)}: ${score}${labels.length > 0 ? ` (${labels.join(', ')})` : ''}`;
}

function formatObserverScore({
  observer,
  window,
}: ForecastItem): string | null {
  if (!observer) {
    return null;
  }
  const isLimitedByLight =
    'skyClass' in window.evidence &&
    !window.caveats.includes('clouded') &&
    ['city', 'suburban'].includes(observer.skyClass);
  return `Right here: ${observer.score}${isLimitedByLight ? ', because of city light' : ''}`;
}

/** Returns the lines that compare a card with other times and with staying put. */
export function listComparisons(
  item: ForecastItem,
  formatter: Formatter,
): string[] {
  return [
    formatObserverScore(item),
    formatBetterWindow(item, formatter),
  ].filter((line) => line !== null);
}
