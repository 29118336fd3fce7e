import type { Phenomenon, Site } from '../../catalog/phenomenon';
import type { Coordinates } from '../../geo/coordinates';
import type { TidePrediction } from '../../tides/tideTypes';
import type { Interval } from '../../time/interval';
import type { SignalEvidence } from '../signalEvidence';
import type { Sample, SiteConditions } from '../SiteConditions';

export interface SightingReport {
  userId: string;
  isSeen: boolean;
  reportedAt: number;
}

/** Lookups that only some signal models need. */
export interface SiteData {
  /** In mag/arcsec². */
  getSkyBrightness(coordinates: Coordinates): number;
  /** Null near the equator, where the coordinate is undefined. */
  getGeomagneticLatitude(coordinates: Coordinates): number | null;
  predictTides(stationId: string, interval: Interval): TidePrediction;
  listReports(site: Site): SightingReport[];
}

export interface SignalContext {
  phenomenon: Phenomenon;
  site: Site;
  conditions: SiteConditions;
  siteData: SiteData;
}

export interface Signal {
  /** From 0 to 1, `baseSignal` included. */
  value: number;
  brightness: 'nakedEye' | 'faint' | 'cameraOnly';
  /** The direction to look in; null for a sight on the ground. */
  target: { azimuthDeg: number; altitudeDeg: number | null } | null;
  evidence: SignalEvidence;
}

/** Returns null when the signal is 0. */
export type SignalFunction = (sample: Sample) => Signal | null;

/** An exactly timed event, which is scored once, at `time`. */
export interface TimedSignal extends Interval {
  time: number;
  signal: Signal;
  /** The tide's position among the tides of its kind on the same observing day. */
  tideIndex?: number;
}

export function createGroundSignal(
  value: number,
  evidence: SignalEvidence,
): Signal {
  return { value, brightness: 'nakedEye', target: null, evidence };
}
