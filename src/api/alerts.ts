import {
  type DeliveryReport,
  followListSchema,
  type InboxItem,
  inboxSchema,
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@earthshine/domain/alerts/alertApi';
import {
  type AlertPrefs,
  alertPrefsSchema,
} from '@earthshine/domain/alerts/alertPrefs';
import type { FollowedPhenomenon } from '@earthshine/domain/alerts/bestVerdict';
import { type ApiClient, hasErrorCode } from './client';

export async function fetchAlertPrefs(
  authenticatedApi: ApiClient,
): Promise<AlertPrefs> {
  const response = await authenticatedApi.get('/prefs');
  return alertPrefsSchema.parse(response.data);
}

export async function saveAlertPrefs(
  authenticatedApi: ApiClient,
  changes: Partial<AlertPrefs>,
): Promise<AlertPrefs> {
  const response = await authenticatedApi.put('/prefs', changes);
  return alertPrefsSchema.parse(response.data);
}

export async function fetchFollows(
  authenticatedApi: ApiClient,
): Promise<FollowedPhenomenon[]> {
  const response = await authenticatedApi.get('/follows');
  return followListSchema
    .parse(response.data)
    .items.map(({ phenomenon, bestVerdict }) => ({
      ...phenomenon,
      bestVerdict,
    }));
}

/** Ignores an entry that has left the catalog, which no retry could save. */
export async function saveFollow(
  authenticatedApi: ApiClient,
  phenomenonId: string,
  isFollowed: boolean,
): Promise<void> {
  try {
    await authenticatedApi.request({
      method: isFollowed ? 'PUT' : 'DELETE',
      url: `/follows/${phenomenonId}`,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}

export async function requestOffers(
  authenticatedApi: ApiClient,
  request: SyncRequest,
): Promise<SyncResponse> {
  const response = await authenticatedApi.post('/alerts/sync', request);
  return syncResponseSchema.parse(response.data);
}

export async function sendDeliveryReport(
  authenticatedApi: ApiClient,
  report: DeliveryReport,
): Promise<void> {
  await authenticatedApi.post('/alerts/report', report);
}

export async function fetchInbox(
  authenticatedApi: ApiClient,
): Promise<InboxItem[]> {
  const response = await authenticatedApi.get('/alerts');
  return inboxSchema.parse(response.data).items;
}

export async function saveAlertOpened(
  authenticatedApi: ApiClient,
  alertId: string,
): Promise<void> {
  await authenticatedApi.post(`/alerts/${alertId}/open`);
}
