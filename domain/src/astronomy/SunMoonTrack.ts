import { KM_PER_AU } from 'astronomy-engine';
import { normalizeSignedDegrees, toDegrees } from '../geo/angles';
import type { Coordinates } from '../geo/coordinates';
import { HOUR_MS } from '../time/durations';
import { floorTime } from '../time/interval';
import {
  createObserverFrame,
  getAltitudeDeg,
  type ObserverFrame,
} from './observerFrame';
import { SkySnapshot } from './SkySnapshot';
import { fromSpherical, getLength, type Vector3 } from './vector';

const SNAPSHOT_STEP_MS = 2 * HOUR_MS;
const MOON_RADIUS_AU = 1737.4 / KM_PER_AU;

export type TrackedBody = 'sun' | 'moon';

/** An Earth-fixed position. Unlike a vector's components, these change almost linearly with time. */
interface SphericalPosition {
  lonDeg: number;
  latDeg: number;
  distanceAu: number;
}
type BodyPositions = Record<TrackedBody, SphericalPosition>;

function toSphericalPosition(vector: Vector3): SphericalPosition {
  const distanceAu = getLength(vector);
  return {
    lonDeg: toDegrees(Math.atan2(vector.y, vector.x)),
    latDeg: toDegrees(Math.asin(vector.z / distanceAu)),
    distanceAu,
  };
}

/**
 * The altitudes of the sun and moon for one observer. It interpolates between
 * ephemeris positions 2 h apart, which all rise, set and twilight searches share.
 */
export class SunMoonTrack {
  private readonly frame: ObserverFrame;
  private readonly positionsByTime = new Map<number, BodyPositions>();

  constructor(observer: Coordinates) {
    this.frame = createObserverFrame(observer);
  }

  /** Returns the unrefracted altitude that almanacs use: of the sun's center, or of the moon's upper limb. */
  getAltitudeDeg(body: TrackedBody, time: number): number {
    const { lonDeg, latDeg, distanceAu } = this.interpolatePosition(body, time);
    const centerAltitudeDeg = getAltitudeDeg(
      this.frame,
      fromSpherical(lonDeg, latDeg, distanceAu),
    );
    return body === 'sun'
      ? centerAltitudeDeg
      : centerAltitudeDeg + toDegrees(MOON_RADIUS_AU / distanceAu);
  }

  private interpolatePosition(
    body: TrackedBody,
    time: number,
  ): SphericalPosition {
    const previousTime = floorTime(time, SNAPSHOT_STEP_MS);
    const from = this.getPositions(previousTime)[body];
    const to = this.getPositions(previousTime + SNAPSHOT_STEP_MS)[body];
    const fraction = (time - previousTime) / SNAPSHOT_STEP_MS;
    return {
      lonDeg:
        from.lonDeg +
        normalizeSignedDegrees(to.lonDeg - from.lonDeg) * fraction,
      latDeg: from.latDeg + (to.latDeg - from.latDeg) * fraction,
      distanceAu:
        from.distanceAu + (to.distanceAu - from.distanceAu) * fraction,
    };
  }

  private getPositions(time: number): BodyPositions {
    let positions = this.positionsByTime.get(time);
    if (!positions) {
      const { sun, moon } = new SkySnapshot(time);
      positions = {
        sun: toSphericalPosition(sun),
        moon: toSphericalPosition(moon),
      };
      this.positionsByTime.set(time, positions);
    }
    return positions;
  }
}
