import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import { TROMSO } from '../../support/positions';
import { createSearchFixture, JULY } from '../../support/server/searchFixture';

const { catalog, searchItems, findItem } = createSearchFixture();

for (const [q, expectedId] of [
  ['  NORTHERN Lights ', 'aurora-borealis'],
  ['northen lihgts', 'aurora-borealis'],
  ['severn bores', 'severn-bore'],
  ['jacar', 'pretoria-jacarandas'],
  ['minsterworth', 'severn-bore'],
  ['wildebeast kenya', 'mara-river-crossings'],
  ['bore gloucestershire', 'severn-bore'],
  ['elephant march', 'amboseli-swamp-elephants'],
  ['cherry blossom', 'japan-cherry-blossom'],
  ['volcano', 'stromboli-explosions'],
  ['geysers', 'old-faithful'],
  ['monarch', 'mexico-monarch-colonies'],
  ['shooting stars', 'geminids'],
  ['Victoria Falls', 'victoria-falls-flood'],
  ['Iceland winter', 'aurora-borealis'],
  ['best time to visit Iceland', 'aurora-borealis'],
  ['northern lights Reykjavik', 'aurora-borealis'],
  ['Bolivia Feb', 'uyuni-mirror'],
]) {
  it(`ranks ${expectedId} first for "${q}"`, async () => {
    assert.equal((await searchItems({ q }))[0].id, expectedId);
  });
}

for (const [q, expectedName] of [
  ['tidal bore', /^Severn bore$/],
  ['whale watching', /whales/i],
  ['monarch butterflies', /^Monarch/],
  ['the Great Migration', /Mara River/],
  ['turtles hatching', /hatchling/],
  ['glow worms', /glowworm caves/],
  ['xmas island crabs', /red crab/],
  ['Costa Ri', /Tortuguero/],
]) {
  it(`finds ${expectedName} for "${q}"`, async () => {
    const items = await searchItems({ q });

    assert.ok(items.some(({ name }) => name.match(expectedName)));
  });
}

for (const [first, second] of [
  ['Tromsø', 'tromso'],
  ['fireflies', 'firefly'],
  ['geese', 'goose'],
  ['flamingoes', 'flamingo'],
  ['eclipse 2028', 'eclipse'],
  ['whales near me', 'whales'],
  ['NZ', 'New Zealand'],
  ['meteors tonight', 'meteors in January'],
  ['whales next month', 'whales in February'],
]) {
  it(`gives the same results for "${first}" and "${second}"`, async () => {
    const items = await searchItems({ q: first });

    assert.ok(items.length > 0);
    assert.deepEqual(await searchItems({ q: second }), items);
  });
}

it("reads a season in the place's own hemisphere", async () => {
  assert.deepEqual(
    await searchItems({ q: 'Australia in summer' }),
    await searchItems({ q: 'Australia December to February' }),
  );
});

it("omits descriptions that have a name's words only apart", async () => {
  const items = await searchItems({ q: 'northern lights' });

  assert.doesNotMatch(items.map(({ name }) => name).join(), /Tarsiers|macaws/);
});

it('reads Patagonia as the south of Argentina and Chile', async () => {
  const items = await searchItems({ q: 'Patagonia in summer' });

  const countryCodes = items.flatMap(({ sites }) =>
    sites.map(({ countryCode }) => countryCode),
  );
  assert.deepEqual([...new Set(countryCodes)].sort(), ['AR', 'CL']);
});

it('reads a town as the area around it', async () => {
  const items = await searchItems({ q: 'whales Tromsø' });

  assert.ok(items.length > 0);
  assert.ok(
    items.every(({ distanceKm }) => distanceKm > 0 && distanceKm <= 300),
  );
});

it('reads London as the city, although sites elsewhere have the name', async () => {
  const items = await searchItems({ q: 'London May' });

  assert.ok(items.length > 0);
  assert.ok(
    items.every(
      ({ sites, distanceKm }) => sites.length === 0 || distanceKm > 0,
    ),
  );
});

it('does not read Jupiter as the town in Florida', async () => {
  const items = await searchItems({ q: 'Jupiter' });

  assert.ok(items.every(({ distanceKm }) => distanceKm === null));
});

it('reads a continent as its countries', async () => {
  assert.ok(
    await findItem({ q: 'flamingos Africa' }, 'rift-valley-lesser-flamingos'),
  );
  assert.equal(
    await findItem({ q: 'flamingos Africa' }, 'mumbai-flamingos'),
    undefined,
  );
});

it('does not read South Africa as the continent', async () => {
  assert.equal(
    await findItem({ q: 'wildebeest South Africa' }, 'mara-river-crossings'),
    undefined,
  );
});

it('ranks a match near the origin before distant ones', async () => {
  const [{ sites }] = await searchItems({
    q: 'whales',
    originLat: TROMSO.lat,
    originLon: TROMSO.lon,
  });

  assert.ok(sites.some(({ countryCode }) => countryCode === 'NO'));
});

it("keeps every site when one site's name repeats the entry's", async () => {
  const [{ id, sites }] = await searchItems({ q: 'bluebell woods' });

  assert.equal(sites.length, catalog.phenomenaById.get(id).sites.length);
});

it('ranks any entry first for its own name', async () => {
  await checkProperty(
    fc.asyncProperty(
      fc.constantFrom(...catalog.phenomena),
      async ({ id, name }) => {
        assert.equal((await searchItems({ q: name }))[0].id, id);
      },
    ),
    50,
  );
});

it('answers any search text of up to 100 characters', async () => {
  await checkProperty(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 50 }), async (q) =>
      Array.isArray(await searchItems({ q })),
    ),
    50,
  );
});

it('finds every result of the country and month filters for a typed question', async () => {
  const filteredItems = await searchItems({ countryCode: 'KE', ...JULY });

  const ids = (
    await searchItems({ q: 'What can I see in Kenya in July?' })
  ).map(({ id }) => id);

  assert.ok(ids.includes('mara-river-crossings'));
  assert.ok(filteredItems.every(({ id }) => ids.includes(id)));
});

it('finds an entry without sites with a country from which it can be seen', async () => {
  assert.ok(await findItem({ q: 'aurora norway' }, 'aurora-borealis'));
});

it('omits an entry without sites for a country from which it cannot be seen', async () => {
  assert.deepEqual(await searchItems({ q: 'aurora kenya' }), []);
});
