import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { BRISTOL, MINNEAPOLIS } from '../../support/positions';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture();
const RANGE = { start: '2027-01-08T00:00:00Z', end: '2027-01-11T00:00:00Z' };
/** A subordinate station about 5 h behind its reference station. */
const PUERTO_PENASCO = { lat: 31.3, lon: -113.55 };

async function fetchTides(query, expectedStatus = 200) {
  const response = await fixture.api
    .get('/tides')
    .query({ ...RANGE, ...query })
    .expect(expectedStatus);
  return response.body;
}

function getRangeAround(isoTime) {
  const time = Date.parse(isoTime);
  return { start: toIsoTime(time - HOUR_MS), end: toIsoTime(time + HOUR_MS) };
}

it('gives the name and distance of the nearest station', async () => {
  const { station } = await fetchTides(BRISTOL);

  assert.deepEqual([station.name, station.distanceKm], ['Avonmouth', 10.1]);
});

it('corrects a station name that the database assigns wrongly', async () => {
  const { station } = await fetchTides({ lat: 50.81, lon: -0.1 });

  assert.equal(station.name, 'Brighton');
});

it('returns no station and no items over 50 km from every station', async () => {
  assert.deepEqual(await fetchTides(MINNEAPOLIS), { station: null, items: [] });
});

// Source: NOAA CO-OPS tide predictions, in meters above MLLW.
for (const { stationType, position, expected } of [
  {
    stationType: 'reference station',
    position: { lat: 36.61, lon: -121.89 },
    expected: { time: '2016-07-13T14:03:00Z', heightM: 0.936 },
  },
  {
    stationType: 'subordinate station with a height ratio',
    position: { lat: 22.52, lon: -75.85 },
    expected: { time: '2026-07-16T01:43:00Z', heightM: 0.903 },
  },
  {
    stationType: 'subordinate station with a fixed height offset',
    position: { lat: 21.05, lon: -156.88 },
    expected: { time: '2026-07-15T02:01:00Z', heightM: 0.841 },
  },
]) {
  it(`matches NOAA's prediction at a ${stationType}`, async () => {
    const {
      items: [item],
    } = await fetchTides({ ...position, ...getRangeAround(expected.time) });

    assert.equal(item.kind, 'high');
    assert.ok(
      Math.abs(Date.parse(item.time) - Date.parse(expected.time)) <=
        5 * MINUTE_MS,
    );
    assert.ok(Math.abs(item.heightM - expected.heightM) <= 0.02);
  });
}

it("applies the range to a subordinate station's own times", async () => {
  const [expectedItem] = (await fetchTides(PUERTO_PENASCO)).items;

  const { items } = await fetchTides({
    ...PUERTO_PENASCO,
    ...getRangeAround(expectedItem.time),
  });

  assert.deepEqual(items, [expectedItem]);
});

for (const [description, query, parameter] of [
  ['a latitude above 90', { lat: 91 }, 'lat'],
  ['a start that is not an ISO time', { start: 'tomorrow' }, 'start'],
  ['a missing end', { end: undefined }, 'end'],
  ['an end before start', { end: '2027-01-07T00:00:00Z' }, 'end'],
  [
    'a range of 32 days',
    { end: toIsoTime(Date.parse(RANGE.start) + 32 * DAY_MS) },
    'end',
  ],
]) {
  it(`rejects ${description}, and names only ${parameter}`, async () => {
    const { error } = await fetchTides({ ...BRISTOL, ...query }, 400);

    assert.match(error.message, new RegExp(`^${parameter}: [^;]+$`));
  });
}
