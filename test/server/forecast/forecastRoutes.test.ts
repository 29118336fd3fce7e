import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { todayForecastSchema } from '@earthshine/domain/forecast/forecastApi';
import fc from 'fast-check';
import { estimateProvider } from '../../../server/src/weather/estimateProvider';
import { checkProperty } from '../../support/checkProperty';
import { assertTimeNear } from '../../support/domain/assertNear';
import {
  BRISTOL,
  LONDON,
  LOS_ANGELES,
  MINNEAPOLIS,
  SOUTH_PACIFIC,
  TROMSO,
} from '../../support/positions';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture({ weatherProvider: estimateProvider });

async function fetchForecast(query, path = '/forecast') {
  return (await fixture.api.get(path).query(query).expect(200)).body;
}

async function fetchItem(phenomenonId, query) {
  return (await fetchForecast(query)).items.find(
    ({ phenomenon }) => phenomenon.id === phenomenonId,
  );
}

describe('GET /forecast', () => {
  it('gives a valid, ranked list within the radius anywhere on Earth', () =>
    checkProperty(
      fc.asyncProperty(
        fc.record({
          lat: fc.integer({ min: -90, max: 90 }),
          lon: fc.integer({ min: -180, max: 180 }),
          radiusKm: fc.integer({ min: 50, max: 1000 }),
        }),
        async (query) => {
          const { items } = todayForecastSchema.parse(
            await fetchForecast(query),
          );
          const scores = items.map(({ window }) => window.score);
          assert.deepEqual(
            scores,
            scores.toSorted((first, second) => second - first),
          );
          assert.ok(
            items.every(({ distanceKm }) => distanceKm <= query.radiusKm),
          );
        },
      ),
      30,
    ));

  it('labels the bundled weather and Kp as estimates', async () => {
    const { window } = await fetchItem('aurora-borealis', TROMSO);

    assert.deepEqual(
      [window.conditions.weatherSource, window.evidence.kpSource],
      ['estimate', 'estimate'],
    );
  });

  it('lists a dark-sky event under full overcast with score 0', async () => {
    fixture.setConditions({ cloudCoverPct: 100 });

    const { window } = await fetchItem('aurora-borealis', TROMSO);

    assert.deepEqual([window.score, window.caveats], [0, ['clouded']]);
  });

  it('leaves the Severn bore unaffected by 95% cloud', async () => {
    fixture.setConditions({ now: '2027-02-22T00:00:00Z', cloudCoverPct: 95 });

    const { window } = await fetchItem('severn-bore', BRISTOL);

    assert.deepEqual([window.score, window.caveats], [100, []]);
  });

  it('gives Minneapolis an aurora signal above 0.7 at Kp 4.5', async () => {
    fixture.setConditions({ kpIndex: 4.5, cloudCoverPct: 0 });

    const { window } = await fetchItem('aurora-borealis', {
      ...MINNEAPOLIS,
      radiusKm: 50,
    });

    assert.ok(window.factors.find(({ name }) => name === 'signal').value > 0.7);
  });

  it('gives London no aurora at Kp 4.5', async () => {
    fixture.setConditions({ kpIndex: 4.5, cloudCoverPct: 0 });

    assert.equal(
      await fetchItem('aurora-borealis', { ...LONDON, radiusKm: 50 }),
      undefined,
    );
  });

  it('replaces the ordinary aurora with the storm entry at Kp 9', async () => {
    fixture.setConditions({ kpIndex: 9, cloudCoverPct: 0 });

    const { items } = await fetchForecast(LONDON);

    assert.deepEqual(
      items
        .filter(({ phenomenon }) => phenomenon.family === 'aurora')
        .map(({ phenomenon }) => phenomenon.id),
      ['great-aurora-storm'],
    );
  });

  it('ranks a desert site above Los Angeles for the Milky Way', async () => {
    fixture.setConditions({
      now: '2027-05-06T03:00:00-07:00',
      cloudCoverPct: 0,
    });

    const { window, observer } = await fetchItem('milky-way-core', LOS_ANGELES);

    assert.equal(window.verdict, 'worth');
    assert.deepEqual(observer, { score: 0, skyClass: 'city' });
  });

  it('gives a moonlit window the time of moonset', async () => {
    fixture.setConditions({
      now: '2020-05-13T00:15:00Z',
      kpIndex: 9,
      cloudCoverPct: 0,
    });

    const { item } = await fetchForecast(
      { lat: 48.2, lon: 16.37, radiusKm: 50 },
      '/forecast/aurora-borealis',
    );

    assertTimeNear(
      item.window.conditions.moonsetAt,
      '2020-05-13T10:34+02:00',
      3,
    );
  });

  it('names no distant item while one within the radius reaches 40', async () => {
    fixture.setConditions({ cloudCoverPct: 0 });

    assert.equal((await fetchForecast(TROMSO)).nearestItemAboveThreshold, null);
  });

  it('names a distant item above 40 when none within the radius reaches it', async () => {
    fixture.setConditions({ cloudCoverPct: 100 });

    const { window, distanceKm } = (await fetchForecast(SOUTH_PACIFIC))
      .nearestItemAboveThreshold;

    assert.ok(window.score > 40 && distanceKm > 300);
  });

  const invalidQueries = [
    ['lon=0', 'lat'],
    ['lat=&lon=0', 'lat'],
    ['lat=north&lon=0', 'lat'],
    ['lat=91&lon=0', 'lat'],
    ['lat=1&lat=2&lon=0', 'lat'],
    ['lat=0&lon=Infinity', 'lon'],
    ['lat=0&lon=0&radiusKm=49', 'radiusKm'],
    ['lat=0&lon=0&radiusKm=1001', 'radiusKm'],
  ];
  for (const [query, parameter] of invalidQueries) {
    it(`answers ${query} with a 400 that names ${parameter}`, async () => {
      const response = await fixture.api.get(`/forecast?${query}`).expect(400);

      assert.match(response.body.error.message, new RegExp(`^${parameter}: `));
    });
  }
});

describe('GET /forecast/:phenomenonId', () => {
  it('returns the same item as the Today list', async () => {
    const { items } = await fetchForecast(LONDON);

    for (const item of items.slice(0, 10)) {
      assert.deepEqual(
        (await fetchForecast(LONDON, `/forecast/${item.phenomenon.id}`)).item,
        item,
      );
    }
  });

  it('returns 72 hourly scores that follow day and night', async () => {
    fixture.setConditions({
      now: '2027-01-08T11:00:00Z',
      kpIndex: 3,
      cloudCoverPct: 20,
    });

    const { hourlyScores } = await fetchForecast(
      TROMSO,
      '/forecast/aurora-borealis',
    );

    assert.deepEqual(
      [hourlyScores.length, hourlyScores[0].score, hourlyScores[12].score],
      [72, 0, 80],
    );
  });

  it('uses the nearest site, in its time zone, when none is within the radius', async () => {
    const { site, place } = await fetchForecast(
      LOS_ANGELES,
      '/forecast/severn-bore',
    );

    assert.deepEqual(
      [site.countryCode, place.timeZone],
      ['GB', 'Europe/London'],
    );
  });

  it('has no item outside the latitude range of an entry', async () => {
    assert.equal(
      (await fetchForecast(LONDON, '/forecast/aurora-australis')).item,
      null,
    );
  });

  it('answers an unknown id with a 404', async () => {
    const response = await fixture.api
      .get('/forecast/unknown')
      .query(LONDON)
      .expect(404);

    assert.equal(response.body.error.code, 'not_found');
  });
});
