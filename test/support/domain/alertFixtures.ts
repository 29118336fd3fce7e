import { planAlerts } from '@earthshine/domain/alerts/alertPlan';
import { DEFAULT_ALERT_PREFS } from '@earthshine/domain/alerts/alertPrefs';
import { HOUR_MS } from '@earthshine/domain/time/durations';

export const ECLIPSE = {
  phenomenon: { id: 'eclipse', rarity: 'decade' },
  evidence: { kind: 'eclipse' },
};
export const CONJUNCTION = {
  phenomenon: { id: 'conjunction', rarity: 'multiyear' },
  evidence: { kind: 'conjunction' },
};
export const OPENING = {
  phenomenon: { id: 'cranes', rarity: 'annual' },
  seasonKey: '1969-11',
};
export const SHOWER = {
  phenomenon: { id: 'perseids', rarity: 'annual' },
  evidence: { kind: 'meteorShower' },
};

/** By default a followed annual sight, `startHour` hours from now. */
export function createWindow(startHour, fields = {}) {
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

export function createAlert(window, kind = 'windowApproaching', fields = {}) {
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
export function createPlan(windows, alerts = [], prefs = {}) {
  return planAlerts(windows, alerts, {
    now: 0,
    prefs: {
      ...DEFAULT_ALERT_PREFS,
      enabled: true,
      pushToken: 'phone',
      ...prefs,
    },
    followedIds: ['whales', 'cranes', 'perseids'],
    timeZoneRules: { utcOffsets: [{ startsAt: 0, offsetMinutes: 0 }] },
  });
}

export function listNewAlerts(windows, alerts, prefs) {
  return createPlan(windows, alerts, prefs).newAlerts.map(
    ({ windowId, kind }) => `${kind} ${windowId}`,
  );
}
