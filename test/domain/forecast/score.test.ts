import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getDarknessFactor,
  getMoonFactor,
} from '@earthshine/domain/forecast/factors';
import { computeScore, getVerdict } from '@earthshine/domain/forecast/score';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import {
  createSite,
  getFirstWindow,
} from '../../support/domain/forecastFixtures';

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const moonlessFactors = fc.record({
  season: fraction,
  darkness: fraction,
  clarity: fraction,
  signal: fraction,
  moon: fc.constant(1),
});

describe('computeScore', () => {
  it('rounds 100 times the product of the factors', () => {
    assert.equal(
      computeScore({
        season: 0.5,
        darkness: 0.9,
        clarity: 0.8,
        signal: 0.7,
        moon: 1,
      }),
      25,
    );
  });

  it('applies the moon penalty to the rounded score', () => {
    checkProperty(
      fc.property(moonlessFactors, (factors) => {
        assert.equal(
          computeScore({ ...factors, moon: 0.6 }),
          Math.round(computeScore(factors) * 0.6),
        );
      }),
    );
  });

  it('never rises when clarity falls', () => {
    checkProperty(
      fc.property(moonlessFactors, fraction, (factors, scale) => {
        assert.ok(
          computeScore({ ...factors, clarity: factors.clarity * scale }) <=
            computeScore(factors),
        );
      }),
    );
  });
});

it('changes the verdict at 40 and at 70', () => {
  assert.deepEqual([39, 40, 69, 70].map(getVerdict), [
    'unlikely',
    'possible',
    'possible',
    'worth',
  ]);
});

it('scales darkness linearly from the horizon to −18°', () => {
  assert.deepEqual([10, -9, -18, -40].map(getDarknessFactor), [0, 0.5, 1, 1]);
});

describe('the moon factor', () => {
  for (const [illuminationPct, altitudeDeg, expected] of [
    [51, 1, 0.6],
    [50, 40, 1],
    [100, -1, 1],
  ]) {
    it(`is ${expected} at ${illuminationPct}% and ${altitudeDeg}°`, () => {
      assert.equal(getMoonFactor({ illuminationPct, altitudeDeg }), expected);
    });
  }

  it('does not apply without requiresDark', () => {
    const window = getFirstWindow(
      { timeOfDay: ['night'] },
      { moon: { illuminationPct: 100, altitudeDeg: 50 } },
    );

    assert.equal(window.score, 100);
  });
});

describe('the season factor', () => {
  it('halves the score in a shoulder month', () => {
    assert.equal(
      getFirstWindow({ seasonMonths: [1, 2], peakMonths: [2] }).score,
      50,
    );
  });

  it('leaves no window out of season', () => {
    assert.equal(
      getFirstWindow({ seasonMonths: [6], peakMonths: [6] }),
      undefined,
    );
  });

  it("prefers the site's months to the entry's", () => {
    const sites = [createSite({ seasonMonths: [1], peakMonths: [1] })];

    assert.equal(
      getFirstWindow({ seasonMonths: [6], peakMonths: [6], sites }).score,
      100,
    );
  });
});

describe('weather', () => {
  const getWindowIn = (weather, fields = {}) =>
    getFirstWindow(fields, { getWeather: () => weather });

  it('weights cloud cover by factorWeights.cloud', () => {
    assert.equal(
      getWindowIn({ cloudCoverPct: 80 }, { factorWeights: { cloud: 0.25 } })
        .score,
      80,
    );
  });

  it('is clouded only above 70% cover', () => {
    assert.deepEqual(
      [70, 71].map((cloudCoverPct) => getWindowIn({ cloudCoverPct }).caveats),
      [[], ['clouded']],
    );
  });

  it('reduces the score in fog, and names the cause', () => {
    const { score, conditions } = getWindowIn({ visibilityM: 500 });

    assert.deepEqual([score, conditions.obstruction], [25, 'fog']);
  });

  it('reduces the score in heavy rain, and names the cause', () => {
    const { score, conditions } = getWindowIn({ precipitationMmPerHour: 7.5 });

    assert.deepEqual([score, conditions.obstruction], [50, 'rain']);
  });

  it('ignores fog when factorWeights.visibility is 0', () => {
    assert.equal(
      getWindowIn({ visibilityM: 50 }, { factorWeights: { visibility: 0 } })
        .score,
      100,
    );
  });
});
