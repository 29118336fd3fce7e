import { getSkyObject } from '@earthshine/domain/astronomy/skyObjects';
import { SkySnapshot } from '@earthshine/domain/astronomy/SkySnapshot';
import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import type { Season } from '@earthshine/domain/forecast/factors';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { MONTHS } from '@earthshine/domain/time/months';
import { clampValue } from '@earthshine/domain/utils/clampValue';
import { getGeomagneticLatitude } from '../weather/geomagneticLatitude';

/** Nearer the equator, the aurora model gives no naked-eye aurora at Kp 8, a severe storm. */
const MIN_AURORA_GEOMAGNETIC_LATITUDE_DEG = 46;
const MAX_DARK_SUN_ALTITUDE_DEG = -12;

/** The lowest and highest declination of the sun in each month. */
const SUN_DECLINATION_RANGES_DEG = MONTHS.map((month): [number, number] => {
  const declinationsDeg = [1, 21, 30].map(
    (day) => new SkySnapshot(Date.UTC(2000, month - 1, day)).sunDeclinationDeg,
  );
  return [Math.min(...declinationsDeg), Math.max(...declinationsDeg)];
});

function isEverVisible(
  { latitudeRange, signalModel, skyObjectId }: Phenomenon,
  position: Coordinates,
): boolean {
  const [minLat, maxLat] = latitudeRange ?? [-90, 90];
  if (position.lat < minLat || position.lat > maxLat) {
    return false;
  }
  if (signalModel.kind === 'aurora') {
    return (
      Math.abs(getGeomagneticLatitude(position) ?? 0) >=
      MIN_AURORA_GEOMAGNETIC_LATITUDE_DEG
    );
  }
  const skyObject = skyObjectId && getSkyObject(skyObjectId);
  const isAlwaysBelowHorizon =
    skyObject &&
    skyObject.kind !== 'solarSystem' &&
    Math.abs(position.lat - skyObject.decDeg) >= 90;
  return !isAlwaysBelowHorizon;
}

/** Returns the sun altitudes between which the entry can be seen. */
function getSunAltitudeRangeDeg({
  signalModel: model,
  requiresDark,
}: Phenomenon): [number, number] {
  if (model.kind === 'alignment' && model.body === 'sun') {
    return model.altitudeRangeDeg;
  }
  return [
    -90,
    requiresDark || model.kind === 'aurora' ? MAX_DARK_SUN_ALTITUDE_DEG : 90,
  ];
}

function hasSuitableSunAltitude(
  phenomenon: Phenomenon,
  lat: number,
  month: number,
): boolean {
  const [minAltitudeDeg, maxAltitudeDeg] = getSunAltitudeRangeDeg(phenomenon);
  const declinationRangeDeg = SUN_DECLINATION_RANGES_DEG[month - 1];
  const highestNoonDeg =
    90 - Math.abs(lat - clampValue(lat, ...declinationRangeDeg));
  const lowestMidnightDeg =
    Math.abs(lat + clampValue(-lat, ...declinationRangeDeg)) - 90;
  return (
    highestNoonDeg >= minAltitudeDeg && lowestMidnightDeg <= maxAltitudeDeg
  );
}

/** Returns the season at `position` of an entry without sites, or null when it cannot be seen there. */
export function getLocalSeason(
  phenomenon: Phenomenon,
  position: Coordinates,
): Season | null {
  if (!isEverVisible(phenomenon, position)) {
    return null;
  }
  const isObservable = (month: number): boolean =>
    hasSuitableSunAltitude(phenomenon, position.lat, month);
  const seasonMonths = phenomenon.seasonMonths.filter(isObservable);
  const peakMonths = phenomenon.peakMonths.filter(isObservable);
  if (seasonMonths.length === 0) {
    return null;
  }
  return {
    seasonMonths,
    peakMonths: peakMonths.length > 0 ? peakMonths : seasonMonths,
  };
}
