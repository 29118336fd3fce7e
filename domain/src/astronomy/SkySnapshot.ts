import {
  type AstroTime,
  GeoVector,
  Illumination,
  MakeTime,
  Pivot,
  RotateVector,
  Rotation_ECL_EQJ,
  Rotation_EQJ_ECL,
  Rotation_EQJ_EQD,
  type RotationMatrix,
  SiderealTime,
  SphereFromVector,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';
import { normalizeDegrees, toDegrees, toRadians } from '../geo/angles';
import { getBody, getSkyObject } from './skyObjects';
import {
  getAngleDeg,
  getLength,
  subtractVectors,
  type Vector3,
} from './vector';

/** Far enough that the observer's position causes no parallax. */
const FIXED_OBJECT_DISTANCE_AU = 1e6;

interface GeocentricPosition {
  vector: Vector3;
  eclipticLongitudeDeg: number;
}

/**
 * The geocentric sky at one instant. Vectors are in AU, in the Earth-fixed
 * frame (X through longitude 0, Z through the north pole), so every site can
 * share them and needs only dot products to get altitude and azimuth.
 */
export class SkySnapshot {
  readonly sun: Vector3;
  readonly moon: Vector3;
  readonly sunDeclinationDeg: number;
  /** J2000, as meteor shower tables give it. */
  readonly solarLongitudeDeg: number;
  readonly moonIlluminationPct: number;
  /** Rotates J2000 equatorial vectors into the Earth-fixed frame. */
  readonly rotation: RotationMatrix;

  private readonly astroTime: AstroTime;
  private readonly positionsById = new Map<string, GeocentricPosition>();
  private readonly magnitudesById = new Map<string, number>();

  constructor(time: number) {
    this.astroTime = MakeTime(new Date(time));
    const siderealAngleDeg = 15 * SiderealTime(this.astroTime);
    this.rotation = Pivot(
      Rotation_EQJ_EQD(this.astroTime),
      2,
      -siderealAngleDeg,
    );
    this.sun = this.getVector('sun');
    this.moon = this.getVector('moon');
    this.sunDeclinationDeg = toDegrees(
      Math.asin(this.sun.z / getLength(this.sun)),
    );
    this.solarLongitudeDeg = this.getPosition('sun').eclipticLongitudeDeg;
    const phaseAngleDeg = getAngleDeg(
      this.moon,
      subtractVectors(this.moon, this.sun),
    );
    this.moonIlluminationPct = 50 * (1 + Math.cos(toRadians(phaseAngleDeg)));
  }

  getVector(skyObjectId: string): Vector3 {
    return this.getPosition(skyObjectId).vector;
  }

  /** Returns the ecliptic longitude east of the sun: 180 at opposition or full moon. */
  getLongitudeFromSunDeg(skyObjectId: string): number {
    const { eclipticLongitudeDeg } = this.getPosition(skyObjectId);
    return normalizeDegrees(eclipticLongitudeDeg - this.solarLongitudeDeg);
  }

  /** Returns the point of the ecliptic `longitudeFromSunDeg` east of the sun. */
  getEclipticVector(longitudeFromSunDeg: number): Vector3 {
    const longitudeDeg = this.solarLongitudeDeg + longitudeFromSunDeg;
    const eclipticVector = VectorFromSphere(
      new Spherical(0, longitudeDeg, FIXED_OBJECT_DISTANCE_AU),
      this.astroTime,
    );
    return RotateVector(
      this.rotation,
      RotateVector(Rotation_ECL_EQJ(), eclipticVector),
    );
  }

  /** Returns the visual magnitude of a solar system body. */
  getMagnitude(skyObjectId: string): number {
    let magnitude = this.magnitudesById.get(skyObjectId);
    if (magnitude === undefined) {
      magnitude = Illumination(getBody(skyObjectId), this.astroTime).mag;
      this.magnitudesById.set(skyObjectId, magnitude);
    }
    return magnitude;
  }

  private getPosition(skyObjectId: string): GeocentricPosition {
    let position = this.positionsById.get(skyObjectId);
    if (!position) {
      position = this.computePosition(skyObjectId);
      this.positionsById.set(skyObjectId, position);
    }
    return position;
  }

  private computePosition(skyObjectId: string): GeocentricPosition {
    const skyObject = getSkyObject(skyObjectId);
    const j2000Vector =
      skyObject.kind === 'solarSystem'
        ? GeoVector(skyObject.body, this.astroTime, true)
        : VectorFromSphere(
            new Spherical(
              skyObject.decDeg,
              skyObject.raDeg,
              FIXED_OBJECT_DISTANCE_AU,
            ),
            this.astroTime,
          );
    const { x, y, z } = RotateVector(this.rotation, j2000Vector);
    const eclipticVector = RotateVector(Rotation_EQJ_ECL(), j2000Vector);
    return {
      vector: { x, y, z },
      eclipticLongitudeDeg: SphereFromVector(eclipticVector).lon,
    };
  }
}
