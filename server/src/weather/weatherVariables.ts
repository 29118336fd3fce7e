import { clampValue } from '@earthshine/domain/utils/clampValue';

/** Each value is stored as a one-byte code. This one marks a missing value. */
export const MISSING_CODE = 255;

interface VariableDefinition {
  /** The variable and level as an `.idx` inventory names them. */
  inventoryName: string;
  /** GRIB2 code table 4.2, as `discipline/category/number`. */
  parameter: string;
  /** GRIB2 code table 4.5. */
  levelTypes: number[];
  heightM?: number;
  /** In GRIB2 units. GRIB2 has no checksum, so a value outside is the sign of corrupt data. */
  plausibleRange: [number, number];
  /** Converts from GRIB2 units. */
  toCode(gribValue: number): number;
  /** Converts to the unit in the variable's name. */
  fromCode(code: number): number;
}

export type WeatherVariable =
  | 'cloudCoverPct'
  | 'visibilityM'
  | 'precipitationMmPerHour'
  | 'temperatureC'
  | 'humidityPct'
  | 'gustKmh';

const PERCENT_ENCODING = {
  plausibleRange: [-10, 110],
  toCode: (percent) => Math.min(percent, 100),
  fromCode: (code) => code,
} satisfies Partial<VariableDefinition>;

export const VARIABLE_DEFINITIONS: Record<WeatherVariable, VariableDefinition> =
  {
    cloudCoverPct: {
      inventoryName: 'TCDC:entire atmosphere',
      parameter: '0/6/1',
      levelTypes: [10, 200],
      ...PERCENT_ENCODING,
    },
    visibilityM: {
      inventoryName: 'VIS:surface',
      parameter: '0/19/0',
      levelTypes: [1],
      plausibleRange: [-1000, 500_000],
      toCode: (meters) => meters / 100,
      fromCode: (code) => code * 100,
    },
    precipitationMmPerHour: {
      inventoryName: 'PRATE:surface',
      parameter: '0/1/7',
      levelTypes: [1],
      plausibleRange: [-0.01, 1],
      // The square root resolves drizzle and still reaches 100 mm/h.
      toCode: (mmPerSecond) => 25 * Math.sqrt(Math.max(0, mmPerSecond) * 3600),
      fromCode: (code) => (code / 25) ** 2,
    },
    temperatureC: {
      inventoryName: 'TMP:2 m above ground',
      parameter: '0/0/0',
      levelTypes: [103],
      heightM: 2,
      plausibleRange: [150, 350],
      toCode: (kelvin) => 2 * (kelvin - 273.15 + 70),
      fromCode: (code) => code / 2 - 70,
    },
    humidityPct: {
      inventoryName: 'RH:2 m above ground',
      parameter: '0/1/1',
      levelTypes: [103],
      heightM: 2,
      ...PERCENT_ENCODING,
    },
    gustKmh: {
      inventoryName: 'GUST:surface',
      parameter: '0/2/22',
      levelTypes: [1],
      plausibleRange: [-10, 200],
      toCode: (metersPerSecond) => metersPerSecond * 3.6,
      fromCode: (code) => code,
    },
  };

export const WEATHER_VARIABLES = Object.keys(
  VARIABLE_DEFINITIONS,
) as WeatherVariable[];

/** Converts values in GRIB2 units to codes. Throws on an implausible value. */
export function encodeValues(
  variable: WeatherVariable,
  gribValues: Float32Array,
  noDataValue?: number,
): Uint8Array {
  const { plausibleRange, toCode, inventoryName } =
    VARIABLE_DEFINITIONS[variable];
  const [min, max] = plausibleRange;
  const codes = new Uint8Array(gribValues.length);
  for (let index = 0; index < codes.length; index += 1) {
    const value = gribValues[index];
    if (value === noDataValue) {
      codes[index] = MISSING_CODE;
    } else if (value >= min && value <= max) {
      codes[index] = Math.round(clampValue(toCode(value), 0, MISSING_CODE - 1));
    } else {
      throw new Error(
        `corrupt data: ${inventoryName} value ${value} is outside ${min} to ${max}`,
      );
    }
  }
  return codes;
}
