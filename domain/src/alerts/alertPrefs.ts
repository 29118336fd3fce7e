import { z } from 'zod';
import { verdictSchema } from '../forecast/score';
import { radiusKmSchema } from '../geo/radius';

export const alertKindSchema = z.enum([
  'seasonOpening',
  'windowApproaching',
  'rareNearby',
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const ALERT_KIND_LABELS: Record<AlertKind, string> = {
  seasonOpening: 'A season opens',
  windowApproaching: 'A good window is coming',
  rareNearby: 'Something rare is nearby',
};

const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:MM, from 00:00 to 23:59');

export const pushTokenSchema = z
  .string()
  .regex(/^[!-~]{1,255}$/, 'expected 1 to 255 visible ASCII characters');

export const alertPrefsSchema = z.object({
  enabled: z.boolean(),
  kinds: z.array(alertKindSchema).overwrite((kinds) => [...new Set(kinds)]),
  quietStart: clockTimeSchema,
  quietEnd: clockTimeSchema,
  radiusKm: radiusKmSchema,
  minVerdict: verdictSchema,
  /** Identifies the user's one alert device. */
  pushToken: pushTokenSchema.nullable(),
});
export type AlertPrefs = z.infer<typeof alertPrefsSchema>;

/** The body of `PUT /prefs`. An omitted field keeps its value. */
export const alertPrefsChangesSchema = alertPrefsSchema.partial();

export const DEFAULT_ALERT_PREFS: AlertPrefs = {
  enabled: false,
  kinds: alertKindSchema.options,
  quietStart: '23:00',
  quietEnd: '07:00',
  radiusKm: 150,
  minVerdict: 'worth',
  pushToken: null,
};

export function isAlertDevice(
  prefs: AlertPrefs,
  pushToken: string | null,
): boolean {
  return prefs.enabled && prefs.pushToken === pushToken;
}
