import { findNextMoonPhase } from '../../astronomy/eventTimes';
import type { SignalModelOf } from '../../catalog/signalModels';
import { DAY_MS } from '../../time/durations';
import { floorTime } from '../../time/interval';
import { memoizeFunction } from '../../utils/memoize';
import { getObservingDay } from '../observingDay';
import {
  createGroundSignal,
  type SignalContext,
  type SignalFunction,
} from './signalTypes';

const findMoonPhase = memoizeFunction(200, findNextMoonPhase);

/** The signal is `baseSignal` on the observing days within `dayRange` of a phase. */
export function createLunarCycleSignal(
  { phases, dayRange: [firstDay, lastDay] }: SignalModelOf<'lunarCycle'>,
  { phenomenon, site, conditions }: SignalContext,
): SignalFunction {
  const searchStart = floorTime(
    conditions.period.start - (lastDay + 1) * DAY_MS,
    DAY_MS,
  );
  const events = phases.map((phase) => {
    const eventTime = findMoonPhase(phase, searchStart);
    return {
      phaseDay: getObservingDay(phenomenon, site.lon, eventTime),
      signal: createGroundSignal(phenomenon.baseSignal, {
        kind: 'lunarCycle',
        eventTime,
        phase,
      }),
    };
  });

  return ({ time }) => {
    const day = getObservingDay(phenomenon, site.lon, time);
    const event = events.find(
      ({ phaseDay }) => day >= phaseDay + firstDay && day <= phaseDay + lastDay,
    );
    return event?.signal ?? null;
  };
}
