import { loadCatalog } from '../../../server/src/catalog/catalog';
import { createServerFixture } from './serverFixture';

export const JULY = { fromMonth: 7, toMonth: 7 };

export function createSearchFixture() {
  const catalog = loadCatalog();
  const fixture = createServerFixture({ catalog });

  async function fetchBody(path, query) {
    return (await fixture.api.get(path).query(query).expect(200)).body;
  }

  async function searchItems(query) {
    return (await fetchBody('/phenomena', query)).items;
  }

  async function findItem(query, phenomenonId) {
    return (await searchItems(query)).find(({ id }) => id === phenomenonId);
  }

  return { catalog, fixture, fetchBody, searchItems, findItem };
}
