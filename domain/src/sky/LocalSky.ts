import {
  InverseRotation,
  MakeTime,
  Refraction,
  RotateVector,
  Vector,
} from 'astronomy-engine';
import {
  createObserverFrame,
  type HorizontalPosition,
  type ObserverFrame,
  toHorizontalPosition,
} from '../astronomy/observerFrame';
import { SkySnapshot } from '../astronomy/SkySnapshot';
import {
  fromSpherical,
  getDotProduct,
  type Vector3,
} from '../astronomy/vector';
import { toDegrees, toRadians } from '../geo/angles';
import type { Coordinates } from '../geo/coordinates';
import { fromLocalDirection, toLocalDirection } from './localDirection';
import type { SkyTarget } from './skyTargets';

export function applyRefraction({ x, y, z }: Vector3): Vector3 {
  const altitudeRad = Math.atan2(z, Math.sqrt(x * x + y * y));
  const refractedRad =
    altitudeRad + toRadians(Refraction('normal', toDegrees(altitudeRad)));
  const bearingRad = Math.atan2(y, x);
  const horizontalLength = Math.cos(refractedRad);
  return {
    x: horizontalLength * Math.cos(bearingRad),
    y: horizontalLength * Math.sin(bearingRad),
    z: Math.sin(refractedRad),
  };
}

/** The sky of one observer at one instant. */
export class LocalSky {
  private readonly snapshot: SkySnapshot;
  private readonly frame: ObserverFrame;
  /** The observer's axes in J2000 equatorial coordinates. */
  private readonly axes: Omit<ObserverFrame, 'position'>;

  constructor(
    readonly observer: Coordinates,
    readonly time: number,
  ) {
    this.snapshot = new SkySnapshot(time);
    this.frame = createObserverFrame(observer);
    const rotation = InverseRotation(this.snapshot.rotation);
    const rotateAxis = ({ x, y, z }: Vector3): Vector3 =>
      RotateVector(rotation, new Vector(x, y, z, MakeTime(new Date(time))));
    this.axes = {
      east: rotateAxis(this.frame.east),
      north: rotateAxis(this.frame.north),
      up: rotateAxis(this.frame.up),
    };
  }

  get moonIlluminationPct(): number {
    return this.snapshot.moonIlluminationPct;
  }

  /** Returns the refracted local direction. */
  getDirection(target: SkyTarget): Vector3 {
    return applyRefraction(
      target.kind === 'solarSystem'
        ? toLocalDirection(
            toHorizontalPosition(
              this.frame,
              this.snapshot.getVector(target.id),
            ),
          )
        : this.fromEquatorial(fromSpherical(target.raDeg, target.decDeg)),
    );
  }

  getPosition(target: SkyTarget): HorizontalPosition {
    return fromLocalDirection(this.getDirection(target));
  }

  /** Rotates a J2000 vector into the local frame, without refraction. */
  fromEquatorial(vector: Vector3): Vector3 {
    const { east, north, up } = this.axes;
    return {
      x: getDotProduct(vector, east),
      y: getDotProduct(vector, north),
      z: getDotProduct(vector, up),
    };
  }

  /** The inverse of `fromEquatorial`. */
  toEquatorial({ x, y, z }: Vector3): Vector3 {
    const { east, north, up } = this.axes;
    return {
      x: x * east.x + y * north.x + z * up.x,
      y: x * east.y + y * north.y + z * up.y,
      z: x * east.z + y * north.z + z * up.z,
    };
  }
}
