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

it('alerts for each night of a meteor shower', () => {
  const alert = createAlert(createWindow(-4, SHOWER));

  assert.deepEqual(listNewAlerts([createWindow(20, SHOWER)], [alert]), [
    'windowApproaching perseids:0',
  ]);
});
