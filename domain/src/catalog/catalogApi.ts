import { z } from 'zod';
import { familySchema } from './families';
import { catalogEntrySchema, siteEntrySchema, slugSchema } from './phenomenon';

/** A family that the catalog gained after the app's release parses as `unknown`. */
const responseFamilySchema = z
  .enum([...familySchema.options, 'unknown'])
  .catch('unknown');
export type ResponseFamily = z.infer<typeof responseFamilySchema>;

// Unlike the catalog file schemas, these drop unknown fields. The server
// serializes with them, and an installed app accepts fields added later.
const phenomenonFieldsSchema = z.object({
  ...catalogEntrySchema.shape,
  family: responseFamilySchema,
});

export const siteSummarySchema = z.object({
  ...siteEntrySchema.pick({
    id: true,
    lat: true,
    lon: true,
    minElevationDeg: true,
    seasonMonths: true,
    peakMonths: true,
  }).shape,
  phenomenonId: slugSchema,
  name: z.string(),
  /** Empty, like `countryCode`, for the observer's own position. */
  region: z.string(),
  countryCode: z.string(),
});
export type SiteSummary = z.infer<typeof siteSummarySchema>;

/** The fields that a card or a list row needs. */
export const phenomenonSummarySchema = phenomenonFieldsSchema.pick({
  id: true,
  name: true,
  type: true,
  family: true,
  rarity: true,
});
export type PhenomenonSummary = z.infer<typeof phenomenonSummarySchema>;

const siteDetailSchema = siteSummarySchema.extend({
  /** The English name of `countryCode`. */
  country: z.string().optional(),
});
export type SiteDetail = z.infer<typeof siteDetailSchema>;

export const phenomenonDetailSchema = phenomenonFieldsSchema
  .omit({ baseSignal: true, replacesIds: true })
  .extend({
    factorWeights: z.record(z.string(), z.number()),
    signalModel: z.object({ kind: z.string() }),
    sites: z.array(siteDetailSchema),
  });
export type PhenomenonDetail = z.infer<typeof phenomenonDetailSchema>;
