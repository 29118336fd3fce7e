import type { Phenomenon, Rarity } from '../catalog/phenomenon';
import type { SignalEvidence } from '../forecast/signalEvidence';
import type { Interval } from '../time/interval';
import type { TimeZoneRules } from '../time/timeZone';
import type { AlertKind, AlertPrefs } from './alertPrefs';

/** What the alert rules need to know of a viewing window. */
export interface AlertWindow extends Interval {
  id: string;
  phenomenon: Pick<Phenomenon, 'id' | 'rarity' | 'replacesIds'>;
  observingDay: number;
  /** See `getOpeningSeasonKey`. */
  seasonKey: string | null;
  distanceKm: number;
  score: number;
  evidence: SignalEvidence;
}

/** One user at the time of a sync. */
export interface AlertContext {
  now: number;
  prefs: AlertPrefs;
  followedIds: string[];
  /** The phone's time zone. */
  timeZoneRules: TimeZoneRules;
}

export interface Alert {
  phenomenonId: string;
  rarity: Rarity;
  windowId: string;
  observingDay: number;
  seasonKey: string | null;
  kind: AlertKind;
  fireAt: number;
}

/** An offered or scheduled alert. It counts against the caps even when it is revoked. */
export interface StoredAlert extends Alert {
  id: string;
  pushToken: string;
  state: 'offered' | 'scheduled';
  isRevoked: boolean;
}
