import { findNextSolarLongitude } from '../astronomy/eventTimes';
import { getSkyObject } from '../astronomy/skyObjects';
import { phenomenonSummarySchema } from '../catalog/catalogApi';
import { type Phenomenon, requireSkyObjectId } from '../catalog/phenomenon';
import type { Coordinates } from '../geo/coordinates';
import { containsTime, type Interval } from '../time/interval';
import { toIsoTime } from '../time/isoTime';
import type { MeteorPeak } from './fieldClockApi';

/** Returns true when `lat` is in the shower's `latitudeRange` and its radiant rises there. */
function isShowerVisible(shower: Phenomenon, { lat }: Coordinates): boolean {
  const radiant = getSkyObject(requireSkyObjectId(shower));
  const [minLat, maxLat] = shower.latitudeRange ?? [-90, 90];
  return (
    lat >= minLat &&
    lat <= maxLat &&
    radiant.kind === 'radiant' &&
    Math.abs(lat - radiant.decDeg) < 90
  );
}

/** Returns the peaks within `range` of the meteor showers among `phenomena`, ascending by time. */
export function listMeteorPeaks(
  phenomena: Phenomenon[],
  observer: Coordinates,
  range: Interval,
): MeteorPeak[] {
  return phenomena
    .flatMap((phenomenon) => {
      const model = phenomenon.signalModel;
      if (
        model.kind !== 'meteorShower' ||
        !isShowerVisible(phenomenon, observer)
      ) {
        return [];
      }
      const time = findNextSolarLongitude(
        model.peakSolarLongitudeDeg,
        range.start,
      );
      return containsTime(range, time) ? [{ phenomenon, time }] : [];
    })
    .sort((first, second) => first.time - second.time)
    .map(({ phenomenon, time }) => ({
      phenomenon: phenomenonSummarySchema.parse(phenomenon),
      peakAt: toIsoTime(time),
    }));
}
