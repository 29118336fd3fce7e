import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { familySchema, phenomenonTypeSchema } from './families';
import { monthDaySchema, signalModelSchema } from './signalModels';

export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a lower-case slug');

export const raritySchema = z.enum(['annual', 'multiyear', 'decade']);
export type Rarity = z.infer<typeof raritySchema>;

const timeOfDaySchema = z.enum([
  'dawn',
  'morning',
  'day',
  'dusk',
  'evening',
  'night',
]);
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

export const monthSchema = z.int().min(1).max(12);
const monthsSchema = z.array(monthSchema).min(1);
const fractionSchema = z.number().min(0).max(1);

export const siteEntrySchema = z.strictObject({
  /** Unique within its phenomenon. */
  id: slugSchema,
  name: z.string().min(1).max(60),
  lat: latitudeSchema,
  lon: longitudeSchema,
  region: z.string().min(1),
  countryCode: z.string().regex(/^[A-Z]{2}$/, 'expected ISO 3166-1 alpha-2'),
  /** True when no gazetteer place of the site's country is within 100 km. */
  isRemote: z.boolean().optional(),
  minElevationDeg: z.number().min(0).max(90).optional(),
  seasonMonths: monthsSchema.optional(),
  peakMonths: monthsSchema.optional(),
  /** Overrides `peak.date` of the `seasonal` model. */
  peakDate: monthDaySchema.optional(),
  /** Lets the `sightingReports` model exceed 0.4 without reports. */
  isDependable: z.boolean().optional(),
  /** Required by the `tide` model. */
  tide: z
    .strictObject({
      stationId: z.string(),
      /** A high tide qualifies at or above it, a low tide at or below; above chart datum. */
      thresholdM: z.number(),
      /** The time of the event at the site minus the time of the tide at the station. */
      offsetMinutes: z.int(),
    })
    .optional(),
});

/** One entry of a file in `server/data/catalog/`. */
export const catalogEntrySchema = z.strictObject({
  /** Permanent: follows, trips and journal entries refer to it. */
  id: slugSchema,
  name: z.string().min(1).max(60),
  type: phenomenonTypeSchema,
  family: familySchema,
  description: z.string().min(80).max(600),
  viewingTip: z.string().min(20).max(300),
  safetyNote: z.string().min(20).max(300).optional(),
  /** Every month of the season, `peakMonths` included. */
  seasonMonths: monthsSchema,
  peakMonths: monthsSchema,
  timeOfDay: z.array(timeOfDaySchema).min(1),
  rarity: raritySchema.default('annual'),
  requiresDark: z.boolean().default(false),
  factorWeights: z
    .strictObject({
      /** How much cloud hides the sight: 1 for the sky, 0 for a whale. */
      cloud: fractionSchema.default(1),
      /** How much fog and heavy rain spoil it: 0 for a cave or for fog itself. */
      visibility: fractionSchema.default(1),
    })
    .prefault({}),
  /** The chance of a good sighting in peak season, lowered for an everyday sight. */
  baseSignal: fractionSchema,
  signalModel: signalModelSchema,
  skyObjectId: slugSchema.optional(),
  /** While this entry is active it hides these entries and inherits their followers. */
  replacesIds: z.array(slugSchema).optional(),
  /** Southern and northern limit of an entry without sites. */
  latitudeRange: z.tuple([latitudeSchema, latitudeSchema]).optional(),
  /** Empty for an entry that is evaluated at the observer's position. */
  sites: z.array(siteEntrySchema).default([]),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export type Site = z.infer<typeof siteEntrySchema> & { phenomenonId: string };
export type Phenomenon = Omit<CatalogEntry, 'sites'> & { sites: Site[] };

export function toPhenomenon(entry: CatalogEntry): Phenomenon {
  return {
    ...entry,
    sites: entry.sites.map((site) => ({ ...site, phenomenonId: entry.id })),
  };
}

export function requireSkyObjectId({ id, skyObjectId }: Phenomenon): string {
  if (!skyObjectId) {
    throw new Error(`The signal model of "${id}" requires skyObjectId`);
  }
  return skyObjectId;
}
