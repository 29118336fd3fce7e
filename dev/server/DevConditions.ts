import {
  computeMoonState,
  type MoonModel,
} from '@earthshine/domain/forecast/SiteConditions';
import { isoTimeSchema } from '@earthshine/domain/time/isoTime';
import { createCloudOnlyHour } from '@earthshine/domain/weather/weatherTypes';
import { z } from 'zod';
import type { Clock } from '../../server/src/clock';
import { ApiError } from '../../server/src/http/ApiError';
import type { PhotoStorage } from '../../server/src/photos/photoStorage';
import type { WeatherProvider } from '../../server/src/weather/weatherProvider';

export const overridesSchema = z
  .strictObject({
    now: isoTimeSchema,
    cloudCoverPct: z.number().min(0).max(100),
    kpIndex: z.number().min(0).max(9),
    moonIlluminationPct: z.number().min(0).max(100),
    moonAltitudeDeg: z.number().min(-90).max(90),
    isPhotoStorageFailing: z.boolean(),
  })
  .partial();
export type Overrides = z.infer<typeof overridesSchema>;

/** The clock, moon, weather and photo storage, with the overrides of `PUT /dev/conditions` applied. */
export class DevConditions {
  overrides: Overrides = {};

  /** Stands still while `now` is overridden. */
  readonly clock: Clock = {
    getTime: () =>
      this.overrides.now ? Date.parse(this.overrides.now) : Date.now(),
  };

  readonly moonModel: MoonModel = (sky, frame) => {
    const moon = computeMoonState(sky, frame);
    return {
      illuminationPct:
        this.overrides.moonIlluminationPct ?? moon.illuminationPct,
      altitudeDeg: this.overrides.moonAltitudeDeg ?? moon.altitudeDeg,
    };
  };

  private revision = 0;

  setOverrides(overrides: Overrides): void {
    this.overrides = overrides;
    this.revision += 1;
  }

  wrapPhotoStorage(storage: PhotoStorage): PhotoStorage {
    return {
      ...storage,
      stageFile: async (key, bytes) => {
        if (this.overrides.isPhotoStorageFailing) {
          throw new ApiError(
            503,
            'storage_failed',
            'isPhotoStorageFailing is set',
          );
        }
        await storage.stageFile(key, bytes);
      },
    };
  }

  wrapWeatherProvider(provider: WeatherProvider): WeatherProvider {
    return {
      listWeatherSeries: async (locations, hours) => {
        const { cloudCoverPct } = this.overrides;
        return cloudCoverPct === undefined
          ? provider.listWeatherSeries(locations, hours)
          : locations.map(() =>
              Array(hours.count).fill(
                createCloudOnlyHour('forecast', cloudCoverPct),
              ),
            );
      },
      listSpaceWeatherHours: async (hours) => {
        const { kpIndex } = this.overrides;
        return kpIndex === undefined
          ? provider.listSpaceWeatherHours(hours)
          : Array(hours.count).fill({ source: 'forecast', kpIndex });
      },
      getStatus: async () => {
        const status = await provider.getStatus();
        return { ...status, version: `${status.version}:${this.revision}` };
      },
    };
  }
}
