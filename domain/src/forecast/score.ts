import { z } from 'zod';

export const WORTH_MIN_SCORE = 70;
export const POSSIBLE_MIN_SCORE = 40;
export const MOON_PENALTY = 0.6;

export const verdictSchema = z.enum(['worth', 'possible', 'unlikely']);
export type Verdict = z.infer<typeof verdictSchema>;

export const MIN_SCORE_BY_VERDICT: Record<Verdict, number> = {
  worth: WORTH_MIN_SCORE,
  possible: POSSIBLE_MIN_SCORE,
  unlikely: 0,
};

export const factorNameSchema = z.enum([
  'season',
  'darkness',
  'clarity',
  'signal',
  'moon',
]);
export type FactorName = z.infer<typeof factorNameSchema>;

/** Each factor is from 0 to 1. `moon` is 1 or `MOON_PENALTY`. */
export type Factors = Record<FactorName, number>;

export function computeScore({
  season,
  darkness,
  clarity,
  signal,
  moon,
}: Factors): number {
  const moonlessScore = Math.round(100 * season * darkness * clarity * signal);
  return Math.round(moonlessScore * moon);
}

export function getVerdict(score: number): Verdict {
  if (score >= WORTH_MIN_SCORE) {
    return 'worth';
  }
  return score >= POSSIBLE_MIN_SCORE ? 'possible' : 'unlikely';
}

export const VERDICT_LABELS: Record<Verdict, string> = {
  worth: 'Worth the trip',
  possible: 'Possible',
  unlikely: 'Unlikely',
};
