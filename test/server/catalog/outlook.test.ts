import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import {
  getUtcOffsetMinutes,
  toLocalDateTime,
} from '@earthshine/domain/time/timeZone';
import { BRISTOL, LONDON, LOS_ANGELES, TROMSO } from '../../support/positions';
import {
  createServerFixture,
  DEFAULT_NOW,
} from '../../support/server/serverFixture';

const LUXOR = { lat: 25.69, lon: 32.64 };
const HONOLULU = { lat: 21.31, lon: -157.86 };
const fixture = createServerFixture();

async function fetchBody(path, query) {
  return (await fixture.api.get(path).query(query).expect(200)).body;
}

function fetchOutlook(phenomenonId, query = {}) {
  return fetchBody(`/phenomena/${phenomenonId}/outlook`, query);
}

for (const [phenomenonId, position, expectedDate] of [
  ['total-solar-eclipse', LUXOR, '2027-08-02'],
  ['partial-solar-eclipse', LONDON, '2027-08-02'],
  ['total-lunar-eclipse', LONDON, '2028-12-31'],
  ['perseids', LONDON, '2027-08-13'],
  ['mars-opposition', LOS_ANGELES, '2027-02-19'],
  ['venus-evening-elongation', LONDON, '2028-03-22'],
  ['great-conjunction', LONDON, '2040-10-31'],
  ['supermoon', LONDON, '2027-01-22'],
  ['severn-bore', BRISTOL, '2027-01-24'],
  ['california-grunion-run', LOS_ANGELES, '2027-03'],
  ['cicada-brood-x', LONDON, '2038'],
  ['milky-way-core', LOS_ANGELES, '2027-02-06'],
  ['yosemite-firefall', LOS_ANGELES, '2027-02-20'],
  ['yosemite-moonbow', LOS_ANGELES, '2027-04-21'],
]) {
  it(`dates the next ${phenomenonId} to ${expectedDate}`, async () => {
    const { nextDates } = await fetchOutlook(phenomenonId, position);

    assert.equal(
      nextDates[0].bestAt.slice(0, expectedDate.length),
      expectedDate,
    );
  });

  it(`gives dates of ${phenomenonId} on which the forecast later has a window`, async () => {
    const { nextDates } = await fetchOutlook(phenomenonId, position);

    for (const { start, end } of nextDates) {
      fixture.setConditions({
        now: toIsoTime(Date.parse(start) - 3 * HOUR_MS),
        cloudCoverPct: 0,
      });
      const { windows } = await fetchBody(
        `/forecast/${phenomenonId}`,
        position,
      );
      assert.ok(
        windows.some((window) => window.start < end && window.end > start),
        `no window from ${start} to ${end}`,
      );
    }
  });
}

function countDaysFromDate(time, timeZoneRules, date) {
  const localDate = toLocalDateTime(Date.parse(time), timeZoneRules).startOf(
    'day',
  );
  return Math.abs(localDate.valueOf() - Date.parse(date)) / DAY_MS;
}

// docs/explore.md names the sources.
for (const [phenomenonId, siteId, firstDate, lastDate] of [
  ['midnight-sun', 'north-cape', '2027-05-13', '2027-07-29'],
  ['polar-night', 'tromso', '2027-11-25', '2028-01-17'],
  ['martinsloch-sun', 'elm', '2016-03-12', '2016-03-14'],
  ['cumberland-falls-moonbow', 'cumberland-falls', '2022-07-11', '2022-07-15'],
  ['staircase-to-the-moon', 'broome', '2022-05-17', '2022-05-19'],
]) {
  it(`is within a day of the published first and last date of ${phenomenonId}`, async () => {
    fixture.setConditions({
      now: toIsoTime(Date.parse(firstDate) - 10 * DAY_MS),
    });

    const { nextDates } = await fetchOutlook(phenomenonId, { siteId });

    const [{ start, end, timeZoneRules }] = nextDates;
    assert.ok(countDaysFromDate(start, timeZoneRules, firstDate) <= 1, start);
    assert.ok(countDaysFromDate(end, timeZoneRules, lastDate) <= 1, end);
  });
}

it('lists the sun alignments of one year', async () => {
  const { nextDates } = await fetchOutlook('zero-shadow-day', HONOLULU);

  assert.deepEqual(
    nextDates.map(({ bestAt }) => bestAt.slice(0, 7)),
    ['2027-05', '2027-07'],
  );
});

it("lists next year's sun alignment in the hour after this year's has ended", async () => {
  const [{ end }] = (await fetchOutlook('yosemite-firefall')).nextDates;
  fixture.setConditions({ now: toIsoTime(Date.parse(end) + HOUR_MS) });

  const { nextDates } = await fetchOutlook('yosemite-firefall');

  assert.match(nextDates[0].start, /^2028-02/);
});

