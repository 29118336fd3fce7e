import { z } from 'zod';
import { isoTimeSchema } from '../time/isoTime';
import { timeZoneRulesSchema } from '../time/timeZone';
import { phenomenonSummarySchema } from './catalogApi';
import { monthSchema, slugSchema } from './phenomenon';
import { catalogItemSchema, optionalPositionQuerySchema } from './searchApi';

/** The longest time that is searched for the next dates of an entry. */
export const OUTLOOK_YEAR_COUNT = 20;

const nextDateSchema = z.object({
  kind: z.enum([
    'eclipse',
    'showerPeak',
    'opposition',
    'greatestElongation',
    'conjunction',
    'tide',
    'lunarCycle',
    'cycleYear',
    'newMoon',
    'fullMoon',
    'sunAlignment',
    'moonAlignment',
  ]),
  start: isoTimeSchema,
  end: isoTimeSchema,
  /** The best instant under a clear sky; for tides, that of the most extreme one; for alignments, that of the middle day. */
  bestAt: isoTimeSchema,
  /** The zone of the site, with the UTC offsets around `start`. */
  timeZoneRules: timeZoneRulesSchema,
  tideHeightM: z.number().nullable(),
  obscurationPct: z.number().nullable(),
});
export type NextDate = z.infer<typeof nextDateSchema>;

/** A total or annular solar eclipse anywhere on Earth. */
const globalEclipseSchema = z.object({
  greatestAt: isoTimeSchema,
  /** The countries with a town in the central path, in the order that the shadow reaches them. */
  countries: z.array(z.string()),
  /** The name or coordinates of the point of greatest eclipse. */
  greatestPointName: z.string(),
});
export type GlobalEclipse = z.infer<typeof globalEclipseSchema>;

export const outlookQuerySchema = optionalPositionQuerySchema.safeExtend({
  siteId: slugSchema.optional(),
});
export type OutlookQuery = z.infer<typeof outlookQuerySchema>;

/** What can be said of an entry at one site beyond the 72 h forecast. */
export const outlookSchema = z.object({
  /** Null when an entry without sites cannot be seen from the position. */
  season: z
    .object({
      seasonMonths: z.array(monthSchema),
      peakMonths: z.array(monthSchema),
    })
    .nullable(),
  hasVaryingMonths: catalogItemSchema.shape.hasVaryingMonths,
  /** January to December; null without a site or position. */
  typicalCloudCoverPct: z.array(z.number()).nullable(),
  /** Null when the dates of the entry cannot be computed. */
  nextDates: z.array(nextDateSchema).nullable(),
  globalEclipses: z.array(globalEclipseSchema),
});
export type Outlook = z.infer<typeof outlookSchema>;

export const highlightsSchema = z.object({
  month: monthSchema,
  /** The entries that peak in `month`, nearest first. */
  peakItems: z.array(catalogItemSchema),
  /** Ascending by time. */
  rareEvents: z.array(
    z.union([
      z.object({
        phenomenon: phenomenonSummarySchema,
        date: nextDateSchema,
        /** Null for the requested position. */
        regionName: z.string().nullable(),
      }),
      z.object({
        phenomenon: phenomenonSummarySchema,
        eclipse: globalEclipseSchema,
      }),
    ]),
  ),
});
export type Highlights = z.infer<typeof highlightsSchema>;
export type RareEvent = Highlights['rareEvents'][number];
