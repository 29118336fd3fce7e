import {
  Observer,
  SearchLocalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';
import type { Coordinates } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import type { Interval } from '../time/interval';

export interface EclipsePhase extends Interval {
  kind: 'total' | 'annular' | 'partial' | 'penumbral';
}

export interface Eclipse {
  greatestTime: number;
  /** The covered fraction of the disk at `greatestTime`. */
  obscuration: number;
  /** Nested, the deepest first. Any part may be below the observer's horizon. */
  phases: EclipsePhase[];
}

export function findNextLunarEclipse(start: number): Eclipse {
  const eclipse = SearchLunarEclipse(new Date(start));
  const greatestTime = eclipse.peak.date.getTime();
  const createPhase = (
    kind: EclipsePhase['kind'],
    semidurationMinutes: number,
  ): EclipsePhase => ({
    kind,
    start: Math.round(greatestTime - semidurationMinutes * MINUTE_MS),
    end: Math.round(greatestTime + semidurationMinutes * MINUTE_MS),
  });
  const umbralPhases = [
    createPhase('total', eclipse.sd_total),
    createPhase('partial', eclipse.sd_partial),
  ].filter((phase) => phase.end > phase.start);
  return {
    greatestTime,
    obscuration: eclipse.obscuration,
    // The penumbral phase is barely visible, so it counts only when it is the only one.
    phases:
      umbralPhases.length > 0
        ? umbralPhases
        : [createPhase('penumbral', eclipse.sd_penum)],
  };
}

export function findNextSolarEclipse(
  { lat, lon }: Coordinates,
  start: number,
): Eclipse {
  const eclipse = SearchLocalSolarEclipse(
    new Date(start),
    new Observer(lat, lon, 0),
  );
  const phases: EclipsePhase[] = [
    {
      kind: 'partial',
      start: eclipse.partial_begin.time.date.getTime(),
      end: eclipse.partial_end.time.date.getTime(),
    },
  ];
  if (eclipse.total_begin && eclipse.total_end) {
    phases.unshift({
      kind: eclipse.kind,
      start: eclipse.total_begin.time.date.getTime(),
      end: eclipse.total_end.time.date.getTime(),
    });
  }
  return {
    greatestTime: eclipse.peak.time.date.getTime(),
    obscuration: eclipse.obscuration,
    phases,
  };
}
