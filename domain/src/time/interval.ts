/** The half-open range [start, end), in epoch ms. */
export interface Interval {
  start: number;
  end: number;
}

export function floorTime(time: number, stepMs: number): number {
  return Math.floor(time / stepMs) * stepMs;
}

export function roundTime(time: number, stepMs: number): number {
  return Math.round(time / stepMs) * stepMs;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsTime({ start, end }: Interval, time: number): boolean {
  return time >= start && time < end;
}

/** Returns the parts of `intervals` that lie inside `bounds`, with their other fields. */
export function clipIntervals<Item extends Interval>(
  intervals: Item[],
  bounds: Interval,
): Item[] {
  return intervals
    .map((interval) => ({
      ...interval,
      start: Math.max(interval.start, bounds.start),
      end: Math.min(interval.end, bounds.end),
    }))
    .filter(({ start, end }) => start < end);
}

/** Cuts `interval` at every multiple of `stepMs`. */
export function splitInterval(interval: Interval, stepMs: number): Interval[] {
  const parts: Interval[] = [];
  let start = interval.start;
  while (start < interval.end) {
    const end = Math.min(interval.end, floorTime(start, stepMs) + stepMs);
    parts.push({ start, end });
    start = end;
  }
  return parts;
}

/** Bisects for the first multiple of `stepMs` in (`start`, `end`] at which `getValue` differs from its value at `start`. */
export function findFirstChange(
  getValue: (time: number) => unknown,
  { start, end }: Interval,
  stepMs: number = 1,
): number {
  const startValue = getValue(start);
  let before = start;
  let after = end;
  while (after - before > stepMs) {
    const middle = floorTime((before + after) / 2, stepMs);
    if (getValue(middle) === startValue) {
      before = middle;
    } else {
      after = middle;
    }
  }
  return after;
}
