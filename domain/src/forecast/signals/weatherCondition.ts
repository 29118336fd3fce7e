import type { SignalModelOf } from '../../catalog/signalModels';
import { clampValue } from '../../utils/clampValue';
import {
  createGroundSignal,
  type SignalContext,
  type SignalFunction,
} from './signalTypes';

/** The fraction of `baseSignal` that applies when a required value is not forecast. */
const UNKNOWN_WEATHER_FACTOR = 0.4;

interface Requirement {
  field: 'humidityPct' | 'gustKmh' | 'temperatureC' | 'precipitationMmPerHour';
  min?: number;
  max?: number;
  /** The signal falls linearly to 0 at this distance outside the range. */
  tolerance: number;
}

function listRequirements(
  model: SignalModelOf<'weatherCondition'>,
): Requirement[] {
  const requirements: Requirement[] = [
    {
      field: 'humidityPct',
      min: model.minHumidityPct,
      max: model.maxHumidityPct,
      tolerance: 10,
    },
    {
      field: 'gustKmh',
      min: model.minGustKmh,
      max: model.maxGustKmh,
      tolerance: 15,
    },
    {
      field: 'temperatureC',
      min: model.minTemperatureC,
      max: model.maxTemperatureC,
      tolerance: 3,
    },
    {
      field: 'precipitationMmPerHour',
      min: model.minPrecipitationMmPerHour,
      tolerance: model.minPrecipitationMmPerHour ?? 1,
    },
  ];
  return requirements.filter(
    ({ min, max }) => min !== undefined || max !== undefined,
  );
}

function getMatchFactor(
  { min = -Infinity, max = Infinity, tolerance }: Requirement,
  value: number,
): number {
  return clampValue(1 - Math.max(min - value, value - max) / tolerance, 0, 1);
}

export function createWeatherConditionSignal(
  model: SignalModelOf<'weatherCondition'>,
  { phenomenon }: SignalContext,
): SignalFunction {
  const requirements = listRequirements(model);

  return ({ weather }) => {
    let factor = 1;
    let isUnknown = weather.source === 'estimate';
    for (const requirement of requirements) {
      const value = weather[requirement.field];
      if (value === null) {
        isUnknown = true;
      } else {
        factor *= getMatchFactor(requirement, value);
      }
    }
    const knownMatch = factor === 1 ? 'met' : 'marginal';
    return createGroundSignal(
      phenomenon.baseSignal * factor * (isUnknown ? UNKNOWN_WEATHER_FACTOR : 1),
      {
        kind: 'weatherCondition',
        match: isUnknown ? 'unknown' : knownMatch,
      },
    );
  };
}
