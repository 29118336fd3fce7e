import type { Dayjs } from 'dayjs';
import { getCompassPoint } from '../geo/compassPoints';
import { MINUTE_MS } from '../time/durations';
import {
  getUtcOffsetMinutes,
  type TimeZoneRules,
  toOffsetDateTime,
} from '../time/timeZone';
import {
  KM_PER_DISTANCE_UNIT,
  type TimeFormat,
  type Units,
} from './formatOptions';

const METERS_PER_FOOT = 0.3048;

export interface FormatSettings {
  now: number;
  units: Units;
  timeFormat: TimeFormat;
  locale: { getUtcOffsetMinutes(time: number): number };
  /** The zone of the place being viewed; null for the phone's own. */
  timeZoneRules: TimeZoneRules | null;
}

/** Formats distances, heights and times. Times are epoch ms or ISO strings. */
export class Formatter {
  constructor(private readonly settings: FormatSettings) {}

  get now(): number {
    return this.settings.now;
  }

  get units(): Units {
    return this.settings.units;
  }

  get timeFormat(): TimeFormat {
    return this.settings.timeFormat;
  }

  formatDistance(distanceKm: number): string {
    const isMetric = this.units === 'metric';
    const distance = Math.round(distanceKm / KM_PER_DISTANCE_UNIT[this.units]);
    return `${distance.toLocaleString('en-US')} ${isMetric ? 'km' : 'mi'}`;
  }

  /** Returns a text such as "10 km NW". */
  formatDisplacement({
    distanceKm,
    bearingDeg,
  }: {
    distanceKm: number;
    bearingDeg: number;
  }): string {
    return `${this.formatDistance(distanceKm)} ${getCompassPoint(bearingDeg).abbreviation}`;
  }

  formatHeight(heightM: number): string {
    const isMetric = this.units === 'metric';
    const height = isMetric ? heightM : heightM / METERS_PER_FOOT;
    // `toFixed` alone would format −0.04 as "-0.0".
    return `${(Math.round(10 * height) / 10).toFixed(1)} ${isMetric ? 'm' : 'ft'}`;
  }

  /** Returns a UTC-mode Dayjs whose fields are the local date and clock time. */
  toLocalDateTime(time: number | string): Dayjs {
    const epochMs = new Date(time).getTime();
    return toOffsetDateTime(epochMs, this.getOffsetMinutes(epochMs));
  }

  /** A no-break space keeps "AM" or "PM" on the line of its time. */
  formatTime(time: number | string): string {
    return this.toLocalDateTime(time).format(
      this.settings.timeFormat === '24h' ? 'HH:mm' : 'h:mm\u00a0A',
    );
  }

  /** Returns the label of an axis tick, such as "15" or "3pm". */
  formatHour(time: number): string {
    return this.toLocalDateTime(time).format(
      this.settings.timeFormat === '24h' ? 'HH' : 'ha',
    );
  }

  formatTimeRange(start: number | string, end: number | string): string {
    return `${this.formatTime(start)} – ${this.formatTime(end)}`;
  }

  /** Returns "Jan 8", with the year when it is not the current one. */
  formatDate(time: number | string): string {
    const dateTime = this.toLocalDateTime(time);
    return dateTime.format(
      dateTime.isSame(this.toLocalDateTime(this.now), 'year')
        ? 'MMM D'
        : 'MMM D, YYYY',
    );
  }

  /** Returns the clock time, after the date when it is not today. */
  formatDateTime(time: number | string): string {
    return this.countDaysFromToday(time) === 0
      ? this.formatTime(time)
      : `${this.formatDate(time)}, ${this.formatTime(time)}`;
  }

  /** Counts local calendar days: 1 for tomorrow, −1 for yesterday. */
  countDaysFromToday(time: number | string): number {
    return this.toLocalDateTime(time)
      .startOf('day')
      .diff(this.toLocalDateTime(this.now).startOf('day'), 'day');
  }

  /** Returns a label such as "UTC+5:30". */
  formatUtcOffset(time: number): string {
    const offsetMinutes = this.getOffsetMinutes(time);
    const offset = toOffsetDateTime(Math.abs(offsetMinutes) * MINUTE_MS, 0);
    return `UTC${offsetMinutes < 0 ? '−' : '+'}${offset.format(offset.minute() === 0 ? 'H' : 'H:mm')}`;
  }

  /** Returns the UTC offset at `time` when it differs from the phone's, otherwise null. */
  formatForeignTimeZone(time: number = this.now): string | null {
    return this.getOffsetMinutes(time) ===
      this.settings.locale.getUtcOffsetMinutes(time)
      ? null
      : this.formatUtcOffset(time);
  }

  private getOffsetMinutes(time: number): number {
    const { timeZoneRules, locale } = this.settings;
    return timeZoneRules
      ? getUtcOffsetMinutes(time, timeZoneRules)
      : locale.getUtcOffsetMinutes(time);
  }
}
