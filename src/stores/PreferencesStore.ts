import {
  type TimeFormat,
  timeFormatSchema,
  type Units,
  unitsSchema,
} from '@earthshine/domain/format/formatOptions';
import {
  DEFAULT_RADIUS_KM,
  radiusKmSchema,
  roundRadiusKm,
} from '@earthshine/domain/geo/radius';
import { makeAutoObservable, runInAction } from 'mobx';
import { z } from 'zod';
import type { CoreServices, LocaleService } from '../services/coreServices';
import { PersistedValue } from './PersistedValue';

const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
  radiusKm: radiusKmSchema.default(DEFAULT_RADIUS_KM),
  /** The theme while red light is off. */
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  isRedLight: z.boolean().default(false),
  isSkyCameraOn: z.boolean().default(true),
  /** Null follows the phone's locale, as does a null `timeFormat`. */
  units: unitsSchema.nullable().default(null),
  timeFormat: timeFormatSchema.nullable().default(null),
});
type Preferences = z.infer<typeof preferencesSchema>;
export type ThemeChoice = Preferences['appearance'] | 'redLight';

export class PreferencesStore {
  values: Preferences = preferencesSchema.parse({});

  private readonly locale: LocaleService;
  private readonly persisted: PersistedValue<Preferences>;

  constructor({ storage, locale }: Pick<CoreServices, 'storage' | 'locale'>) {
    this.locale = locale;
    this.persisted = new PersistedValue(storage, {
      key: 'preferences',
      version: 1,
      schema: preferencesSchema,
    });
    makeAutoObservable<this, 'locale'>(this, { locale: false });
  }

  get units(): Units {
    return (
      this.values.units ??
      (this.locale.usesMetricSystem() ? 'metric' : 'imperial')
    );
  }

  /** The search radius, as a round number in `units`. */
  get radiusKm(): number {
    return roundRadiusKm(this.values.radiusKm, this.units);
  }

  get timeFormat(): TimeFormat {
    return (
      this.values.timeFormat ?? (this.locale.uses24HourClock() ? '24h' : '12h')
    );
  }

  get themeChoice(): ThemeChoice {
    return this.values.isRedLight ? 'redLight' : this.values.appearance;
  }

  async load(): Promise<void> {
    const values = await this.persisted.load();
    runInAction(() => {
      this.values = values ?? this.values;
    });
  }

  selectTheme(choice: ThemeChoice): Promise<void> {
    return this.updateValues(
      choice === 'redLight'
        ? { isRedLight: true }
        : { isRedLight: false, appearance: choice },
    );
  }

  updateValues(changes: Partial<Preferences>): Promise<void> {
    Object.assign(this.values, changes);
    return this.persisted.save(this.values);
  }
}