it('has no dates for a sun alignment that occurs on every day of its season', async () => {
  assert.equal((await fetchOutlook('uluru-sunset-glow')).nextDates, null);
});

it('omits a lunar eclipse that is below the horizon', async () => {
  const { nextDates } = await fetchOutlook('total-lunar-eclipse', LOS_ANGELES);

  assert.match(nextDates[0].bestAt, /^2029-06-26/);
});

it('omits an eclipse that is too shallow for a forecast window', async () => {
  const { nextDates } = await fetchOutlook('penumbral-lunar-eclipse', {
    lat: 34.035,
    lon: 77.205,
  });

  assert.ok(nextDates.length > 0);
  assert.ok(nextDates.every(({ bestAt }) => !bestAt.startsWith('2027-07-18')));
});

it('drops a date as soon as it has ended', async () => {
  fixture.setConditions({ now: '2027-08-02T09:00:00Z' });
  const during = await fetchOutlook('partial-solar-eclipse', LONDON);
  fixture.setConditions({ now: '2027-08-02T12:00:00Z' });
  const afterward = await fetchOutlook('partial-solar-eclipse', LONDON);

  assert.match(during.nextDates[0].bestAt, /^2027-08-02/);
  assert.deepEqual(afterward.nextDates[0], during.nextDates[1]);
});

it('gives the daylight saving offset of a date that is years away', async () => {
  const { nextDates } = await fetchOutlook('perseids', LONDON);

  const { bestAt, timeZoneRules } = nextDates.at(-1);
  assert.equal(getUtcOffsetMinutes(Date.parse(bestAt), timeZoneRules), 60);
});

it('names the countries in the path of the next total solar eclipse', async () => {
  const [{ greatestAt, countries }] = (
    await fetchOutlook('total-solar-eclipse')
  ).globalEclipses;

  assert.match(greatestAt, /^2027-08-02/);
  assert.deepEqual(
    ['Portugal', 'Spain', 'Egypt', 'Israel', 'Somalia'].filter((country) =>
      countries.includes(country),
    ),
    ['Spain', 'Egypt', 'Somalia'],
  );
});

it('has no dates for an entry that only has a season', async () => {
  assert.equal(
    (await fetchOutlook('mara-river-crossings', LONDON)).nextDates,
    null,
  );
});

it('has no dates for an aurora', async () => {
  assert.equal((await fetchOutlook('aurora-borealis', TROMSO)).nextDates, null);
});

it('has no season outside latitudeRange', async () => {
  assert.equal((await fetchOutlook('southern-cross', LONDON)).season, null);
});

it('removes the months without darkness from the season', async () => {
  const { season } = await fetchOutlook('aurora-borealis', TROMSO);

  assert.deepEqual(season.seasonMonths, [1, 2, 3, 4, 9, 10, 11, 12]);
});

it('gives less typical cloud for Luxor than for London in each of 12 months', async () => {
  const luxor = (await fetchOutlook('perseids', LUXOR)).typicalCloudCoverPct;
  const london = (await fetchOutlook('perseids', LONDON)).typicalCloudCoverPct;

  assert.equal(
    luxor.filter((coverPct, index) => coverPct < london[index]).length,
    12,
  );
});

it('answers an unknown entry with a 404', async () => {
  const response = await fixture.api
    .get('/phenomena/unknown/outlook')
    .expect(404);

  assert.match(response.body.error.message, /^phenomenonId/);
});

it('answers an unknown site with a 404', async () => {
  const response = await fixture.api
    .get('/phenomena/severn-bore/outlook?siteId=unknown')
    .expect(404);

  assert.match(response.body.error.message, /^siteId/);
});

it('highlights entries whose nearest listed site peaks this month', async () => {
  const { peakItems } = await fetchBody('/catalog/highlights', LONDON);

  assert.ok(peakItems.length > 0);
  assert.ok(peakItems.every(({ sites }) => sites[0].peakMonths.includes(1)));
});

it('does not highlight a penumbral eclipse', async () => {
  const { rareEvents } = await fetchBody('/catalog/highlights', LONDON);

  assert.ok(
    rareEvents.every(
      ({ phenomenon }) => phenomenon.id !== 'penumbral-lunar-eclipse',
    ),
  );
});

it('highlights future rare events in date order', async () => {
  const { rareEvents } = await fetchBody('/catalog/highlights', LONDON);

  const times = rareEvents.map(
    ({ date, eclipse }) => date?.bestAt ?? eclipse.greatestAt,
  );
  assert.ok(times[0] > DEFAULT_NOW);
  assert.deepEqual(times, times.toSorted());
});
