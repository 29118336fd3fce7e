import { z } from 'zod';
import {
  coordinatesQuerySchema,
  queryNumberSchema,
} from '../api/queryParameters';
import { skyClassSchema } from '../astronomy/skyBrightness';
import {
  phenomenonDetailSchema,
  phenomenonSummarySchema,
  siteSummarySchema,
} from '../catalog/catalogApi';
import { DEFAULT_RADIUS_KM, radiusKmSchema } from '../geo/radius';
import { placeSchema } from '../places/placesApi';
import { isoTimeSchema } from '../time/isoTime';
import { inputSourceSchema } from '../weather/weatherTypes';
import { caveatSchema } from './caveats';
import { factorNameSchema, verdictSchema } from './score';
import { signalEvidenceSchema } from './signalEvidence';

export const FORECAST_HOUR_COUNT = 72;
/** The site id of the position that a forecast was requested for. */
export const OBSERVER_SITE_ID = 'observer';

export const forecastQuerySchema = coordinatesQuerySchema.extend({
  radiusKm: queryNumberSchema.pipe(radiusKmSchema).default(DEFAULT_RADIUS_KM),
});
export type ForecastQuery = z.infer<typeof forecastQuerySchema>;

const scoreSchema = z.int().min(0).max(100);

const forecastWindowSchema = z.object({
  /** `phenomenonId:siteId:observingDate`, plus `:index` for a tide. */
  id: z.string(),
  phenomenonId: z.string(),
  siteId: z.string(),
  start: isoTimeSchema,
  end: isoTimeSchema,
  /** The instant that `score` and every field below it describe. */
  peakAt: isoTimeSchema,
  computedAt: isoTimeSchema,
  /** The instant from which the window's inputs are too old to rely on. */
  staleAt: isoTimeSchema,
  /** True when only the day can be predicted. */
  isHourUnknown: z.boolean(),
  score: scoreSchema,
  verdict: verdictSchema,
  /** `moon` is listed only when the moon penalty applies. */
  factors: z.array(z.object({ name: factorNameSchema, value: z.number() })),
  caveats: z.array(caveatSchema),
  evidence: signalEvidenceSchema,
  /** The direction to look in; null for a sight on the ground. */
  target: z
    .object({ azimuthDeg: z.number(), altitudeDeg: z.number().nullable() })
    .nullable(),
  conditions: z.object({
    weatherSource: inputSourceSchema,
    cloudCoverPct: z.number(),
    /** False when cloud cannot hide the sight. */
    isCloudRelevant: z.boolean(),
    /** The weather, other than cloud, that reduces the signal. */
    obstruction: z.enum(['fog', 'rain']).nullable(),
    sunAltitudeDeg: z.number(),
    moonIlluminationPct: z.number(),
    isMoonUp: z.boolean(),
    /** The next moonset; null unless the window is `moonlit` and the moon sets within 24 h. */
    moonsetAt: isoTimeSchema.nullable(),
  }),
});
export type ForecastWindow = z.infer<typeof forecastWindowSchema>;

export const forecastItemSchema = z.object({
  phenomenon: phenomenonSummarySchema,
  site: siteSummarySchema,
  distanceKm: z.number(),
  bearingDeg: z.number(),
  window: forecastWindowSchema,
  /** The score at the requested position, when a dark-sky site beats it. */
  observer: z
    .object({ score: scoreSchema, skyClass: skyClassSchema })
    .nullable(),
  betterWindow: forecastWindowSchema
    .pick({ start: true, score: true, caveats: true })
    .nullable(),
});
export type ForecastItem = z.infer<typeof forecastItemSchema>;

const forecastHeaderSchema = z.object({
  computedAt: isoTimeSchema,
  place: placeSchema,
  /** The run time of the imported weather model; null when there is none. */
  weatherIssuedAt: isoTimeSchema.nullable(),
});

export const todayForecastSchema = forecastHeaderSchema.extend({
  items: z.array(forecastItemSchema),
  /** Null when an item within the radius reaches 40. */
  nearestItemAboveThreshold: forecastItemSchema.nullable(),
});
export type TodayForecast = z.infer<typeof todayForecastSchema>;

export const phenomenonForecastSchema = forecastHeaderSchema.extend({
  phenomenon: phenomenonDetailSchema,
  /** The best site within the radius, otherwise the nearest one. */
  site: siteSummarySchema,
  distanceKm: z.number(),
  bearingDeg: z.number(),
  /** The Today card, or a later window; null when there is none within 72 h. */
  item: forecastItemSchema.nullable(),
  /** Every window at `site`. */
  windows: z.array(forecastWindowSchema),
  hourlyScores: z.array(z.object({ time: isoTimeSchema, score: scoreSchema })),
});
export type PhenomenonForecast = z.infer<typeof phenomenonForecastSchema>;

/** Returns true when the weather affects the window's score through cloud or its signal model. */
export function isWeatherDependent({
  conditions,
  evidence,
}: ForecastWindow): boolean {
  return conditions.isCloudRelevant || evidence.kind === 'weatherCondition';
}
