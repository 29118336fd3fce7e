import type { PhenomenonSummary } from '../catalog/catalogApi';
import type { Phenomenon } from '../catalog/phenomenon';
import {
  getVerdict,
  MIN_SCORE_BY_VERDICT,
  type Verdict,
} from '../forecast/score';

export interface FollowedPhenomenon extends PhenomenonSummary {
  /** Undefined until the server has the follow. */
  bestVerdict?: Verdict;
}

/** Returns an entry's verdict in perfect conditions. Only reports raise a signal above `baseSignal`. */
export function getBestVerdict({
  baseSignal,
  signalModel,
}: Pick<Phenomenon, 'baseSignal' | 'signalModel'>): Verdict {
  return signalModel.kind === 'sightingReports'
    ? 'worth'
    : getVerdict(Math.round(100 * baseSignal));
}

export function canReachVerdict(
  { bestVerdict = 'worth' }: FollowedPhenomenon,
  verdict: Verdict,
): boolean {
  return MIN_SCORE_BY_VERDICT[bestVerdict] >= MIN_SCORE_BY_VERDICT[verdict];
}
