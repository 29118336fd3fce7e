import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { getTown } from '../../../server/src/places/gazetteer';
import { searchTowns } from '../../../server/src/places/searchTowns';
import { checkProperty } from '../../support/checkProperty';
import { SOUTH_PACIFIC } from '../../support/positions';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture();

async function searchPlaces(q) {
  return (await fixture.api.get('/places').query({ q }).expect(200)).body.items;
}

async function fetchNearestPlace(point) {
  return (await fixture.api.get('/places/nearest').query(point).expect(200))
    .body;
}

describe('GET /places', () => {
  const spellings = [
    ['tromso', 'Tromsø', 'Europe/Oslo'],
    [' Zurich ', 'Zürich', 'Europe/Zurich'],
    ['Zu\u0308rich', 'Zürich', 'Europe/Zurich'],
    ['Muenchen', 'Munich', 'Europe/Berlin'],
    ['Portland, Maine', 'Portland', 'America/New_York'],
    ['PORTLAND', 'Portland', 'America/Los_Angeles'],
    ['london canada', 'London', 'America/Toronto'],
    ['Saint Ives, UK', 'St Ives', 'Europe/London'],
    ['nairo', 'Nairobi', 'Africa/Nairobi'],
    ['Kenya', 'Nairobi', 'Africa/Nairobi'],
    ['new zealand', 'Auckland', 'Pacific/Auckland'],
    ['Москва', 'Moscow', 'Europe/Moscow'],
  ];
  for (const [query, ...expected] of spellings) {
    it(`ranks ${expected.join(' in ')} first for "${query}"`, async () => {
      const [{ name, timeZone }] = await searchPlaces(query);

      assert.deepEqual([name, timeZone], expected);
    });
  }

  it('returns no items for punctuation alone', async () => {
    assert.deepEqual(await searchPlaces("%'; --\0"), []);
  });

  for (const [description, q] of [
    ['a blank', '  '],
    ['an overlong', 'a'.repeat(101)],
  ]) {
    it(`answers ${description} q with a 400 that names it`, async () => {
      const response = await fixture.api
        .get('/places')
        .query({ q })
        .expect(400);

      assert.match(response.body.error.message, /^q: /);
    });
  }

  it('finds any of the 50,000 largest towns by name and region', () => {
    checkProperty(
      fc.property(fc.nat(50_000), (index) => {
        const town = getTown(index);
        assert.ok(
          searchTowns(`${town.name.toUpperCase()}, ${town.region}`).some(
            ({ lat, lon }) => lat === town.lat && lon === town.lon,
          ),
          town.name,
        );
      }),
    );
  });

  it('returns at most ten towns for any text', () => {
    checkProperty(
      fc.property(fc.string({ unit: 'binary' }), (text) =>
        assert.ok(searchTowns(text).length <= 10),
      ),
    );
  });
});

describe('GET /places/nearest', () => {
  it('names a point after its city, and keeps its coordinates', async () => {
    const { name, lat, lon } = await fetchNearestPlace({
      lat: 51.53,
      lon: -0.16,
    });

    assert.deepEqual([name, lat, lon], ['London', 51.53, -0.16]);
  });

  it('names a point in the open ocean by its coordinates', async () => {
    assert.equal(
      (await fetchNearestPlace(SOUTH_PACIFIC)).name,
      '40.00°S 130.00°W',
    );
  });

  it("lists the zone's daylight saving transitions of the next two years", async () => {
    const { utcOffsets } = await fetchNearestPlace({ lat: 51.5, lon: 0 });

    assert.deepEqual(
      utcOffsets
        .slice(1)
        .map(({ startsAt, offsetMinutes }) => [
          new Date(startsAt).toJSON(),
          offsetMinutes,
        ]),
      [
        ['2027-03-28T01:00:00.000Z', 60],
        ['2027-10-31T01:00:00.000Z', 0],
        ['2028-03-26T01:00:00.000Z', 60],
        ['2028-10-29T01:00:00.000Z', 0],
      ],
    );
  });

  it('starts the offsets at `time`', async () => {
    const { utcOffsets } = await fetchNearestPlace({
      lat: 51.5,
      lon: 0,
      time: '1999-08-11T10:00:00Z',
    });

    assert.equal(utcOffsets[0].offsetMinutes, 60);
  });

  it('gives a negative half-hour offset its sign', async () => {
    const { utcOffsets } = await fetchNearestPlace({ lat: 47.56, lon: -52.71 });

    assert.equal(utcOffsets[0].offsetMinutes, -210);
  });
});
