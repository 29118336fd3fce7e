import assert from 'node:assert/strict';
import { it } from 'node:test';
import { listSunMoonEvents } from '@earthshine/domain';
import { listClockDays } from '@earthshine/domain/fieldClock/clockDays';
import {
  getSkyState,
  listMoonlessDarkIntervals,
  listPhaseIntervals,
} from '@earthshine/domain/fieldClock/skySpans';
import { HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { addDays } from '@earthshine/domain/time/localDate';
import { toLocalDateTime } from '@earthshine/domain/time/timeZone';
import fc from 'fast-check';
import { getTimeZoneRules } from '../../../server/src/places/timeZoneRules';
import { checkProperty } from '../../support/checkProperty';
import { LONDON } from '../../support/positions';

const VIENNA = { lat: 48.2, lon: 16.37 };
const ZURICH = { lat: 47.4, lon: 8.45 };

function listDays(observer, timeZone, date) {
  return listClockDays(
    observer,
    getTimeZoneRules(timeZone, Date.parse(date)),
    date,
    3,
  );
}

function findEventTime({ events }, kind) {
  return events.find((event) => event.kind === kind)?.time;
}

function assertWithinTwoMinutes(time, expectedIsoTime) {
  assert.ok(
    Math.abs(time - Date.parse(expectedIsoTime)) <= 2 * MINUTE_MS,
    `expected ${expectedIsoTime}, received ${new Date(time).toJSON()}`,
  );
}

it('assigns a moonrise before 00:00 UTC to the local day', () => {
  const [{ calendarDay }] = listDays(VIENNA, 'Europe/Vienna', '2020-05-13');

  assertWithinTwoMinutes(
    findEventTime(calendarDay, 'moonrise'),
    '2020-05-13T01:48+02:00',
  );
  assertWithinTwoMinutes(
    findEventTime(calendarDay, 'moonset'),
    '2020-05-13T10:34+02:00',
  );
});

it('lists no moonset on a day without one', () => {
  const [{ calendarDay }] = listDays(ZURICH, 'Europe/Zurich', '2025-10-30');

  assert.equal(findEventTime(calendarDay, 'moonset'), undefined);
  assertWithinTwoMinutes(
    findEventTime(calendarDay, 'moonrise'),
    '2025-10-30T14:37+01:00',
  );
});

it('keeps the sun up, with no darkness, in polar day', () => {
  const [{ spans }] = listDays(
    { lat: 74.7, lon: -94.83 },
    'America/Resolute',
    '2024-06-11',
  );

  assert.ok(spans.every(({ isSunUp }) => isSunUp));
  assert.deepEqual(listPhaseIntervals(spans, 'darkness'), []);
});

it('keeps the sun down, with a dark interval, in polar night', () => {
  const [{ spans }] = listDays(
    { lat: -78.16, lon: 16.41 },
    'Antarctica/Troll',
    '2024-06-11',
  );

  assert.ok(spans.every(({ isSunUp }) => !isSunUp));
  assert.equal(listPhaseIntervals(spans, 'darkness').length, 1);
});

it('starts the moonless darkness at a moonset during the night', () => {
  const [day] = listDays(ZURICH, 'Europe/Zurich', '2025-10-30');

  assert.deepEqual(listMoonlessDarkIntervals(day.spans), [
    {
      start: findEventTime(day, 'moonset'),
      end: findEventTime(day, 'darknessEnd'),
    },
  ]);
});

for (const [date, hourCount] of [
  ['2027-03-28', 23],
  ['2027-10-31', 25],
]) {
  const days = listDays(LONDON, 'Europe/London', addDays(date, -1));

  it(`gives ${date} in London ${hourCount} hours`, () => {
    const { start, end } = days[1].calendarDay;

    assert.equal(end - start, hourCount * HOUR_MS);
  });

  it(`gives the timeline that ends on ${date} ${hourCount} hours`, () => {
    assert.equal(days[0].end - days[0].start, hourCount * HOUR_MS);
  });

  it(`puts each event around ${date} on exactly one timeline`, () => {
    const expectedEvents = listSunMoonEvents(
      LONDON,
      days[0].start,
      days[2].end,
    );

    assert.deepEqual(
      days.flatMap(({ events }) => events.map(({ kind }) => kind)),
      expectedEvents.map(({ kind }) => kind),
    );
  });

  it(`keeps the ticks on the local clock through ${date}`, () => {
    const rules = getTimeZoneRules('Europe/London', days[0].start);

    assert.deepEqual(
      days[0].tickTimes.map((time) => toLocalDateTime(time, rules).hour()),
      [15, 18, 21, 0, 3, 6, 9],
    );
  });
}

const dayArbitrary = fc
  .record({
    observer: fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    }),
    timeZone: fc.constantFrom(
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'America/Santiago',
      'Australia/Lord_Howe',
    ),
    dayOffset: fc.nat(365),
  })
  .map(({ observer, timeZone, dayOffset }) => ({
    observer,
    day: listDays(observer, timeZone, addDays('2027-01-01', dayOffset))[2],
  }));

it('covers any day with spans that have no gap or overlap', () => {
  checkProperty(
    fc.property(dayArbitrary, ({ day }) => {
      assert.deepEqual(
        [...day.spans.map(({ start }) => start), day.end],
        [day.start, ...day.spans.map(({ end }) => end)],
      );
    }),
    50,
  );
});

it('gives each span the state of the sky at its middle', () => {
  checkProperty(
    fc.property(dayArbitrary, ({ observer, day }) => {
      for (const { start, end, ...state } of day.spans) {
        assert.deepEqual(state, getSkyState(observer, (start + end) / 2));
      }
    }),
    100,
  );
});
