import { z } from 'zod';
import type { InputSource } from '../weather/weatherTypes';
import type { Factors } from './score';
import type { Signal } from './signals/signalTypes';

const LOW_HORIZON_ALTITUDE_DEG = 15;
/** The clarity factor at a weighted cloud cover of 70%. */
const CLOUDED_CLARITY = 0.3;

export const caveatSchema = z.enum([
  'faint',
  'cameraOnly',
  'lowHorizon',
  'moonlit',
  'clouded',
]);
export type Caveat = z.infer<typeof caveatSchema>;

export function listCaveats(factors: Factors, signal: Signal): Caveat[] {
  const altitudeDeg = signal.target?.altitudeDeg ?? null;
  const appliesByCaveat: Record<Caveat, boolean> = {
    faint: signal.brightness === 'faint',
    cameraOnly: signal.brightness === 'cameraOnly',
    lowHorizon: altitudeDeg !== null && altitudeDeg < LOW_HORIZON_ALTITUDE_DEG,
    moonlit: factors.moon < 1,
    clouded: factors.clarity < CLOUDED_CLARITY,
  };
  return caveatSchema.options.filter((caveat) => appliesByCaveat[caveat]);
}

const CAVEAT_LABELS: Record<Caveat, string> = {
  faint: 'Faint',
  cameraOnly: 'Camera only',
  lowHorizon: 'Low on horizon',
  moonlit: 'Moonlit',
  clouded: 'Clouded out',
};

export function getCaveatLabel(
  caveat: Caveat,
  weatherSource: InputSource,
): string {
  return caveat === 'clouded' && weatherSource === 'estimate'
    ? 'Usually cloudy'
    : CAVEAT_LABELS[caveat];
}
