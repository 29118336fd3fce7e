import assert from 'node:assert/strict';
import { it } from 'node:test';
import { listSunMoonEvents } from '@earthshine/domain';
import { DAY_MS, SECOND_MS } from '@earthshine/domain/time/durations';
import {
  Body,
  Observer,
  SearchAltitude,
  SearchRiseSet,
} from 'astronomy-engine';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import { BRISTOL } from '../../support/positions';

const START = Date.parse('2027-01-08T00:00:00Z');
const startArbitrary = fc.integer({ min: START, max: START + 730 * DAY_MS });

function createObserverArbitrary(maxLat) {
  return fc.record({
    lat: fc.integer({ min: -maxLat, max: maxLat }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
}

/** Uses the library's search on the full ephemeris. Without `altitudeDeg`, it finds a rise or set. */
function searchEventTime({ lat, lon }, start, [body, direction, altitudeDeg]) {
  const searchArguments = [
    body,
    new Observer(lat, lon, 0),
    direction,
    new Date(start),
    2,
  ];
  const result =
    altitudeDeg === undefined
      ? SearchRiseSet(...searchArguments)
      : SearchAltitude(...searchArguments, altitudeDeg);
  return result.date.getTime();
}

for (const [kind, definition] of Object.entries({
  darknessEnd: [Body.Sun, 1, -18],
  civilDawn: [Body.Sun, 1, -6],
  morningGoldenHourStart: [Body.Sun, 1, -4],
  sunrise: [Body.Sun, 1],
  morningGoldenHourEnd: [Body.Sun, 1, 6],
  eveningGoldenHourStart: [Body.Sun, -1, 6],
  sunset: [Body.Sun, -1],
  eveningGoldenHourEnd: [Body.Sun, -1, -4],
  civilDusk: [Body.Sun, -1, -6],
  darknessStart: [Body.Sun, -1, -18],
  moonrise: [Body.Moon, 1],
  moonset: [Body.Moon, -1],
})) {
  it(`finds ${kind} within 5 s of an uninterpolated search`, () => {
    checkProperty(
      fc.property(
        createObserverArbitrary(47),
        startArbitrary,
        (observer, start) => {
          const { time } = listSunMoonEvents(
            observer,
            start,
            start + 2 * DAY_MS,
          ).find((event) => event.kind === kind);

          return (
            Math.abs(time - searchEventTime(observer, start, definition)) <
            5 * SECOND_MS
          );
        },
      ),
      20,
    );
  });
}

it('returns the same events for a range and for its two parts', () => {
  checkProperty(
    fc.property(
      createObserverArbitrary(90),
      startArbitrary,
      fc.nat(DAY_MS),
      (observer, start, splitOffsetMs) => {
        const [middle, end] = [start + splitOffsetMs, start + DAY_MS];

        assert.deepEqual(
          [
            ...listSunMoonEvents(observer, start, middle),
            ...listSunMoonEvents(observer, middle, end),
          ],
          listSunMoonEvents(observer, start, end),
        );
      },
    ),
    50,
  );
});

it('includes an event at start and excludes one at end', () => {
  const [first, second] = listSunMoonEvents(BRISTOL, START, START + DAY_MS);

  assert.deepEqual(listSunMoonEvents(BRISTOL, first.time, second.time), [
    first,
  ]);
});
