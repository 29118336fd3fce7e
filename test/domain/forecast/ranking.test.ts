import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  compareForecastItems,
  findBetterWindow,
  findNextWindow,
  findTodayWindow,
} from '@earthshine/domain/forecast/ranking';
import { HOUR_MS } from '@earthshine/domain/time/durations';

const NOW = 0;

function createWindow(startHour, endHour, score = 50) {
  return {
    start: startHour * HOUR_MS,
    end: endHour * HOUR_MS,
    peak: { score },
  };
}

describe('findNextWindow', () => {
  it('prefers a window that is under way', () => {
    const windows = [createWindow(-1, 1), createWindow(20, 22, 90)];

    assert.equal(findNextWindow({ windows, distanceKm: 0 }, NOW), windows[0]);
  });

  it('skips a window with under 30 minutes left', () => {
    const windows = [createWindow(-1, 0.4), createWindow(20, 22)];

    assert.equal(findNextWindow({ windows, distanceKm: 0 }, NOW), windows[1]);
  });

  it('skips a window that ends before its site can be reached', () => {
    const windows = [createWindow(-1, 1.5), createWindow(20, 22)];

    assert.equal(findNextWindow({ windows, distanceKm: 140 }, NOW), windows[1]);
  });

  it('keeps a nearly ended window when none follows within 24 h', () => {
    const windows = [createWindow(-1, 0.4), createWindow(25, 26)];

    assert.equal(findNextWindow({ windows, distanceKm: 0 }, NOW), windows[0]);
  });
});

describe('findTodayWindow', () => {
  const getBestDistanceKm = (...sites) =>
    findTodayWindow(
      sites.map(([distanceKm, score]) => ({
        distanceKm,
        windows: [createWindow(1, 2, score)],
      })),
      NOW,
    ).siteForecast.distanceKm;

  it('chooses the site with the highest score', () => {
    assert.equal(getBestDistanceKm([10, 50], [200, 80]), 200);
  });

  it('chooses the nearer of two equal sites', () => {
    assert.equal(getBestDistanceKm([200, 50], [10, 50]), 10);
  });
});

describe('findBetterWindow', () => {
  for (const [currentScore, laterScore, expected] of [
    [50, 70, 70],
    [50, 69, undefined],
    [5, 39, undefined],
  ]) {
    it(`returns ${expected} for ${laterScore} after ${currentScore}`, () => {
      const windows = [
        createWindow(1, 2, currentScore),
        createWindow(25, 26, laterScore),
      ];

      assert.equal(
        findBetterWindow([{ distanceKm: 0, windows }], windows[0])?.peak.score,
        expected,
      );
    });
  }
});

it('orders items by score, then rarity, then distance', () => {
  const expected = [
    [90, 'annual', 300],
    [60, 'decade', 200],
    [60, 'multiyear', 100],
    [60, 'annual', 10],
    [60, 'annual', 20],
  ].map(([score, rarity, distanceKm]) => ({
    window: { score },
    phenomenon: { rarity },
    distanceKm,
  }));

  assert.deepEqual(expected.toReversed().sort(compareForecastItems), expected);
});
