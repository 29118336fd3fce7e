import { z } from 'zod';
import { KM_PER_DISTANCE_UNIT, type Units } from '../format/formatOptions';
import { clampValue } from '../utils/clampValue';

export const MIN_RADIUS_KM = 50;
export const MAX_RADIUS_KM = 1000;
export const DEFAULT_RADIUS_KM = 300;

export const radiusKmSchema = z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);

/** The radii that a user can choose, in km or miles. */
export const RADIUS_CHOICES: Record<
  Units,
  { min: number; max: number; step: number }
> = {
  metric: { min: MIN_RADIUS_KM, max: MAX_RADIUS_KM, step: 50 },
  imperial: { min: 50, max: 600, step: 50 },
};

/** Returns the choice in `units` that is nearest to `radiusKm`, in whole km. */
export function roundRadiusKm(radiusKm: number, units: Units): number {
  const { min, max, step } = RADIUS_CHOICES[units];
  const kmPerUnit = KM_PER_DISTANCE_UNIT[units];
  const radius = step * Math.round(radiusKm / kmPerUnit / step);
  return Math.round(clampValue(radius, min, max) * kmPerUnit);
}
