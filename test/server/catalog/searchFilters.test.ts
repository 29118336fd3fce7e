import assert from 'node:assert/strict';
import { it } from 'node:test';
import { TROMSO } from '../../support/positions';
import { createSearchFixture, JULY } from '../../support/server/searchFixture';

const { catalog, fixture, fetchBody, searchItems, findItem } =
  createSearchFixture();

it('ranks the Mara crossings among the first three for Kenya in July', async () => {
  const items = await searchItems({ countryCode: 'KE', ...JULY });

  assert.ok(items.slice(0, 3).some(({ id }) => id === 'mara-river-crossings'));
});

it("uses the season of the country's own site", async () => {
  const query = { q: 'jacaranda', fromMonth: 5, toMonth: 5 };

  const item = await findItem(
    { ...query, countryCode: 'pt' },
    'jacaranda-bloom',
  );

  assert.deepEqual(item.seasonMonths, [5, 6]);
  assert.deepEqual(await searchItems({ ...query, countryCode: 'KE' }), []);
});

it('uses the season of the site near a place', async () => {
  const query = { q: 'jacaranda', lat: -1.29, lon: 36.82 };

  assert.ok(
    await findItem({ ...query, fromMonth: 10, toMonth: 10 }, 'jacaranda-bloom'),
  );
  assert.deepEqual(
    await searchItems({ ...query, fromMonth: 5, toMonth: 5 }),
    [],
  );
});

it('reads November to February as a range across New Year', async () => {
  const query = { q: 'meteor', fromMonth: 11, toMonth: 2 };

  assert.ok(await findItem(query, 'leonids'));
  assert.ok(await findItem(query, 'alpha-centaurids'));
  assert.equal(await findItem(query, 'perseids'), undefined);
});

it('omits the northern lights under the midnight sun', async () => {
  assert.deepEqual(await searchItems({ q: 'aurora', ...TROMSO, ...JULY }), []);
});

for (const query of [
  { q: 'Spain in August' },
  { countryCode: 'ES', fromMonth: 8, toMonth: 8 },
  { lat: 25.69, lon: 32.64, fromMonth: 8, toMonth: 8 },
]) {
  it(`ranks the total eclipse of 2027-08-02 first for ${JSON.stringify(query)}`, async () => {
    const [{ id, eclipseAt }] = await searchItems(query);

    assert.equal(id, 'total-solar-eclipse');
    assert.match(eclipseAt, /^2027-08-02/);
  });
}

it('gives an eclipse a viewpoint whose outlook has the same date', async () => {
  const [{ id, viewpoint }] = await searchItems({ q: 'Spain in August' });

  const { nextDates } = await fetchBody(`/phenomena/${id}/outlook`, viewpoint);

  assert.match(nextDates[0].bestAt, /^2027-08-02/);
});

it('lists a solar eclipse as partial outside its path', async () => {
  const items = await searchItems({ q: 'France in August' });

  assert.deepEqual(
    items.filter(({ family }) => family === 'eclipse').map(({ id }) => id),
    ['partial-solar-eclipse'],
  );
});

it('omits eclipses from a month that has none', async () => {
  const items = await searchItems({ countryCode: 'KE', ...JULY });

  assert.ok(items.every(({ id }) => !id.endsWith('-eclipse')));
});

it('combines several types with a rarity', async () => {
  const items = await searchItems({ type: 'land,life', rarity: 'decade' });

  assert.deepEqual(
    new Set(items.map(({ type, rarity }) => `${type} ${rarity}`)),
    new Set(['land decade', 'life decade']),
  );
});

it('finds a site across the date line', async () => {
  const item = await findItem(
    { lat: -17, lon: -179.9, radiusKm: 400 },
    'yasawa-manta-channel',
  );

  assert.ok(Math.abs(item.distanceKm - 310) < 15);
});

it('gives the same results at every longitude of a pole', async () => {
  const listIds = async (lon) =>
    (await searchItems({ lat: 90, lon, radiusKm: 1000 })).map(({ id }) => id);

  assert.deepEqual(await listIds(-180), await listIds(20));
});

it('lists every entry once across the pages', async () => {
  const ids = [];
  let cursor;
  do {
    const page = await fetchBody('/phenomena', { cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);

  assert.deepEqual(ids.sort(), [...catalog.phenomenaById.keys()].sort());
});

it('gives the map every site in one response', async () => {
  const { items } = await fetchBody('/catalog/sites', {});

  assert.equal(
    items.flatMap(({ sites }) => sites).length,
    catalog.phenomena.flatMap(({ sites }) => sites).length,
  );
});

it('finds a country by an alias', async () => {
  const { items } = await fetchBody('/catalog/territories', { q: ' USA' });

  assert.deepEqual(items[0], {
    countryCode: 'US',
    country: 'United States',
    region: null,
  });
});

it('includes the sites of Scottish counties in Scotland', async () => {
  assert.ok(
    await findItem(
      { q: 'dolphin', region: 'scotland' },
      'chanonry-point-dolphins',
    ),
  );
});

for (const [query, parameter] of [
  [{ q: 'a'.repeat(101) }, 'q'],
  [{ type: 'air' }, 'type'],
  [{ rarity: 'daily' }, 'rarity'],
  [{ fromMonth: 13, toMonth: 1 }, 'fromMonth'],
  [{ fromMonth: 1 }, 'toMonth'],
  [{ lat: 91, lon: 0 }, 'lat'],
  [{ lat: 1 }, 'lon'],
  [{ ...TROMSO, radiusKm: 5 }, 'radiusKm'],
  [{ countryCode: 'Kenya' }, 'countryCode'],
  [{ originLat: 1 }, 'originLon'],
  [{ cursor: 'x' }, 'cursor'],
]) {
  it(`answers an invalid ${parameter} with a 400 that names it`, async () => {
    const response = await fixture.api
      .get('/phenomena')
      .query(query)
      .expect(400);

    assert.match(response.body.error.message, new RegExp(`^${parameter}\\b`));
  });
}
