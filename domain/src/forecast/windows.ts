import type { Interval } from '../time/interval';
import { getVerdict, MIN_SCORE_BY_VERDICT } from './score';
import type { ScoredSlot } from './scoreSlots';

/** A window that would score less even under a clear sky is not worth a card. */
const MIN_CLEAR_SCORE = 10;

export interface ScoredWindow extends Interval {
  /** The slot whose score, factors and caveats the window takes. */
  peak: ScoredSlot;
}

/** Returns the gapless run of matching slots that contains the slot at `index`. */
function getRunAround(
  slots: ScoredSlot[],
  index: number,
  isMatch: (slot: ScoredSlot) => boolean,
): ScoredSlot[] {
  let first = index;
  while (
    slots[first - 1]?.end === slots[first].start &&
    isMatch(slots[first - 1])
  ) {
    first -= 1;
  }
  let last = index;
  while (
    slots[last + 1]?.start === slots[last].end &&
    isMatch(slots[last + 1])
  ) {
    last += 1;
  }
  return slots.slice(first, last + 1);
}

function compareScores(first: ScoredSlot, second: ScoredSlot): number {
  return first.score - second.score || first.clearScore - second.clearScore;
}

function getTargetAltitudeDeg(slot: ScoredSlot): number {
  return slot.signal.target?.altitudeDeg ?? 0;
}

/** Of the first run of best scores, returns the slot with the highest target, otherwise the middle one. */
function findPeak(slots: ScoredSlot[]): ScoredSlot {
  const best = slots.reduce((result, slot) =>
    compareScores(slot, result) > 0 ? slot : result,
  );
  const bestRun = getRunAround(
    slots,
    slots.indexOf(best),
    (slot) => compareScores(slot, best) === 0,
  );
  return bestRun.reduce(
    (result, slot) =>
      getTargetAltitudeDeg(slot) > getTargetAltitudeDeg(result) ? slot : result,
    bestRun[Math.floor(bestRun.length / 2)],
  );
}

function createWindow(slots: ScoredSlot[]): ScoredWindow {
  const peak = findPeak(slots);
  // An unlikely window takes its extent from the clear-sky scores, so that an overcast event keeps its hours.
  const scoreField =
    getVerdict(peak.score) === 'unlikely' ? 'clearScore' : 'score';
  const minScore = MIN_SCORE_BY_VERDICT[getVerdict(peak[scoreField])];
  const run = getRunAround(
    slots,
    slots.indexOf(peak),
    (slot) => slot[scoreField] >= minScore,
  );
  return { start: run[0].start, end: run[run.length - 1].end, peak };
}

/**
 * Returns one window per observing day, or per tide. `slots` must ascend by time.
 * A window that `periodEnd` cuts off is omitted, because its peak is unknown.
 */
export function listWindows(
  slots: ScoredSlot[],
  periodEnd: number,
): ScoredWindow[] {
  const groups: ScoredSlot[][] = [];
  for (const slot of slots) {
    const group = groups.at(-1);
    if (
      group?.[0].observingDay === slot.observingDay &&
      group[0].tideIndex === slot.tideIndex
    ) {
      group.push(slot);
    } else {
      groups.push([slot]);
    }
  }
  return groups
    .map(createWindow)
    .filter(
      ({ end, peak }) =>
        end !== periodEnd && peak.clearScore >= MIN_CLEAR_SCORE,
    );
}
