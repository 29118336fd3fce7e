import { MONTHS } from '@earthshine/domain/time/months';
import { toOffsetDateTime } from '@earthshine/domain/time/timeZone';
import fc from 'fast-check';
import { listTripSections } from '../../../src/screens/TripList/tripSections';
import { getTripTiming } from '../../../src/stores/trip/tripTiming';
import { checkProperty } from '../../support/checkProperty';

const NOW = Date.parse('2027-01-08T12:00:00Z');

function createDate(kind, bestAt, offsetMinutes = 0) {
  const timeZoneRules = { utcOffsets: [{ startsAt: 0, offsetMinutes }] };
  return { kind, bestAt, end: bestAt, timeZoneRules };
}

function getStart(nextDates, peakMonths = [3], now = NOW) {
  const season = { seasonMonths: MONTHS, peakMonths };
  const outlook = { season, nextDates, globalEclipses: [] };
  return getTripTiming({ outlook }, now, toOffsetDateTime(now, 0)).start;
}

it('uses the first peak month from the current month on', () => {
  const times = fc.integer({ min: NOW, max: Date.parse('2030-01-01') });
  checkProperty(
    fc.property(
      fc.subarray(MONTHS, { minLength: 1 }),
      times,
      (peakMonths, now) => {
        let expectedStart = toOffsetDateTime(now, 0).startOf('month');
        while (!peakMonths.includes(expectedStart.month() + 1)) {
          expectedStart = expectedStart.add(1, 'month');
        }
        expect(getStart(null, peakMonths, now).format()).toBe(
          expectedStart.format(),
        );
      },
    ),
  );
});

it('prefers a spring tide in a peak month to an earlier one', () => {
  const dates = [
    createDate('tide', '2027-01-23'),
    createDate('tide', '2027-03-23'),
  ];

  expect(getStart(dates).format('YYYY-MM-DD')).toBe('2027-03-23');
});

it('lists a run of days that is past its middle under the current month', () => {
  const date = {
    ...createDate('sunAlignment', '2026-12-22'),
    end: '2027-01-16',
  };

  expect(getStart([date]).format('YYYY-MM')).toBe('2027-01');
});

it('skips a date that has passed', () => {
  const dates = [
    createDate('showerPeak', '2027-01-03'),
    createDate('showerPeak', '2028-01-04'),
  ];

  expect(getStart(dates, [1]).year()).toBe(2028);
});

it("uses the month in the site's time zone", () => {
  const dates = [createDate('eclipse', '2028-12-31T16:52:00Z', 9 * 60)];

  expect(getStart(dates).format('YYYY-MM')).toBe('2029-01');
});

it('gives no month to a cyclic entry whose stored dates have passed', () => {
  expect(getStart([createDate('cycleYear', '2026-03-15')])).toBeNull();
});

it('gives no month to a cyclic entry without an outlook', () => {
  const site = { id: 'princeton' };
  const detail = { rarity: 'multiYear', peakMonths: [5], sites: [site] };

  const timing = getTripTiming(
    { detail, site, outlook: null },
    NOW,
    toOffsetDateTime(NOW, 0),
  );

  expect(timing.kind).toBe('unknown');
});

it('says so when a season does not come every year', () => {
  const season = { seasonMonths: MONTHS, peakMonths: [3] };
  const item = {
    phenomenon: { rarity: 'decade' },
    outlook: { season, nextDates: null, globalEclipses: [] },
  };
  const timeZoneRules = { utcOffsets: [{ startsAt: 0, offsetMinutes: 0 }] };

  const [{ rows }] = listTripSections([item], { now: NOW, timeZoneRules });

  expect(rows[0].timingText).toBe('Best March, but only once a decade or less');
});
