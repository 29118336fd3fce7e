import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import {
  createSite,
  getFirstWindow,
  scorePhenomenon,
} from '../../support/domain/forecastFixtures';

const NIGHT_SIGHT = { timeOfDay: ['night'] };
const NOON = '2027-01-08T12:00:00Z';

function createClearSpell(firstHour, lastHour) {
  return (date) => ({
    cloudCoverPct:
      date.getUTCHours() >= firstHour && date.getUTCHours() <= lastHour
        ? 10
        : 50,
  });
}

describe('windows', () => {
  it('gives a night one window, named after its evening', () => {
    const { windows } = scorePhenomenon(NIGHT_SIGHT, { now: NOON });

    assert.deepEqual(
      windows.map(({ id }) => id),
      [
        'fixture:site:2027-01-08',
        'fixture:site:2027-01-09',
        'fixture:site:2027-01-10',
      ],
    );
  });

  it("spans the samples that share the peak's verdict", () => {
    const { start, end, score } = getFirstWindow(
      {},
      { getWeather: createClearSpell(10, 12) },
    );

    assert.deepEqual(
      [start, end, score],
      ['2027-01-08T09:30:00.000Z', '2027-01-08T12:30:00.000Z', 90],
    );
  });

  it('keeps its clear-sky extent under full overcast', () => {
    const darkSight = { ...NIGHT_SIGHT, requiresDark: true };
    const clear = getFirstWindow(darkSight, { now: NOON });
    const overcast = getFirstWindow(darkSight, {
      now: NOON,
      getWeather: () => ({ cloudCoverPct: 100 }),
    });

    assert.deepEqual(
      [overcast.score, overcast.start, overcast.end],
      [0, clear.start, clear.end],
    );
  });

  it('keeps an evening that passes midnight in one window', () => {
    const { start, end } = getFirstWindow(
      { timeOfDay: ['evening'], sites: [createSite({ lat: 52 })] },
      { now: '2027-07-15T12:00:00Z' },
    );

    assert.deepEqual(
      [start, end],
      ['2027-07-15T21:00:00.000Z', '2027-07-16T00:15:00.000Z'],
    );
  });

  it('is scored on the part that remains', () => {
    const window = getFirstWindow(
      {},
      { now: '2027-01-08T14:00:00Z', getWeather: createClearSpell(10, 12) },
    );

    assert.equal(window.score, 50);
  });

  it('keeps its id when it is recomputed every 15 minutes through the night', () => {
    const ids = Array.from(
      { length: 60 },
      (_, index) =>
        getFirstWindow(NIGHT_SIGHT, {
          now: Date.parse(NOON) + index * 15 * MINUTE_MS,
          getWeather: createClearSpell(19 + (index % 3), 23),
        }).id,
    );

    assert.deepEqual([...new Set(ids)], ['fixture:site:2027-01-08']);
  });

  it('omits the window that the 72nd hour cuts off', () => {
    const { windows } = scorePhenomenon({}, { now: NOON });

    assert.equal(windows.at(-1).id, 'fixture:site:2027-01-10');
  });

  it('omits a window that would score under 10 in a clear sky', () => {
    assert.equal(getFirstWindow({ baseSignal: 0.09 }), undefined);
  });

  it('are ordered, disjoint and contain their peak, anywhere on Earth', () => {
    const site = fc
      .record({
        lat: fc.integer({ min: -90, max: 90 }),
        lon: fc.integer({ min: -180, max: 180 }),
      })
      .map(createSite);
    const timeOfDay = fc.subarray(
      ['dawn', 'morning', 'day', 'dusk', 'evening', 'night'],
      { minLength: 1 },
    );
    const now = fc
      .integer({ min: 0, max: 3 })
      .map((quarter) => Date.parse(NOON) + quarter * 91 * DAY_MS);
    const cloudByHour = fc.array(fc.integer({ min: 0, max: 100 }), {
      minLength: 24,
      maxLength: 24,
    });
    checkProperty(
      fc.property(fc.record({ site, timeOfDay, now, cloudByHour }), (input) => {
        const { windows } = scorePhenomenon(
          { sites: [input.site], timeOfDay: input.timeOfDay },
          {
            now: input.now,
            getWeather: (date) => ({
              cloudCoverPct: input.cloudByHour[date.getUTCHours()],
            }),
          },
        );
        const times = windows.flatMap(({ start, peakAt, end }) => [
          start,
          peakAt,
          end,
        ]);
        assert.deepEqual(times, times.toSorted());
      }),
    );
  });
});

describe('time of day', () => {
  const cases = [
    ['day', '02:00', 0],
    ['day', '12:00', 1],
    ['dawn', '06:00', 1],
    ['dawn', '18:00', 0],
    ['dusk', '18:00', 1],
    ['morning', '10:00', 1],
    ['morning', '14:00', 0],
    ['evening', '19:30', 1],
    ['evening', '23:00', 0],
    ['night', '23:00', 1],
  ];
  for (const [timeOfDay, clockTime, expected] of cases) {
    it(`gives a ${timeOfDay} sight signal ${expected} at ${clockTime}`, () => {
      assert.equal(
        scorePhenomenon({ timeOfDay: [timeOfDay] }).getSignalAt(
          `2027-01-08T${clockTime}Z`,
        ),
        expected,
      );
    });
  }

  it('counts civil twilight as day in the polar night', () => {
    assert.equal(
      scorePhenomenon({ sites: [createSite({ lat: 70 })] }).getSignalAt(NOON),
      1,
    );
  });
});

describe('staleAt', () => {
  const now = Date.parse(NOON);
  const getHoursUntilStale = (weather, source = 'forecast') => {
    const window = getFirstWindow(
      {},
      { now, freshness: { weather, kp: null }, getWeather: () => ({ source }) },
    );
    return (Date.parse(window.staleAt) - now) / HOUR_MS;
  };

  it('is 6 h after a computation on fresh inputs', () => {
    assert.equal(getHoursUntilStale({ issuedAt: now, checkedAt: now }), 6);
  });

  it('is 6 h after the source was last reachable', () => {
    assert.equal(
      getHoursUntilStale({
        issuedAt: now - 5 * HOUR_MS,
        checkedAt: now - 5 * HOUR_MS,
      }),
      1,
    );
  });

  it('is 18 h after the model run', () => {
    assert.equal(
      getHoursUntilStale({ issuedAt: now - 16 * HOUR_MS, checkedAt: now }),
      2,
    );
  });

  it('ignores the age of a run that the window did not use', () => {
    assert.equal(
      getHoursUntilStale({ issuedAt: 0, checkedAt: 0 }, 'estimate'),
      6,
    );
  });
});
