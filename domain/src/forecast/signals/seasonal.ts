import type { SignalModelOf } from '../../catalog/signalModels';
import { DAY_MS } from '../../time/durations';
import { toSolarTime } from '../observingDay';
import {
  createGroundSignal,
  type SignalContext,
  type SignalFunction,
} from './signalTypes';

/** Returns noon of the occurrence of `monthDay` that is nearest to `time`. */
function findNearestAnniversary(monthDay: string, time: number): number {
  const year = new Date(time).getUTCFullYear();
  return [year - 1, year, year + 1]
    .map((candidateYear) =>
      Date.parse(`${candidateYear}-${monthDay}T12:00:00Z`),
    )
    .sort(
      (first, second) => Math.abs(first - time) - Math.abs(second - time),
    )[0];
}

export function isCycleYear(
  {
    periodYears,
    referenceYear,
  }: { periodYears: number; referenceYear: number },
  year: number,
): boolean {
  return (year - referenceYear) % periodYears === 0;
}

export function createSeasonalSignal(
  { peak, yearCycle }: SignalModelOf<'seasonal'>,
  { phenomenon, site, conditions }: SignalContext,
): SignalFunction {
  const curve = peak && {
    spreadDays: peak.spreadDays,
    peakSolarTime: findNearestAnniversary(
      site.peakDate ?? peak.date,
      conditions.period.start,
    ),
  };

  return ({ time }) => {
    const solarTime = toSolarTime(time, site.lon);
    let cycleYear = null;
    if (yearCycle) {
      cycleYear = new Date(solarTime).getUTCFullYear();
      if (!isCycleYear(yearCycle, cycleYear)) {
        return null;
      }
    }

    let value = phenomenon.baseSignal;
    let daysFromPeak = null;
    if (curve) {
      daysFromPeak = Math.round((solarTime - curve.peakSolarTime) / DAY_MS);
      value *= Math.exp(-0.5 * (daysFromPeak / curve.spreadDays) ** 2);
    }
    return createGroundSignal(value, {
      kind: 'seasonal',
      daysFromPeak,
      cycleYear,
    });
  };
}
