import {
  findNextGreatestElongation,
  findNextMoonPhase,
  findNextOpposition,
  findNextSolarLongitude,
} from '@earthshine/domain/astronomy/eventTimes';
import type { NextDate } from '@earthshine/domain/catalog/outlookApi';
import {
  type Phenomenon,
  requireSkyObjectId,
  type Site,
} from '@earthshine/domain/catalog/phenomenon';
import type {
  SignalModelOf,
  SkyEvent,
} from '@earthshine/domain/catalog/signalModels';
import { isAngleInRange } from '@earthshine/domain/geo/angles';
import type { Interval } from '@earthshine/domain/time/interval';
import {
  generateConjunctions,
  generateCyclePeaks,
  generateEclipses,
  generateEvents,
  generateLunarCycles,
  generateMoonlitRuns,
  generateTideRuns,
  type Occurrences,
} from './occurrences';
import { listSunAlignmentRuns } from './sunAlignments';

export interface Schedule {
  kind: NextDate['kind'];
  occurrences: Occurrences;
}

function createMoonSchedule(phase: 'new' | 'full', range: Interval): Schedule {
  return {
    kind: `${phase}Moon`,
    occurrences: generateEvents(range, (start) =>
      findNextMoonPhase(phase, start),
    ),
  };
}

function createSkyEventSchedule(
  event: SkyEvent,
  phenomenon: Phenomenon,
  range: Interval,
): Schedule | null {
  switch (event.kind) {
    case 'opposition':
      return {
        kind: event.kind,
        occurrences: generateEvents(range, (start) =>
          findNextOpposition(requireSkyObjectId(phenomenon), start),
        ),
      };
    case 'greatestElongation':
      return {
        kind: event.kind,
        occurrences: generateEvents(range, (start) =>
          findNextGreatestElongation(
            requireSkyObjectId(phenomenon),
            event.visibility,
            start,
          ),
        ),
      };
    case 'conjunction':
      return {
        kind: event.kind,
        occurrences: generateConjunctions(
          requireSkyObjectId(phenomenon),
          event,
          range,
        ),
      };
    case 'moonPhase':
      return isAngleInRange(180, ...event.phaseRangeDeg)
        ? createMoonSchedule('full', range)
        : null;
    default:
      return null;
  }
}

function createAlignmentSchedule(
  model: SignalModelOf<'alignment'>,
  phenomenon: Phenomenon,
  site: Site,
  range: Interval,
): Schedule | null {
  if (model.body === 'moon') {
    return {
      kind: 'moonAlignment',
      occurrences: generateMoonlitRuns(model, range),
    };
  }
  const runs = listSunAlignmentRuns(model, phenomenon, site, range.start);
  return runs && { kind: 'sunAlignment', occurrences: runs };
}

function createModelSchedule(
  phenomenon: Phenomenon,
  site: Site,
  range: Interval,
): Schedule | null {
  const model = phenomenon.signalModel;
  switch (model.kind) {
    case 'eclipse':
      return {
        kind: model.kind,
        occurrences: generateEclipses(model, site, range),
      };
    case 'tide':
      return {
        kind: model.kind,
        occurrences: generateTideRuns(model, site, range),
      };
    case 'lunarCycle':
      return {
        kind: model.kind,
        occurrences: generateLunarCycles(model, range),
      };
    case 'meteorShower':
      return {
        kind: 'showerPeak',
        occurrences: generateEvents(range, (start) =>
          findNextSolarLongitude(model.peakSolarLongitudeDeg, start),
        ),
      };
    case 'seasonal':
      return model.yearCycle
        ? {
            kind: 'cycleYear',
            occurrences: generateCyclePeaks(model, phenomenon, site, range),
          }
        : null;
    case 'alignment':
      return createAlignmentSchedule(model, phenomenon, site, range);
    case 'skyObject':
      return createSkyEventSchedule(model.event, phenomenon, range);
    default:
      return null;
  }
}

/** Returns the events of an entry in `range`, or null when it has no computable dates. */
export function createSchedule(
  phenomenon: Phenomenon,
  site: Site,
  range: Interval,
): Schedule | null {
  // Geomagnetic activity decides an aurora, and is unknown beyond the forecast.
  if (phenomenon.signalModel.kind === 'aurora') {
    return null;
  }
  return (
    createModelSchedule(phenomenon, site, range) ??
    (phenomenon.requiresDark ? createMoonSchedule('new', range) : null)
  );
}
