import type {
  PhenomenonDetail,
  SiteDetail,
} from '@earthshine/domain/catalog/catalogApi';
import type {
  GlobalEclipse,
  NextDate,
} from '@earthshine/domain/catalog/outlookApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { DAY_MS } from '@earthshine/domain/time/durations';
import { toOffsetDateTime } from '@earthshine/domain/time/timeZone';

const LABEL_BY_KIND = {
  showerPeak: 'Peak night',
  opposition: 'Closest and brightest',
  greatestElongation: 'Farthest from the sun',
  conjunction: 'Closest together',
  newMoon: 'Moonless night',
  fullMoon: 'Full moon',
};

/** Returns the region and country, without those that the site's name already contains. */
export function formatSiteRegion({
  name,
  region,
  country,
}: SiteDetail): string {
  return [...new Set([region, country])]
    .filter((part) => part && !name.includes(part))
    .join(', ');
}

function formatDateRange(
  start: number,
  end: number,
  formatter: Formatter,
): string {
  const dates = [start, end].map((time) => formatter.formatDate(time));
  return [...new Set(dates)].join(' – ');
}

/** `formatter` must use the time zone of `date`. */
export function formatNextDate(
  { kind, start, end, bestAt }: NextDate,
  formatter: Formatter,
): string {
  const startTime = Date.parse(start);
  const endTime = Date.parse(end);
  switch (kind) {
    case 'cycleYear':
      return formatter.toLocalDateTime(bestAt).format('MMMM YYYY');
    case 'tide':
    case 'lunarCycle':
      return formatDateRange(startTime, endTime, formatter);
    case 'sunAlignment':
      return startTime <= formatter.now
        ? `Until ${formatter.formatDate(endTime)}`
        : formatDateRange(startTime, endTime, formatter);
    case 'moonAlignment':
      // A night has the date of its evening.
      return formatDateRange(
        startTime - DAY_MS / 2,
        endTime - DAY_MS / 2,
        formatter,
      );
    default:
      return formatter.formatDate(bestAt);
  }
}

/** `formatter` must use the time zone of `date`. */
export function describeNextDate(date: NextDate, formatter: Formatter): string {
  const bestTime = formatter.formatTime(date.bestAt);
  switch (date.kind) {
    case 'eclipse': {
      const peak = date.obscurationPct
        ? `${date.obscurationPct}% covered`
        : 'best';
      return `${formatter.formatTimeRange(date.start, date.end)}, ${peak} at ${bestTime}`;
    }
    case 'tide':
      return `Best ${formatter.formatDate(date.bestAt)} at ${bestTime}, on a ${formatter.formatHeight(date.tideHeightM ?? 0)} tide`;
    case 'lunarCycle':
      return 'Timed by the moon';
    case 'sunAlignment':
    case 'moonAlignment':
      return `Around ${bestTime} on ${formatter.formatDate(date.bestAt)}`;
    case 'cycleYear':
      return 'Expected peak of its cycle';
    default:
      return `${LABEL_BY_KIND[date.kind]}, best around ${bestTime}`;
  }
}

/** Uses the UTC date, by which eclipses are known, because a path crosses many time zones. */
export function formatEclipseDate(time: string): string {
  return toOffsetDateTime(Date.parse(time), 0).format('MMM D, YYYY');
}

export function describeEclipsePath({
  countries,
  greatestPointName,
}: GlobalEclipse): string {
  return countries.length > 0
    ? countries.join(', ')
    : `Far from any town, around ${greatestPointName}`;
}

function formatLatitude(lat: number): string {
  if (lat === 0) {
    return 'the equator';
  }
  return `${Math.abs(lat)}°${lat < 0 ? 'S' : 'N'}`;
}

/** Says where to go for an entry without sites that cannot be seen from `observerLat`. */
export function describeVisibleZone(
  { latitudeRange, signalModel }: PhenomenonDetail,
  observerLat: number,
): string {
  const [minLat, maxLat] = latitudeRange ?? [-90, 90];
  if (signalModel.kind === 'aurora') {
    const zones = [
      maxLat > 0 && 'Scandinavia, Iceland, Canada and Alaska',
      minLat < 0 && 'Tasmania and southern New Zealand',
    ];
    return `It is seen nearer the magnetic pole, in places such as ${zones.filter(Boolean).join(', or ')}.`;
  }
  if (observerLat >= minLat && observerLat <= maxLat) {
    return `It is never above the horizon in a dark enough sky here. Go farther ${observerLat > 0 ? 'south' : 'north'}.`;
  }
  const direction = observerLat > maxLat ? 'south' : 'north';
  return `It can be seen farther ${direction}, between ${formatLatitude(minLat)} and ${formatLatitude(maxLat)}. You are at ${formatLatitude(Number(observerLat.toFixed(1)))}.`;
}
