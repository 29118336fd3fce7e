import { act, screen, waitFor } from '@testing-library/react-native';
import { saveAlertPrefs, saveFollow } from '../../../src/api/alerts';
import { loadHeadlessRuntime, startGuestSession } from './accountActions';
import { pressButton } from './screenActions';
import { createOnboardedPhone } from './TestPhone';
import { setConditions } from './testServer';

/** 10:00 in Tromsø, hours before that evening's aurora alert. */
export const MORNING = '2027-01-08T09:00:00Z';
/** After that alert, and before the next day's. */
export const EVENING = '2027-01-08T18:00:00Z';

/** Returns a phone in Tromsø, at `MORNING`, whose user follows the northern lights. It has not synced. */
export async function createFollowingPhone(startSession = startGuestSession) {
  await setConditions({ now: MORNING });
  const phone = await createOnboardedPhone();
  await startSession(phone);
  const { authenticatedApi } = await loadHeadlessRuntime(phone);
  const pushToken = await phone.services.pushGateway.register();
  await saveAlertPrefs(authenticatedApi, { enabled: true, pushToken });
  await saveFollow(authenticatedApi, 'aurora-borealis', true);
  return phone;
}

/** With the app running, it resolves after every earlier sync. */
export function runBackgroundTask({ services }) {
  return services.backgroundSync.runTask(services);
}

/** Like `createFollowingPhone`, with alerts scheduled. */
export async function createScheduledPhone(startSession) {
  const phone = await createFollowingPhone(startSession);
  await runBackgroundTask(phone);
  expect(phone.services.notifications.scheduled).not.toEqual([]);
  return phone;
}

export async function advanceTime(phone, now) {
  await setConditions({ now });
  await act(async () => phone.services.notifications.fireDueAlerts());
}

export function waitForScheduledAlert({ services }) {
  return waitFor(() =>
    expect(services.notifications.scheduled).not.toEqual([]),
  );
}

export async function openAlertSettings() {
  await pressButton(/^Inbox/);
  await pressButton('Alert settings');
  await screen.findByText('Tell me when');
}

export async function launchAlertSettings(phone) {
  await phone.launchApp();
  await openAlertSettings();
  await screen.findByRole('switch', { name: 'Alerts', checked: true });
  await screen.findByRole('button', { name: 'Unfollow Northern lights' });
}
