import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  CONJUNCTION,
  createAlert,
  createWindow,
  listNewAlerts,
  OPENING,
  SHOWER,
} from '../../support/domain/alertFixtures';

it('announces a season on its first day, and then its windows', () => {
  const windows = [
    createWindow(12, OPENING),
    createWindow(36, { ...OPENING, score: 95 }),
  ];

  assert.deepEqual(listNewAlerts(windows), [
    'seasonOpening cranes:0',
    'windowApproaching cranes:1',
  ]);
});

it('announces a season once', () => {
  const alert = createAlert(createWindow(-900, OPENING), 'seasonOpening');

  assert.deepEqual(
    listNewAlerts([createWindow(12, OPENING)], [alert], {
      kinds: ['seasonOpening'],
    }),
    [],
  );
});

it('announces a rare occurrence once', () => {
  const alert = createAlert(createWindow(-60, CONJUNCTION), 'rareNearby');

  assert.deepEqual(listNewAlerts([createWindow(12, CONJUNCTION)], [alert]), []);
});

for (const [name, dayCount, score, expectedCount] of [
  ['does not repeat a steady sight within 10 days', 9, 89, 0],
  ['repeats a steady sight after 10 days', 10, 80, 1],
  ['repeats a steady sight that scores 10 points more', 1, 90, 1],
]) {
  it(name, () => {
    const alert = createAlert(createWindow(12 - 24 * dayCount, { score: 80 }));

    assert.equal(
      listNewAlerts([createWindow(12, { score })], [alert]).length,
      expectedCount,
    );
  });
}

it('alerts for each night of a meteor shower', () => {
  const alert = createAlert(createWindow(-4, SHOWER));

  assert.deepEqual(listNewAlerts([createWindow(20, SHOWER)], [alert]), [
    'windowApproaching perseids:0',
  ]);
});
