import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '@earthshine/domain/time/durations';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import {
  createSite,
  getFirstWindow,
  scorePhenomenon,
} from '../../support/domain/forecastFixtures';

describe('seasonal', () => {
  const signalModel = {
    kind: 'seasonal',
    peak: { date: '12-29', spreadDays: 10 },
  };

  it('falls to 61% one spread after a peak in the previous year', () => {
    assert.equal(getFirstWindow({ signalModel }).score, 61);
  });

  it("prefers the site's peak date", () => {
    assert.equal(
      getFirstWindow({
        signalModel,
        sites: [createSite({ peakDate: '01-08' })],
      }).score,
      100,
    );
  });

  for (const [referenceYear, expected] of [
    [2010, 2027],
    [2044, 2027],
    [2024, undefined],
  ]) {
    it(`has cycle year ${expected} on a 17-year cycle through ${referenceYear}`, () => {
      const window = getFirstWindow({
        signalModel: {
          kind: 'seasonal',
          yearCycle: { periodYears: 17, referenceYear },
        },
      });

      assert.equal(window?.evidence.cycleYear, expected);
    });
  }
});

describe('lunarCycle', () => {
  // The moon is new on 2027-01-07 at 20:24 UTC.
  const listDates = (dayRange, now) =>
    scorePhenomenon(
      { signalModel: { kind: 'lunarCycle', phases: ['new'], dayRange } },
      { now },
    ).windows.map(({ start }) => start.slice(0, 10));

  it('covers the days after the phase', () => {
    assert.deepEqual(listDates([1, 2], '2027-01-08T00:00:00Z'), [
      '2027-01-08',
      '2027-01-09',
    ]);
  });

  it('covers the days before the phase', () => {
    assert.deepEqual(listDates([-1, -1], '2027-01-05T00:00:00Z'), [
      '2027-01-06',
    ]);
  });
});

describe('weatherCondition', () => {
  const getScoreIn = (weather) =>
    getFirstWindow(
      {
        signalModel: {
          kind: 'weatherCondition',
          minHumidityPct: 90,
          maxGustKmh: 10,
        },
      },
      { getWeather: () => weather },
    )?.score;

  it('gives baseSignal when every threshold is met', () => {
    assert.equal(getScoreIn({ humidityPct: 95, gustKmh: 5 }), 100);
  });

  it('falls off beyond a threshold', () => {
    assert.equal(getScoreIn({ humidityPct: 85, gustKmh: 5 }), 50);
  });

  it('has no window when one value is far outside its range', () => {
    assert.equal(getScoreIn({ humidityPct: 95, gustKmh: 40 }), undefined);
  });

  it('is at most 0.4 on estimated weather', () => {
    assert.equal(getScoreIn({ source: 'estimate' }), 40);
  });

  it('is at most 0.4 when the forecast lacks a required value', () => {
    assert.equal(getScoreIn({ humidityPct: 95 }), 40);
  });
});

describe('sightingReports', () => {
  const now = Date.parse('2027-01-08T12:00:00Z');
  const createReport = (userId, isSeen, ageDays = 0) => ({
    userId,
    isSeen,
    reportedAt: now - ageDays * DAY_MS,
  });
  const getWindowWith = (reports, site = {}) =>
    getFirstWindow(
      {
        baseSignal: 0.8,
        signalModel: { kind: 'sightingReports' },
        sites: [createSite(site)],
      },
      { now, siteData: { listReports: () => reports } },
    );

  it('is at most 0.4 without reports', () => {
    assert.equal(getWindowWith([]).score, 40);
  });

  it('is baseSignal at a dependable site without reports', () => {
    assert.equal(getWindowWith([], { isDependable: true }).score, 80);
  });

  it('is worth after two users saw it', () => {
    assert.equal(
      getWindowWith([createReport('a', true), createReport('b', true)]).verdict,
      'worth',
    );
  });

  it('decays as reports age', () => {
    assert.equal(
      getWindowWith([createReport('a', true, 4), createReport('b', true, 4)])
        .score,
      60,
    );
  });

  it('falls after a report of nothing', () => {
    assert.equal(getWindowWith([createReport('a', false)]).verdict, 'unlikely');
  });

  it('ignores a report that is 7 days old', () => {
    assert.equal(
      getWindowWith([createReport('a', true, 7)]).evidence.seenCount,
      0,
    );
  });

  it('is never worth on the reports of one user', () => {
    checkProperty(
      fc.property(
        fc.array(fc.double({ min: 0, max: 7, noNaN: true })),
        (agesDays) => {
          assert.notEqual(
            getWindowWith(
              agesDays.map((ageDays) => createReport('a', true, ageDays)),
            ).verdict,
            'worth',
          );
        },
      ),
    );
  });
});
