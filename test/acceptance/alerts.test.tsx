import { HOUR_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { act, screen } from '@testing-library/react-native';
import {
  confirmDeletion,
  dumpPhoneStorage,
  openProfile,
  signInPhone,
} from '../support/app/accountActions';
import {
  advanceTime,
  createFollowingPhone,
  createScheduledPhone,
  MORNING,
  runBackgroundTask,
  waitForScheduledAlert,
} from '../support/app/alertActions';
import { pressButton } from '../support/app/screenActions';
import { launchOnboardedApp } from '../support/app/TestPhone';
import {
  queryDatabase,
  setConditions,
  testServer,
} from '../support/app/testServer';
import { openForecastCard } from '../support/app/todayActions';

async function fetchAuroraWindow() {
  const response = await fetch(
    `${testServer.url}/forecast/aurora-borealis?lat=69.7&lon=19&radiusKm=150`,
  );
  return (await response.json()).item.window;
}

it('check 6: one alert arrives 2 h before a followed worth window, and opens its detail', async () => {
  await setConditions({ now: MORNING });
  const fireAt = Date.parse((await fetchAuroraWindow()).start) - 2 * HOUR_MS;
  const phone = await launchOnboardedApp();
  const { notifications } = phone.services;
  await openForecastCard('Northern lights');
  await pressButton('Follow');
  await waitForScheduledAlert(phone);
  await pressButton('Back');

  await advanceTime(phone, toIsoTime(fireAt));
  await runBackgroundTask(phone);

  expect(notifications.displayed).toMatchObject([
    {
      title: 'Coming up: Northern lights',
      body: expect.stringContaining('Worth the trip'),
      displayedAt: fireAt,
    },
  ]);
  expect(screen.queryByText('Next 72 hours')).toBeNull();
  await act(async () => notifications.pressAlert(notifications.displayed[0]));
  expect(await screen.findByText('Next 72 hours')).toBeVisible();
  expect(
    screen.getByRole('heading', { name: 'Northern lights' }),
  ).toBeVisible();
});

it('check 7: a fourth qualifying window in a week sends no alert, and adds nothing to the inbox', async () => {
  const phone = await createFollowingPhone();
  for (const day of ['08', '09', '10', '11']) {
    await advanceTime(phone, `2027-01-${day}T09:00:00Z`);
    await runBackgroundTask(phone);
    await advanceTime(phone, `2027-01-${day}T18:00:00Z`);
    await runBackgroundTask(phone);
  }

  await phone.launchApp();
  await pressButton('Inbox, 3 unread');

  expect((await fetchAuroraWindow()).verdict).toBe('worth');
  expect(phone.services.notifications.displayed).toHaveLength(3);
  expect(phone.services.notifications.scheduled).toEqual([]);
  expect(await screen.findAllByTestId('inbox-card')).toHaveLength(3);
});

it('check 12: deleting the account removes its notifications, follows, preferences and push token', async () => {
  const phone = await createScheduledPhone(signInPhone);
  await phone.launchApp();
  await openProfile();

  await confirmDeletion();
  await screen.findByText('Your account is deleted');
  await runBackgroundTask(phone);

  expect(phone.services.notifications.scheduled).toEqual([]);
  expect(dumpPhoneStorage(phone)).toBe('');
  for (const table of ['alerts', 'follows', 'alert_prefs']) {
    expect(await queryDatabase(`SELECT FROM ${table}`)).toEqual([]);
  }
});
