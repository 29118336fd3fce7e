import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  BRISTOL,
  MINNEAPOLIS,
  SOUTH_PACIFIC,
  TROMSO,
} from '../../support/positions';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture();

async function fetchItems(path, query) {
  return (await fixture.api.get(path).query(query).expect(200)).body.items;
}

function findItem(items, phenomenonId) {
  return items.find(({ phenomenon }) => phenomenon.id === phenomenonId);
}

describe('GET /meteor-peaks', () => {
  const range = { start: '2027-08-11T12:00:00Z', end: '2027-08-14T12:00:00Z' };

  it('dates the Perseid peak of 2027 to August 13', async () => {
    const items = await fetchItems('/meteor-peaks', { ...BRISTOL, ...range });

    assert.match(findItem(items, 'perseids').peakAt, /^2027-08-13/);
  });

  it('omits a shower that peaks outside the range', async () => {
    const items = await fetchItems('/meteor-peaks', { ...BRISTOL, ...range });

    assert.equal(findItem(items, 'geminids'), undefined);
  });

  it('omits a shower whose radiant never rises', async () => {
    const items = await fetchItems('/meteor-peaks', {
      ...SOUTH_PACIFIC,
      ...range,
    });

    assert.equal(findItem(items, 'perseids'), undefined);
  });
});

describe('GET /top-windows', () => {
  async function fetchBristolItemsByDay() {
    fixture.setConditions({ cloudCoverPct: 0 });
    const items = await fetchItems('/top-windows', BRISTOL);
    return ['2027-01-08', '2027-01-09', '2027-01-10'].map((date) =>
      items.filter((item) => item.date === date),
    );
  }

  it('returns three different phenomena for each of three days', async () => {
    for (const items of await fetchBristolItemsByDay()) {
      assert.equal(items.length, 3);
      assert.equal(
        new Set(items.map(({ phenomenon }) => phenomenon.id)).size,
        3,
      );
    }
  });

  it('orders the windows of a day by descending score', async () => {
    for (const items of await fetchBristolItemsByDay()) {
      const scores = items.map(({ window }) => window.score);

      assert.deepEqual(
        scores,
        scores.toSorted((first, second) => second - first),
      );
    }
  });

  it('includes a night-time window in each day', async () => {
    for (const items of await fetchBristolItemsByDay()) {
      assert.ok(
        items.some(({ window }) => window.conditions.sunAltitudeDeg <= -12),
      );
    }
  });

  it('lists a window that spans noon for the morning too', async () => {
    fixture.setConditions({ now: '2027-01-09T10:30:00Z', cloudCoverPct: 100 });

    const items = await fetchItems('/top-windows', TROMSO);

    assert.ok(
      items.some(
        ({ date, window }) =>
          date === '2027-01-08' && window.peakAt > '2027-01-09T11:00',
      ),
    );
  });

  it('lists a window that ends just after noon only once', async () => {
    fixture.setConditions({ now: '2027-03-26T19:20:00Z', cloudCoverPct: 20 });

    const items = await fetchItems('/top-windows', {
      lat: 16.73,
      lon: -92.64,
      radiusKm: 350,
    });

    const startTimes = items
      .filter(({ phenomenon }) => phenomenon.name.includes('quetzal'))
      .map(({ window }) => window.start);
    assert.equal(startTimes.length, 3);
    assert.equal(new Set(startTimes).size, 3);
  });

  it('does not serve a cached list after the weather has changed', async () => {
    fixture.setConditions({ cloudCoverPct: 0 });
    const clearItems = await fetchItems('/top-windows', BRISTOL);

    fixture.setConditions({ cloudCoverPct: 100 });

    assert.notDeepEqual(await fetchItems('/top-windows', BRISTOL), clearItems);
  });

  it('returns no unlikely window', async () => {
    fixture.setConditions({ cloudCoverPct: 100 });

    assert.deepEqual(await fetchItems('/top-windows', SOUTH_PACIFIC), []);
  });

  it('omits the ordinary aurora while a storm replaces it', async () => {
    fixture.setConditions({ cloudCoverPct: 0, kpIndex: 9 });

    const items = await fetchItems('/top-windows', MINNEAPOLIS);

    assert.ok(items.some(({ phenomenon }) => phenomenon.family === 'aurora'));
    assert.equal(findItem(items, 'aurora-borealis'), undefined);
  });
});
