import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getHorizontalPosition } from '@earthshine/domain';
import { LocalSky } from '@earthshine/domain/sky/LocalSky';
import {
  getTargetStatus,
  listRisings,
} from '@earthshine/domain/sky/riseAndSet';
import { getSkyTarget } from '@earthshine/domain/sky/skyTargets';
import { HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';

const VIENNA = { lat: 48.2, lon: 16.37 };
const MOONRISE_TIME = Date.parse('2020-05-13T01:48:00+02:00');
const MOONSET_TIME = Date.parse('2020-05-13T10:34:00+02:00');

function createSky(minutesFromMoonrise) {
  return new LocalSky(VIENNA, MOONRISE_TIME + minutesFromMoonrise * MINUTE_MS);
}

it('finds the next moonrise and moonset within 2 min', () => {
  const { nextRise, nextSet } = getTargetStatus(
    getSkyTarget('moon'),
    createSky(-100),
  );

  assert.ok(Math.abs(nextRise.time - MOONRISE_TIME) < 2 * MINUTE_MS);
  assert.ok(Math.abs(nextSet.time - MOONSET_TIME) < 2 * MINUTE_MS);
});

for (const [skyObjectId, isAboveHorizon] of [
  ['polaris', true],
  ['canopus', false],
]) {
  it(`finds no horizon crossing for ${skyObjectId} at Vienna`, () => {
    const status = getTargetStatus(getSkyTarget(skyObjectId), createSky(0));

    assert.deepEqual(
      [status.isAboveHorizon, status.nextRise, status.nextSet],
      [isAboveHorizon, null, null],
    );
  });
}

for (const [minutesFromMoonrise, isListed] of [
  [-65, false],
  [-55, true],
  [-5, true],
  [5, false],
]) {
  it(`${isListed ? 'lists' : 'omits'} the moon ${minutesFromMoonrise} min from moonrise`, () => {
    const risings = listRisings(createSky(minutesFromMoonrise));

    assert.equal(
      risings.some(({ target }) => target.id === 'moon'),
      isListed,
    );
  });
}

it('lists only objects that reach the horizon within the hour', () => {
  checkProperty(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.nat(8760),
      (lat, hour) => {
        const sky = new LocalSky(
          { lat, lon: 0 },
          MOONRISE_TIME + hour * HOUR_MS,
        );

        for (const { target, time } of listRisings(sky)) {
          const { altitudeDeg } = getHorizontalPosition(
            target.id,
            sky.observer,
            time,
          );
          assert.ok(time >= sky.time && time <= sky.time + HOUR_MS);
          assert.ok(Math.abs(altitudeDeg) < 0.3);
        }
      },
    ),
    50,
  );
});
