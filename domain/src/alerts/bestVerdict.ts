import type { PhenomenonSummary } from '../catalog/catalogApi';
import type { Phenomenon } from '../catalog/phenomenon';
import {
  getVerdict,
  MIN_SCORE_BY_VERDICT,
  type Verdict,
} from '../forecast/score';
import { isFollowed } from './eligibility';

export interface FollowedPhenomenon extends PhenomenonSummary {
  /** Undefined until the server has the follow. */
  bestVerdict?: Verdict;
}

/** Only sighting reports raise a signal above `baseSignal`. */
function getMaxScore({ baseSignal, signalModel }: Phenomenon): number {
  return signalModel.kind === 'sightingReports'
    ? 100
    : Math.round(100 * baseSignal);
}

/** Returns the verdict in perfect conditions of a followed entry, or of one that replaces it. */
export function getBestVerdict(
  followedId: string,
  phenomena: Phenomenon[],
): Verdict {
  const scores = phenomena
    .filter((phenomenon) => isFollowed(phenomenon, [followedId]))
    .map(getMaxScore);
  return getVerdict(Math.max(...scores));
}

export function canReachVerdict(
  { bestVerdict = 'worth' }: FollowedPhenomenon,
  verdict: Verdict,
): boolean {
  return MIN_SCORE_BY_VERDICT[bestVerdict] >= MIN_SCORE_BY_VERDICT[verdict];
}
