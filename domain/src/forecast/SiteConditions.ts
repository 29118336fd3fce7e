import {
  createObserverFrame,
  getAltitudeDeg,
  type ObserverFrame,
} from '../astronomy/observerFrame';
import type { SkySnapshot } from '../astronomy/SkySnapshot';
import { getDotProduct } from '../astronomy/vector';
import type { Coordinates } from '../geo/coordinates';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { clampValue } from '../utils/clampValue';
import type { SpaceWeatherHour, WeatherHour } from '../weather/weatherTypes';
import type { MoonState } from './factors';
import { getLocalMonth } from './observingDay';
import { type ForecastPeriod, getSkySnapshot, SAMPLE_STEP_MS } from './period';
import { RISE_ALTITUDE_DEG, type SunState } from './timeOfDay';

/** The conditions at one site and instant. */
export interface Sample {
  time: number;
  /** The local month, from 1 to 12. */
  month: number;
  sky: SkySnapshot;
  sun: SunState;
  weather: WeatherHour;
  spaceWeather: SpaceWeatherHour;
}

export type MoonModel = (sky: SkySnapshot, frame: ObserverFrame) => MoonState;

export const computeMoonState: MoonModel = (sky, frame) => ({
  illuminationPct: sky.moonIlluminationPct,
  altitudeDeg: getAltitudeDeg(frame, sky.moon),
});

export interface SiteInputs {
  period: ForecastPeriod;
  coordinates: Coordinates;
  /** One value for each of `period.hours`, like `spaceWeatherHours`. */
  weatherHours: WeatherHour[];
  spaceWeatherHours: SpaceWeatherHour[];
  moonModel: MoonModel;
}

/** The sky and weather at one site over a period, shared by its phenomena. */
export class SiteConditions {
  readonly frame: ObserverFrame;
  readonly period: ForecastPeriod;

  /** The month of every sample; null when the period is near the turn of a month. */
  private readonly constantMonth: number | null;

  constructor(private readonly inputs: SiteInputs) {
    this.frame = createObserverFrame(inputs.coordinates);
    this.period = inputs.period;
    const firstMonth = getLocalMonth(
      this.period.start - DAY_MS,
      inputs.coordinates.lon,
    );
    const lastMonth = getLocalMonth(
      this.period.end + DAY_MS,
      inputs.coordinates.lon,
    );
    this.constantMonth = firstMonth === lastMonth ? firstMonth : null;
  }

  /** Returns one sample per step of the period. They are not kept, since a forecast has hundreds of sites. */
  listSamples(): Sample[] {
    return this.period.snapshots.map((sky, index) =>
      this.createSample(this.period.start + index * SAMPLE_STEP_MS, sky),
    );
  }

  getSample(time: number): Sample {
    return this.createSample(time, getSkySnapshot(time));
  }

  getMoonState(sample: Sample): MoonState {
    return this.inputs.moonModel(sample.sky, this.frame);
  }

  /** Returns the first moonset of the period within 24 h after `time`, or null. */
  findMoonset(time: number): number | null {
    const samples = this.listSamples().filter(
      (sample) =>
        sample.time > time - SAMPLE_STEP_MS && sample.time <= time + DAY_MS,
    );
    const heightsDeg = samples.map(
      (sample) => this.getMoonState(sample).altitudeDeg - RISE_ALTITUDE_DEG,
    );
    const index = heightsDeg.findIndex((heightDeg) => heightDeg <= 0);
    if (index < 1) {
      return null;
    }
    const overshoot =
      heightsDeg[index] / (heightsDeg[index] - heightsDeg[index - 1]);
    return samples[index].time - overshoot * SAMPLE_STEP_MS;
  }

  private createSample(time: number, sky: SkySnapshot): Sample {
    const { coordinates, period, weatherHours, spaceWeatherHours } =
      this.inputs;
    const hour = clampValue(
      (time - period.hours.start) / HOUR_MS,
      0,
      period.hours.count - 1,
    );
    return {
      time,
      month: this.constantMonth ?? getLocalMonth(time, coordinates.lon),
      sky,
      sun: {
        altitudeDeg: getAltitudeDeg(this.frame, sky.sun),
        noonAltitudeDeg: 90 - Math.abs(coordinates.lat - sky.sunDeclinationDeg),
        isRising: getDotProduct(this.frame.east, sky.sun) > 0,
      },
      // Weather values are instantaneous, whereas a Kp value covers the hour that follows.
      weather: weatherHours[Math.round(hour)],
      spaceWeather: spaceWeatherHours[Math.floor(hour)],
    };
  }
}
