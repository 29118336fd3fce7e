import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { planAlerts } from '@earthshine/domain/alerts/alertPlan';
import { DEFAULT_ALERT_PREFS } from '@earthshine/domain/alerts/alertPrefs';
import { HOUR_MS } from '@earthshine/domain/time/durations';

const ECLIPSE = {
  phenomenon: { id: 'eclipse', rarity: 'decade' },
  evidence: { kind: 'eclipse' },
};
const CONJUNCTION = {
  phenomenon: { id: 'conjunction', rarity: 'multiyear' },
  evidence: { kind: 'conjunction' },
};
const OPENING = {
  phenomenon: { id: 'cranes', rarity: 'annual' },
  seasonKey: '1969-11',
};

/** By default a followed annual sight, `startHour` hours from now. */
function createWindow(startHour, fields = {}) {
  const { phenomenon = { id: 'whales', rarity: 'annual' } } = fields;
  const observingDay = Math.floor(startHour / 24);
  return {
    id: `${phenomenon.id}:${observingDay}`,
    phenomenon,
    observingDay,
    start: startHour * HOUR_MS,
    end: (startHour + 2) * HOUR_MS,
    seasonKey: null,
    distanceKm: 10,
    score: 80,
    evidence: { kind: 'seasonal', cycleYear: null },
    ...fields,
  };
}

function createAlert(window, kind = 'windowApproaching', fields = {}) {
  return {
    id: window.id,
    pushToken: 'phone',
    phenomenonId: window.phenomenon.id,
    rarity: window.phenomenon.rarity,
    windowId: window.id,
    observingDay: window.observingDay,
    seasonKey: window.seasonKey,
    kind,
    fireAt: window.start - 2 * HOUR_MS,
    state: 'scheduled',
    isRevoked: false,
    ...fields,
  };
}

/** Plans at midnight UTC. */
function createPlan(windows, alerts = [], prefs = {}) {
  return planAlerts(windows, alerts, {
    now: 0,
    prefs: {
      ...DEFAULT_ALERT_PREFS,
      enabled: true,
      pushToken: 'phone',
      ...prefs,
    },
    followedIds: ['whales', 'cranes'],
    timeZoneRules: { utcOffsets: [{ startsAt: 0, offsetMinutes: 0 }] },
  });
}

function listNewAlerts(windows, alerts, prefs) {
  return createPlan(windows, alerts, prefs).newAlerts.map(
    ({ windowId, kind }) => `${kind} ${windowId}`,
  );
}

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

describe('repeats', () => {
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

    assert.deepEqual(
      listNewAlerts([createWindow(12, CONJUNCTION)], [alert]),
      [],
    );
  });

  it('keeps an alert whose window moves by 10 minutes', () => {
    const plan = createPlan(
      [createWindow(12 + 1 / 6)],
      [createAlert(createWindow(12))],
    );

    assert.deepEqual(plan, { revokedIds: [], newAlerts: [] });
  });

  it('revokes an alert whose window moves by 3 h', () => {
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

  it("reserves the week's last alert for a dated rare event", () => {
    const alerts = [-36, -12].map((hour) => createAlert(createWindow(hour)));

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
