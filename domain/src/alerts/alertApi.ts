import { z } from 'zod';
import { phenomenonSummarySchema } from '../catalog/catalogApi';
import { verdictSchema } from '../forecast/score';
import { timeFormatSchema, unitsSchema } from '../format/formatOptions';
import { coordinatesSchema } from '../geo/coordinates';
import { isoTimeSchema } from '../time/isoTime';
import { alertKindSchema, pushTokenSchema } from './alertPrefs';

const MAX_REPORTED_ID_COUNT = 500;

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const alertIdsSchema = z.array(z.guid()).max(MAX_REPORTED_ID_COUNT).default([]);

/** What the phone has done with the alerts that it was sent. */
export const deliveryReportSchema = z.object({
  scheduledIds: alertIdsSchema,
  /** Only alerts that were never displayed. */
  cancelledIds: alertIdsSchema,
});
export type DeliveryReport = z.infer<typeof deliveryReportSchema>;

export const syncRequestSchema = z.object({
  ...coordinatesSchema.shape,
  ...deliveryReportSchema.shape,
  pushToken: pushTokenSchema,
  timeZone: z.string().refine(isTimeZone, 'expected an IANA time zone'),
  units: unitsSchema.default('metric'),
  timeFormat: timeFormatSchema.default('24h'),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const alertFieldsSchema = z.object({
  id: z.guid(),
  phenomenonId: z.string(),
  windowId: z.string(),
  kind: alertKindSchema,
  title: z.string(),
  body: z.string(),
});

export const alertPathSchema = alertFieldsSchema.pick({ id: true });

export const alertOfferSchema = alertFieldsSchema.extend({
  fireAt: isoTimeSchema,
  expiresAt: isoTimeSchema,
  isRevoked: z.boolean(),
  /** The entries whose followers the phenomenon inherits, so that an offline unfollow can cancel the alert. */
  replacesIds: z.array(z.string()).optional(),
});
export type AlertOffer = z.infer<typeof alertOfferSchema>;

export const syncResponseSchema = z.object({
  /** Lets a phone whose clock is wrong convert the times of `items`. */
  serverTime: isoTimeSchema,
  items: z.array(alertOfferSchema),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

const inboxItemSchema = alertFieldsSchema.extend({
  userId: z.string(),
  sentAt: isoTimeSchema,
  opened: z.boolean(),
  phenomenon: phenomenonSummarySchema,
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxSchema = z.object({ items: z.array(inboxItemSchema) });

export const followListSchema = z.object({
  items: z.array(
    z.object({
      userId: z.string(),
      phenomenonId: z.string(),
      createdAt: isoTimeSchema,
      phenomenon: phenomenonSummarySchema,
      bestVerdict: verdictSchema,
    }),
  ),
});
