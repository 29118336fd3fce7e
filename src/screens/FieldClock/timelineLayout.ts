import type { TideEvent } from '@earthshine/domain/fieldClock/fieldClockApi';
import { DAY_MS } from '@earthshine/domain/time/durations';
import { containsTime, type Interval } from '@earthshine/domain/time/interval';
import { clampValue } from '@earthshine/domain/utils/clampValue';

export const TIDE_PLOT = { width: 330, height: 32, padding: 2 };
/** Keeps a tide of a few centimeters from filling the plot. */
const MIN_PLOTTED_RANGE_M = 1;
/** The distance of the control points at which a cubic Bézier curve matches half a cosine. */
const COSINE_CONTROL_FRACTION = 0.364;

type Percentage = `${number}%`;

/** Returns 0 at the start of `day` and 1 at its end. */
function getDayFraction(day: Interval, time: number): number {
  return (time - day.start) / (day.end - day.start);
}

/** Returns the shares of `day` that lie before, inside and after `interval`. */
export function splitDay(
  day: Interval,
  { start, end }: Interval,
): { before: number; inside: number; after: number } {
  const before = clampValue(getDayFraction(day, start), 0, 1);
  const after = 1 - clampValue(getDayFraction(day, end), 0, 1);
  return { before, inside: 1 - before - after, after };
}

export function toPercentage(fraction: number): Percentage {
  return `${Number((100 * fraction).toFixed(3))}%`;
}

export function getTimeStyle(
  day: Interval,
  time: number,
): { left: Percentage } {
  return { left: toPercentage(getDayFraction(day, time)) };
}

export function getIntervalStyle(
  day: Interval,
  interval: Interval,
): { left: Percentage; width: Percentage } {
  const { before, inside } = splitDay(day, interval);
  return { left: toPercentage(before), width: toPercentage(inside) };
}

/** Returns an SVG path through the highs and lows around `day`, on the height scale of all `tides`. */
export function createTidePath(day: Interval, tides: TideEvent[]): string {
  const heightsM = tides.map(({ heightM }) => heightM);
  const minHeightM = Math.min(...heightsM);
  const maxHeightM = Math.max(...heightsM);
  const middleHeightM = (minHeightM + maxHeightM) / 2;
  const pointsPerMeter =
    (TIDE_PLOT.height - 2 * TIDE_PLOT.padding) /
    Math.max(MIN_PLOTTED_RANGE_M, maxHeightM - minHeightM);
  const plottedRange = { start: day.start - DAY_MS, end: day.end + DAY_MS };
  const points = tides
    .filter(({ time }) => containsTime(plottedRange, Date.parse(time)))
    .map(({ time, heightM }) => ({
      x: getDayFraction(day, Date.parse(time)) * TIDE_PLOT.width,
      y: TIDE_PLOT.height / 2 - (heightM - middleHeightM) * pointsPerMeter,
    }));
  return points
    .map(({ x, y }, index) => {
      if (index === 0) {
        return `M${x} ${y}`;
      }
      const previous = points[index - 1];
      const controlOffset = (x - previous.x) * COSINE_CONTROL_FRACTION;
      return `C${previous.x + controlOffset} ${previous.y} ${x - controlOffset} ${y} ${x} ${y}`;
    })
    .join(' ');
}
