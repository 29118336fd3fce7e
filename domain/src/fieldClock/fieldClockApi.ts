import { z } from 'zod';
import { coordinatesQuerySchema } from '../api/queryParameters';
import { phenomenonSummarySchema } from '../catalog/catalogApi';
import { forecastItemSchema } from '../forecast/forecastApi';
import { coordinatesSchema } from '../geo/coordinates';
import { DAY_MS } from '../time/durations';
import { isoTimeSchema } from '../time/isoTime';

export const MAX_STATION_DISTANCE_KM = 50;
const MAX_RANGE_DAY_COUNT = 31;

const queryTimeSchema = isoTimeSchema.transform(Date.parse);

/** The query of `/tides` and `/meteor-peaks`. It parses `start` and `end` to epoch ms. */
export const rangeQuerySchema = coordinatesQuerySchema
  .extend({ start: queryTimeSchema, end: queryTimeSchema })
  .refine(
    ({ start, end }) =>
      end > start && end - start <= MAX_RANGE_DAY_COUNT * DAY_MS,
    {
      when: ({ issues }) => issues.length === 0,
      path: ['end'],
      message: `expected a time after start, by at most ${MAX_RANGE_DAY_COUNT} days`,
    },
  );

const tideStationSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number(),
  bearingDeg: z.number(),
  /** The credit that the station's license requires. */
  attribution: z.string(),
});
export type TideStation = z.infer<typeof tideStationSchema>;

const tideEventSchema = z.object({
  /** The station's id. */
  siteId: z.string(),
  time: isoTimeSchema,
  kind: z.enum(['high', 'low']),
  /** Above the station's chart datum. */
  heightM: z.number(),
});
export type TideEvent = z.infer<typeof tideEventSchema>;

export const tideTableSchema = z.object({
  /** Null, with no items, when there is none within `MAX_STATION_DISTANCE_KM`. */
  station: tideStationSchema.nullable(),
  items: z.array(tideEventSchema),
});
export type TideTable = z.infer<typeof tideTableSchema>;

const meteorPeakSchema = z.object({
  phenomenon: phenomenonSummarySchema,
  peakAt: isoTimeSchema,
});
export type MeteorPeak = z.infer<typeof meteorPeakSchema>;

export const meteorPeakListSchema = z.object({
  items: z.array(meteorPeakSchema),
});

export const topWindowListSchema = z.object({
  computedAt: isoTimeSchema,
  /** `date` is that of the item's clock day. A window that spans noon can be listed for two. */
  items: z.array(forecastItemSchema.extend({ date: z.iso.date() })),
});
export type TopWindowList = z.infer<typeof topWindowListSchema>;
