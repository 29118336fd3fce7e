import { getCaveatLabel } from '../forecast/caveats';
import {
  type ForecastItem,
  type ForecastWindow,
  isWeatherDependent,
  OBSERVER_SITE_ID,
} from '../forecast/forecastApi';
import { VERDICT_LABELS } from '../forecast/score';
import type { InputFreshness } from '../forecast/staleness';
import type { Formatter } from '../format/Formatter';
import { HOUR_MS } from '../time/durations';
import type { AlertKind } from './alertPrefs';

const TITLE_PREFIXES: Record<AlertKind, string> = {
  seasonOpening: 'In season',
  windowApproaching: 'Coming up',
  rareNearby: 'Rare sight',
};

/** A longer window in the sky also names its peak. */
const LONG_WINDOW_MS = 2 * HOUR_MS;

export interface AlertText {
  title: string;
  body: string;
}

/** Names the weekday rather than "tonight", because the text stays in the inbox. */
function describeTime(
  { start, end, peakAt, target, isHourUnknown }: ForecastWindow,
  formatter: Formatter,
): string {
  const weekday = formatter.toLocalDateTime(start).format('ddd');
  if (isHourUnknown) {
    return `${weekday} (ask locally for the time)`;
  }
  const range = `${weekday} ${formatter.formatTimeRange(start, end)}`;
  const isLong = Date.parse(end) - Date.parse(start) > LONG_WINDOW_MS;
  return target && isLong && Date.parse(peakAt) > formatter.now
    ? `${range} (best around ${formatter.formatTime(peakAt)})`
    : range;
}

function describePlace(item: ForecastItem, formatter: Formatter): string {
  const { site, distanceKm } = item;
  if (site.id === OBSERVER_SITE_ID) {
    return 'right here';
  }
  return distanceKm === 0
    ? site.name
    : `${site.name}, ${formatter.formatDisplacement(item)}`;
}

function describeVerdict({
  verdict,
  caveats,
  conditions,
}: ForecastWindow): string {
  const limits = caveats.map((caveat) =>
    getCaveatLabel(caveat, conditions.weatherSource).toLowerCase(),
  );
  if (conditions.obstruction) {
    limits.push(`${conditions.obstruction} is forecast`);
  }
  return limits.length > 0
    ? `${VERDICT_LABELS[verdict]}, but ${limits.join(', ')}`
    : VERDICT_LABELS[verdict];
}

function describeSource(
  window: ForecastWindow,
  { weather }: InputFreshness,
  formatter: Formatter,
): string {
  const { conditions, computedAt } = window;
  const dependsOnWeather = isWeatherDependent(window);
  if (dependsOnWeather && conditions.weatherSource === 'estimate') {
    return `Typical weather, not a forecast, as of ${formatter.formatDateTime(computedAt)}`;
  }
  const issuedAt = dependsOnWeather && weather ? weather.issuedAt : computedAt;
  return `Forecast as of ${formatter.formatDateTime(issuedAt)}`;
}

/** `formatter.now` is the time at which the alert is displayed. */
export function createAlertText(
  kind: AlertKind,
  item: ForecastItem,
  freshness: InputFreshness,
  formatter: Formatter,
): AlertText {
  const { phenomenon, window } = item;
  const isUnderWay =
    kind === 'windowApproaching' && Date.parse(window.start) <= formatter.now;
  const sentences = [
    `${describeTime(window, formatter)}, ${describePlace(item, formatter)}`,
    describeVerdict(window),
    describeSource(window, freshness, formatter),
  ];
  return {
    title: `${isUnderWay ? 'On now' : TITLE_PREFIXES[kind]}: ${phenomenon.name}`,
    body: `${sentences.join('. ')}.`,
  };
}
