import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  catalogEntrySchema,
  type Phenomenon,
  siteEntrySchema,
  toPhenomenon,
} from '@earthshine/domain/catalog/phenomenon';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import { getCountryName } from '../places/countryNames';
import { getDataPath } from '../utils/dataPath';
import { formatIssues } from '../utils/formatIssues';
import { CatalogSearch } from './CatalogSearch';

export type DarkSkySite = z.infer<typeof siteEntrySchema>;

export interface CatalogFile {
  /** The file's name without its extension, such as "cherry-blossom". */
  topic: string;
  phenomena: Phenomenon[];
}

export interface Catalog {
  phenomena: Phenomenon[];
  phenomenaById: Map<string, Phenomenon>;
  /** Shared by every entry that needs a dark sky and has no sites of its own. */
  darkSkySites: DarkSkySite[];
  /** Builds the search index on the first call. */
  getSearch(): CatalogSearch;
}

function createCatalog(
  files: CatalogFile[],
  darkSkySites: DarkSkySite[],
): Catalog {
  const phenomena = files.flatMap((file) => file.phenomena);
  const phenomenaById = new Map(
    phenomena.map((phenomenon) => [phenomenon.id, phenomenon]),
  );
  const getSearch = memoizeFunction(1, () => new CatalogSearch(files));
  return { phenomena, phenomenaById, darkSkySites, getSearch };
}

function readList<Schema extends z.ZodType>(
  filePath: string,
  itemSchema: Schema,
): z.output<Schema>[] {
  const result = z
    .array(itemSchema)
    .safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(
      `Invalid catalog file ${filePath}: ${formatIssues(result.error)}`,
    );
  }
  return result.data;
}

/** Hermes lacks `Intl.DisplayNames`, so responses carry the name of each site's country. */
function addCountryNames(phenomenon: Phenomenon): Phenomenon {
  const sites = phenomenon.sites.map((site) => ({
    ...site,
    country: getCountryName(site.countryCode),
  }));
  return { ...phenomenon, sites };
}

export function loadCatalog(): Catalog {
  const directory = getDataPath('catalog');
  const files = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => ({
      topic: path.basename(fileName, '.json'),
      phenomena: readList(path.join(directory, fileName), catalogEntrySchema)
        .map(toPhenomenon)
        .map(addCountryNames),
    }));
  return createCatalog(
    files,
    readList(getDataPath('dark-sky-sites.json'), siteEntrySchema),
  );
}

export function requirePhenomenon(
  catalog: Catalog,
  phenomenonId: string,
): Phenomenon {
  const phenomenon = catalog.phenomenaById.get(phenomenonId);
  if (!phenomenon) {
    throw new ApiError(404, 'not_found', 'phenomenonId: no such phenomenon');
  }
  return phenomenon;
}
