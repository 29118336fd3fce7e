import { phenomenonTypeSchema } from '@earthshine/domain/catalog/families';
import { MONTHS } from '@earthshine/domain/time/months';
import { type Catalog, loadCatalog } from '../../server/src/catalog/catalog';
import { listCityCoverage } from './coverageGaps';
import { checkDuplicates, checkUniqueValues } from './duplicateChecks';
import { checkEntry, checkSitePosition } from './entryChecks';
import { checkWindows } from './windowCheck';

function listFaults({
  phenomena,
  phenomenaById,
  darkSkySites,
}: Catalog): string[] {
  return [
    ...phenomena.flatMap(checkEntry),
    ...phenomena
      .flatMap(({ replacesIds }) => replacesIds ?? [])
      .filter((id) => !phenomenaById.has(id))
      .map((id) => `replacesIds names the unknown entry "${id}"`),
    ...checkDuplicates(phenomena),
    ...checkWindows(phenomena),
    ...checkUniqueValues(
      'dark-sky site id',
      darkSkySites.map(({ id }) => id),
    ),
    ...darkSkySites.flatMap((site) =>
      checkSitePosition(site).map(
        (message) => `dark-sky site ${site.id}: ${message}`,
      ),
    ),
  ];
}

function printCoverage({ phenomena }: Catalog): void {
  const coverage = listCityCoverage(phenomena);
  const gaps = coverage.filter(({ gapMonths }) => gapMonths.length > 0);
  for (const { city, gapMonths } of gaps) {
    console.log(
      `Coverage gap: ${city.name}, ${city.countryCode}: months ${gapMonths.join(' ')}`,
    );
  }
  const gapCount = gaps.flatMap(({ gapMonths }) => gapMonths).length;
  console.log(
    `${gapCount} of ${coverage.length * MONTHS.length} city-months are coverage gaps.`,
  );
}

function printCounts({ phenomena, darkSkySites }: Catalog): void {
  const sites = phenomena.flatMap((phenomenon) => phenomenon.sites);
  const countryCount = new Set(sites.map(({ countryCode }) => countryCode))
    .size;
  const typeCounts = phenomenonTypeSchema.options.map(
    (type) =>
      `${type} ${phenomena.filter((phenomenon) => phenomenon.type === type).length}`,
  );
  console.log(
    `${phenomena.length} entries (${typeCounts.join(', ')}), ${sites.length} sites in ${countryCount} countries and territories, ${darkSkySites.length} dark-sky sites.`,
  );
}

const catalog = loadCatalog();
const faults = listFaults(catalog);
printCoverage(catalog);
printCounts(catalog);
faults.forEach((fault) => console.error(`Fault: ${fault}`));
console.log(`${faults.length} faults.`);
process.exitCode = faults.length > 0 ? 1 : 0;
