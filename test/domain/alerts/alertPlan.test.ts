import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import {
  CONJUNCTION,
  createAlert,
  createPlan,
  createWindow,
  ECLIPSE,
  listNewAlerts,
  OPENING,
  SHOWER,
} from '../../support/domain/alertFixtures';

describe('eligibility', () => {
  for (const [name, fields] of [
    ['below the minimum verdict', { score: 69 }],
    ['outside the radius', { distanceKm: 151 }],
    [
      'that is neither followed nor rare',
      { phenomenon: { id: 'geese', rarity: 'annual' } },
    ],
    [
      'based on estimated Kp',
      { evidence: { kind: 'aurora', kpSource: 'estimate' } },
    ],
    [
      'of a rare entry that nobody has reported',
      { ...ECLIPSE, evidence: { kind: 'sightingReports', seenCount: 0 } },
    ],
  ]) {
    it(`offers nothing for a window ${name}`, () => {
      assert.deepEqual(listNewAlerts([createWindow(12, fields)]), []);
    });
  }

  it('offers nothing more than 36 h ahead', () => {
    assert.deepEqual(listNewAlerts([createWindow(39, ECLIPSE)]), []);
  });

  it('offers nothing of a kind that is switched off', () => {
    assert.deepEqual(
      listNewAlerts([createWindow(12, ECLIPSE)], [], {
        kinds: ['windowApproaching'],
      }),
      [],
    );
  });

  it('alerts followers of the entry that replaces theirs', () => {
    const phenomenon = {
      id: 'superpod',
      rarity: 'annual',
      replacesIds: ['whales'],
    };
    const windows = [
      createWindow(12),
      createWindow(12, { phenomenon, score: 70 }),
    ];

    assert.deepEqual(listNewAlerts(windows), ['windowApproaching superpod:0']);
  });
});

describe('a stored alert', () => {
  it('is kept when its window moves by 10 minutes', () => {
    const plan = createPlan(
      [createWindow(12 + 1 / 6)],
      [createAlert(createWindow(12))],
    );

    assert.deepEqual(plan, { revokedIds: [], newAlerts: [] });
  });

  it('is revoked when its window moves by 3 h', () => {
    const plan = createPlan(
      [createWindow(15)],
      [createAlert(createWindow(12))],
    );

    assert.deepEqual(plan, { revokedIds: ['whales:0'], newAlerts: [] });
  });
});

describe('priority', () => {
  it('ranks decade, multiyear, followed window and season opening above score', () => {
    const windows = [OPENING, {}, CONJUNCTION, ECLIPSE].map((fields, index) =>
      createWindow(12, { ...fields, score: 90 - index }),
    );

    const winners = [2, 3, 4].flatMap((count) =>
      listNewAlerts(windows.slice(0, count)),
    );

    assert.deepEqual(winners, [
      'windowApproaching whales:0',
      'rareNearby conjunction:0',
      'rareNearby eclipse:0',
    ]);
  });

  it('prefers the higher score', () => {
    const windows = [
      createWindow(12),
      createWindow(15, { id: 'other-site', score: 81 }),
    ];

    assert.deepEqual(listNewAlerts(windows), ['windowApproaching other-site']);
  });

  it("ranks a shower's first good night as a followed window", () => {
    const windows = [
      createWindow(12),
      createWindow(20, { ...SHOWER, seasonKey: '1970-01', score: 95 }),
    ];

    assert.deepEqual(listNewAlerts(windows), ['windowApproaching perseids:0']);
  });

  it('prefers tonight to a slightly better night of the same entry', () => {
    const windows = [
      createWindow(20, SHOWER),
      createWindow(43, { ...SHOWER, score: 89 }),
    ];

    assert.deepEqual(listNewAlerts(windows), ['windowApproaching perseids:0']);
  });

  it("reserves the week's last alert for a better followed window", () => {
    const alerts = [-36, -12].map((hour) =>
      createAlert(createWindow(hour, SHOWER)),
    );
    const windows = [
      createWindow(12),
      createWindow(68, { ...SHOWER, score: 95 }),
    ];

    assert.deepEqual(listNewAlerts(windows, alerts), []);
  });

  it("reserves the week's last alert for a dated rare event", () => {
    const alerts = [-36, -12].map((hour) =>
      createAlert(createWindow(hour, SHOWER)),
    );

    assert.equal(listNewAlerts([createWindow(12)], alerts).length, 1);
    assert.deepEqual(
      listNewAlerts([createWindow(12), createWindow(108, ECLIPSE)], alerts),
      [],
    );
  });

  it('revokes a routine alert that blocks a rare event, and offers nothing yet', () => {
    const window = createWindow(12);

    const plan = createPlan(
      [window, createWindow(20, ECLIPSE)],
      [createAlert(window)],
    );

    assert.deepEqual(plan, { revokedIds: ['whales:0'], newAlerts: [] });
  });

  it('counts a revoked alert until its cancellation is confirmed', () => {
    const alert = createAlert(createWindow(12), 'windowApproaching', {
      isRevoked: true,
    });

    assert.deepEqual(listNewAlerts([createWindow(20, ECLIPSE)], [alert]), []);
  });
});

describe('a rare event within 24 h of an alert', () => {
  // The daily cap expires at 15:00.
  const pastAlert = createAlert(createWindow(-7));
  const longWindow = createWindow(12, { ...ECLIPSE, end: 16 * HOUR_MS });

  it('alerts when the cap expires', () => {
    const { newAlerts } = createPlan([longWindow], [pastAlert]);

    assert.deepEqual(
      newAlerts.map(({ fireAt }) => fireAt),
      [15 * HOUR_MS],
    );
  });

  it('keeps its delayed time at the next sync', () => {
    const alert = createAlert(longWindow, 'rareNearby', {
      fireAt: 15 * HOUR_MS,
    });

    assert.deepEqual(createPlan([longWindow], [pastAlert, alert]), {
      revokedIds: [],
      newAlerts: [],
    });
  });

  it('is dropped when under 30 minutes would remain', () => {
    const window = { ...longWindow, end: 15.4 * HOUR_MS };

    assert.deepEqual(listNewAlerts([window], [pastAlert]), []);
  });

  it('is not delayed into quiet hours', () => {
    assert.deepEqual(
      listNewAlerts([longWindow], [pastAlert], { quietStart: '15:00' }),
      [],
    );
  });
});
