import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isWithinCaps } from '@earthshine/domain/alerts/caps';
import { getFireTime } from '@earthshine/domain/alerts/fireTime';
import { skipQuietHours } from '@earthshine/domain/alerts/quietHours';
import { getOpeningSeasonKey } from '@earthshine/domain/alerts/seasonOpening';
import { HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { MONTHS } from '@earthshine/domain/time/months';
import { toLocalDateTime } from '@earthshine/domain/time/timeZone';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';

const SPRING_CHANGE = Date.parse('2027-03-28T01:00Z');
const AUTUMN_CHANGE = Date.parse('2027-10-31T01:00Z');
const LONDON_RULES = {
  timeZone: 'Europe/London',
  utcOffsets: [
    { startsAt: 0, offsetMinutes: 0 },
    { startsAt: SPRING_CHANGE, offsetMinutes: 60 },
    { startsAt: AUTUMN_CHANGE, offsetMinutes: 0 },
  ],
};
const NIGHT = { quietStart: '23:00', quietEnd: '07:00' };

function parseTime(monthDayTime) {
  return monthDayTime && Date.parse(`2027-${monthDayTime}Z`);
}

describe('isWithinCaps', () => {
  for (const [name, hours, expected] of [
    ['23 h after an alert', [-23], false],
    ['23 h before an alert', [23], false],
    ['exactly 24 h from its neighbors', [-24, 24], true],
    ['as the fourth in 7 days', [-100, -30, 67], false],
    ['when four span exactly 7 days', [-100, -30, 68], true],
    ['after a merged history that exceeds a cap', [-50, -49], true],
  ]) {
    it(`returns ${expected} ${name}`, () => {
      assert.equal(
        isWithinCaps(
          0,
          hours.map((hour) => hour * HOUR_MS),
        ),
        expected,
      );
    });
  }

  it('keeps both caps in whatever order alerts are added', () => {
    checkProperty(
      fc.property(fc.array(fc.nat(500), { minLength: 30 }), (hours) => {
        const times = [];
        for (const hour of hours) {
          if (isWithinCaps(hour * HOUR_MS, times)) {
            times.push(hour * HOUR_MS);
          }
        }
        const countFrom = (start, hourCount) =>
          times.filter(
            (time) => time >= start && time < start + hourCount * HOUR_MS,
          ).length;
        return times.every(
          (time) => countFrom(time, 24) === 1 && countFrom(time, 168) <= 3,
        );
      }),
    );
  });
});

describe('getFireTime', () => {
  for (const [name, now, [start, end], expected] of [
    [
      'fires 2 h before the window',
      '01-08T09:00',
      ['01-08T20:00', '01-08T22:00'],
      '01-08T18:00',
    ],
    [
      'fires at once while 30 minutes remain',
      '01-08T21:30',
      ['01-08T20:00', '01-08T22:00'],
      '01-08T21:30',
    ],
    [
      'drops a window with 29 minutes left',
      '01-08T21:31',
      ['01-08T20:00', '01-08T22:00'],
      null,
    ],
    [
      'holds an alert across midnight',
      '01-08T09:00',
      ['01-09T01:00', '01-09T08:00'],
      '01-09T07:00',
    ],
    [
      'drops a window that ends with quiet hours',
      '01-08T09:00',
      ['01-09T01:00', '01-09T07:00'],
      null,
    ],
    [
      'holds until 07:00 summer time when the clocks go forward',
      '03-27T09:00',
      ['03-28T01:30', '03-28T09:00'],
      '03-28T06:00',
    ],
    [
      'holds until 07:00 winter time when the clocks go back',
      '10-30T09:00',
      ['10-31T00:30', '10-31T09:00'],
      '10-31T07:00',
    ],
  ]) {
    it(name, () => {
      const window = { start: parseTime(start), end: parseTime(end) };

      assert.equal(
        getFireTime(window, parseTime(now), NIGHT, LONDON_RULES),
        parseTime(expected),
      );
    });
  }
});

describe('skipQuietHours', () => {
  it('matches a minute-by-minute search around a daylight saving change', () => {
    const clockTime = fc.constantFrom(
      '00:00',
      '01:00',
      '01:20',
      '01:40',
      '02:00',
      '03:00',
      '23:00',
    );
    checkProperty(
      fc.property(
        fc.constantFrom(SPRING_CHANGE, AUTUMN_CHANGE),
        fc.integer({ min: -150, max: 150 }),
        clockTime,
        clockTime,
        (changeTime, minute, quietStart, quietEnd) => {
          const isQuiet = (time) => {
            const text = toLocalDateTime(time, LONDON_RULES).format('HH:mm');
            return quietStart <= quietEnd
              ? text >= quietStart && text < quietEnd
              : text >= quietStart || text < quietEnd;
          };
          const time = changeTime + minute * MINUTE_MS;
          let expected = time;
          while (isQuiet(expected)) {
            expected += MINUTE_MS;
          }
          assert.equal(
            skipQuietHours(time, { quietStart, quietEnd }, LONDON_RULES),
            expected,
          );
        },
      ),
    );
  });
});

describe('getOpeningSeasonKey', () => {
  const winter = { seasonMonths: [11, 12, 1, 2], peakMonths: [1, 2] };

  it('gives one key to a season across New Year', () => {
    const keys = ['2026-11-20', '2027-01-31'].map((date) =>
      getOpeningSeasonKey(winter, Date.parse(date), 0),
    );

    assert.deepEqual(keys, ['2026-11', '2026-11']);
  });

  it('returns null after the first peak month', () => {
    assert.equal(
      getOpeningSeasonKey(winter, Date.parse('2027-02-01'), 0),
      null,
    );
  });

  it('returns null for a year-round entry', () => {
    const season = { seasonMonths: MONTHS, peakMonths: [6] };

    assert.equal(
      getOpeningSeasonKey(season, Date.parse('2027-01-08'), 0),
      null,
    );
  });
});
