import type { MoonModel } from '@earthshine/domain/forecast/SiteConditions';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { UserTombstones } from './account/userTombstones';
import type { Catalog } from './catalog/catalog';
import type { Clock } from './clock';
import type { Mailer } from './mail/mailer';
import type { PhotoStorage } from './photos/photoStorage';
import type { Settings } from './settings';
import type { WeatherProvider } from './weather/weatherProvider';

export interface ForecastDependencies {
  pool: Pool;
  clock: Clock;
  catalog: Catalog;
  weatherProvider: WeatherProvider;
  moonModel: MoonModel;
}

/** Everything that an entry point hands to `createApp`. */
export interface AppDependencies extends ForecastDependencies {
  logger: Logger;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  userTombstones: UserTombstones;
  settings: Settings;
}
