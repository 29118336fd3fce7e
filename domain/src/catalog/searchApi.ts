import { z } from 'zod';
import {
  coordinatesQuerySchema,
  queryNumberSchema,
} from '../api/queryParameters';
import {
  type Coordinates,
  coordinatesSchema,
  latitudeSchema,
  longitudeSchema,
} from '../geo/coordinates';
import { DEFAULT_RADIUS_KM, radiusKmSchema } from '../geo/radius';
import { MAX_SEARCH_LENGTH } from '../places/placesApi';
import { isoTimeSchema } from '../time/isoTime';
import { phenomenonDetailSchema, phenomenonSummarySchema } from './catalogApi';
import { phenomenonTypeSchema } from './families';
import { monthSchema, raritySchema } from './phenomenon';

/** Reads a comma-separated or repeated query parameter as a list. */
const queryListSchema = z
  .union([z.string(), z.array(z.string())])
  .transform((value) =>
    String(value)
      .split(',')
      .map((item) => item.trim().toLowerCase()),
  );

/** Returns a check that both parameters are present, or neither. */
function createPairCheck(
  names: [string, string],
): (query: Record<string, unknown>, context: z.RefinementCtx) => void {
  return (query, context) => {
    const missingNames = names.filter((name) => query[name] === undefined);
    if (missingNames.length === 1) {
      context.addIssue({
        code: 'custom',
        path: missingNames,
        message: `expected both ${names.join(' and ')}`,
      });
    }
  };
}

export const optionalPositionQuerySchema = coordinatesQuerySchema
  .partial()
  .superRefine(createPairCheck(['lat', 'lon']));

export function getQueryPosition({
  lat,
  lon,
}: Partial<Coordinates>): Coordinates | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

export const catalogQuerySchema = optionalPositionQuerySchema
  .safeExtend({
    q: z.string().trim().max(MAX_SEARCH_LENGTH).default(''),
    type: queryListSchema.pipe(z.array(phenomenonTypeSchema)).optional(),
    rarity: queryListSchema.pipe(z.array(raritySchema)).optional(),
    fromMonth: queryNumberSchema.pipe(monthSchema).optional(),
    toMonth: queryNumberSchema.pipe(monthSchema).optional(),
    radiusKm: queryNumberSchema.pipe(radiusKmSchema).default(DEFAULT_RADIUS_KM),
    countryCode: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'expected ISO 3166-1 alpha-2')
      .optional(),
    region: z.string().trim().min(1).max(MAX_SEARCH_LENGTH).optional(),
    /** The user's position, which ranks text matches and filters none. */
    originLat: coordinatesQuerySchema.shape.lat.optional(),
    originLon: coordinatesQuerySchema.shape.lon.optional(),
    /** The offset of the page in the results. */
    cursor: queryNumberSchema.pipe(z.int().min(0)).default(0),
  })
  .superRefine(createPairCheck(['fromMonth', 'toMonth']))
  .superRefine(createPairCheck(['originLat', 'originLon']));
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;

/** An entry reduced to the sites that match a search, and to the months of those sites. */
export const catalogItemSchema = phenomenonDetailSchema.extend({
  /** True when its months differ from year to year, as those of an eclipse do. */
  hasVaryingMonths: z.boolean(),
  /** To the first site; null without a position or a site. */
  distanceKm: z.number().nullable(),
  /** For an entry without sites, a point of the searched place from which it can be seen. */
  viewpoint: coordinatesSchema.optional(),
  /** The time of the entry's eclipse at `viewpoint` in the searched months. */
  eclipseAt: isoTimeSchema.optional(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const catalogPageSchema = z.object({
  items: z.array(catalogItemSchema),
  totalCount: z.int(),
  nextCursor: z.string().optional(),
});
export type CatalogPage = z.infer<typeof catalogPageSchema>;

export const siteMapSchema = z.object({
  items: z.array(
    phenomenonSummarySchema.extend({
      /** Each is `[id, name, lat, lon]`. */
      sites: z.array(
        z.tuple([z.string(), z.string(), latitudeSchema, longitudeSchema]),
      ),
    }),
  ),
});
export type SiteMap = z.infer<typeof siteMapSchema>;

/** A country, or a region of one, that has catalog sites. */
const territorySchema = z.object({
  countryCode: z.string(),
  country: z.string(),
  /** Null for the whole country. */
  region: z.string().nullable(),
});
export type Territory = z.infer<typeof territorySchema>;

export const territoryListSchema = z.object({
  items: z.array(territorySchema),
});
