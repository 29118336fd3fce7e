import type { SignalEvidence } from '../forecast/signalEvidence';

export const MAX_OCCURRENCE_DAY_COUNT = 365;

/**
 * Returns the number of days within which two windows of a rare entry are the same
 * occurrence. Returns null when `evidence` does not show that anything is occurring.
 */
export function getOccurrenceDayCount(evidence: SignalEvidence): number | null {
  switch (evidence.kind) {
    case 'eclipse':
    case 'aurora':
      return 3;
    case 'conjunction':
      return 60;
    case 'opposition':
    case 'greatestElongation':
      return 180;
    case 'sightingReports':
      return evidence.seenCount > 0 ? 270 : null;
    case 'seasonal':
      return evidence.cycleYear === null ? null : MAX_OCCURRENCE_DAY_COUNT;
    default:
      return null;
  }
}
