import type { InboxItem } from '@earthshine/domain/alerts/alertApi';
import { alertPrefsChangesSchema } from '@earthshine/domain/alerts/alertPrefs';
import type { FollowedPhenomenon } from '@earthshine/domain/alerts/bestVerdict';
import { isQuietTime } from '@earthshine/domain/alerts/quietHours';
import { phenomenonSummarySchema } from '@earthshine/domain/catalog/catalogApi';
import { toOffsetDateTime } from '@earthshine/domain/time/timeZone';
import { z } from 'zod';
import type { ScheduledAlert } from '../services/alertServices';
import type { LocaleService } from '../services/coreServices';

/** What the user has changed, and the server has not confirmed yet. */
export const alertChangesSchema = z.object({
  prefs: alertPrefsChangesSchema,
  /** At most one per phenomenon. */
  follows: z.array(
    z.object({ phenomenon: phenomenonSummarySchema, isFollowed: z.boolean() }),
  ),
  openedIds: z.array(z.string()),
});
export type AlertChanges = z.infer<typeof alertChangesSchema>;

export const NO_CHANGES: AlertChanges = {
  prefs: {},
  follows: [],
  openedIds: [],
};

function hasFollowChange(
  { follows }: AlertChanges,
  phenomenonId: string,
): boolean {
  return follows.some(({ phenomenon }) => phenomenon.id === phenomenonId);
}

export function mergeChanges(
  earlier: AlertChanges,
  later: AlertChanges,
): AlertChanges {
  return {
    prefs: { ...earlier.prefs, ...later.prefs },
    follows: [
      ...earlier.follows.filter(
        ({ phenomenon }) => !hasFollowChange(later, phenomenon.id),
      ),
      ...later.follows,
    ],
    openedIds: [...earlier.openedIds, ...later.openedIds],
  };
}

/** Returns the followed phenomena by name. */
export function applyFollowChanges(
  phenomena: FollowedPhenomenon[],
  changes: AlertChanges,
): FollowedPhenomenon[] {
  return [
    ...phenomena.filter(({ id }) => !hasFollowChange(changes, id)),
    ...changes.follows
      .filter(({ isFollowed }) => isFollowed)
      .map(({ phenomenon }) => phenomenon),
  ].sort((first, second) => first.name.localeCompare(second.name));
}

export function applyInboxChanges(
  items: InboxItem[],
  { openedIds }: AlertChanges,
): InboxItem[] {
  return items.map((item) => ({
    ...item,
    opened: item.opened || openedIds.includes(item.id),
  }));
}

function isUnfollowed(
  { kind, phenomenonId, replacesIds = [] }: ScheduledAlert,
  { follows }: AlertChanges,
): boolean {
  return (
    kind !== 'rareNearby' &&
    follows.some(
      ({ phenomenon, isFollowed }) =>
        !isFollowed && [phenomenonId, ...replacesIds].includes(phenomenon.id),
    )
  );
}

/** Returns true when the phone can tell without the server that `changes` exclude `alert`. */
export function isExcludedByChanges(
  alert: ScheduledAlert,
  changes: AlertChanges,
  locale: LocaleService,
): boolean {
  const { enabled, kinds, quietStart, quietEnd } = changes.prefs;
  const fireAt = Date.parse(alert.fireAt);
  const localDateTime = toOffsetDateTime(
    fireAt,
    locale.getUtcOffsetMinutes(fireAt),
  );
  return (
    enabled === false ||
    (kinds !== undefined && !kinds.includes(alert.kind)) ||
    (quietStart !== undefined &&
      quietEnd !== undefined &&
      isQuietTime(localDateTime, { quietStart, quietEnd })) ||
    isUnfollowed(alert, changes)
  );
}
