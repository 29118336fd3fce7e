import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { saveFollow } from '../../../src/api/alerts';
import { FakePushGateway } from '../../fakes/FakePushGateway';
import {
  launchProfile,
  loadHeadlessRuntime,
} from '../../support/app/accountActions';
import {
  advanceTime,
  createFollowingPhone,
  createScheduledPhone,
  EVENING,
  launchAlertSettings,
  openAlertSettings,
  runBackgroundTask,
  waitForScheduledAlert,
} from '../../support/app/alertActions';
import {
  pressButton,
  pressControl,
  waitForCachedText,
} from '../../support/app/screenActions';
import {
  createOnboardedPhone,
  createTestPhone,
  launchOnboardedApp,
} from '../../support/app/TestPhone';
import { queryDatabase } from '../../support/app/testServer';
import { openForecastCard } from '../../support/app/todayActions';
import { TROMSO } from '../../support/positions';

function waitForSavedPrefs(expectedColumns) {
  return waitFor(async () =>
    expect(await queryDatabase('SELECT * FROM alert_prefs')).toMatchObject([
      expectedColumns,
    ]),
  );
}

async function createAlertedPhone() {
  const phone = await createScheduledPhone();
  await advanceTime(phone, EVENING);
  return phone;
}

async function pickQuietStart(clockTime) {
  await pressButton(/^Quiet hours/);
  await fireEventAsync(
    await screen.findByTestId('date-picker'),
    'change',
    Date.parse(`2000-01-01T${clockTime}:00Z`),
  );
}

async function startQuietHoursAtNoon() {
  await pickQuietStart('12:00');
  await pressButton('Done');
}

describe('opening an alert', () => {
  it('opens the detail once when a cold start reports the tap twice', async () => {
    const phone = await createAlertedPhone();
    const { notifications } = phone.services;
    [notifications.launchAlert] = notifications.displayed;
    notifications.pressAlert(notifications.launchAlert);

    await phone.launchApp();
    await screen.findByText('Next 72 hours');
    await pressButton('Back');

    expect(await screen.findByTestId('forecast-list')).toBeVisible();
  });

  it('opens the detail through a gateway with only register and onOpen', async () => {
    const phone = await createOnboardedPhone();
    const gateway = new FakePushGateway();
    phone.services.pushGateway = gateway;
    await phone.launchApp();
    await screen.findByTestId('forecast-list');

    gateway.emitCannedAlerts();
    await act(async () => gateway.openAlert('jupiter:observer:2027-01-08'));

    expect(
      await screen.findByRole('heading', { name: 'Jupiter' }),
    ).toBeVisible();
  });

  it('clears the unread mark when it is opened from the inbox', async () => {
    const phone = await createAlertedPhone();
    await phone.launchApp();
    await pressButton('Inbox, 1 unread');

    await pressButton(/^Unread/);
    await screen.findByText('Next 72 hours');
    await runBackgroundTask(phone);
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Coming up/ }),
    ).not.toHaveTextContent(/New/);
    expect(
      await queryDatabase('SELECT FROM alerts WHERE is_opened'),
    ).toHaveLength(1);
  });
});

describe('switching alerts on', () => {
  it('happens when notifications are allowed in Onboarding', async () => {
    const phone = await createTestPhone();
    phone.moveTo(TROMSO);
    await phone.launchApp();

    await pressButton('Get started');
    await pressButton('Use my location');
    await pressButton('Allow notifications');

    await waitForSavedPrefs({
      enabled: true,
      push_token: await phone.services.pushGateway.register(),
    });
  });

  it('leads from Follow to the system settings when notifications are blocked', async () => {
    const phone = await launchOnboardedApp();
    phone.services.notifications.isAllowed = false;
    await openForecastCard('Northern lights');

    await pressButton('Follow');
    await pressButton('Open Settings');

    expect(phone.services.system.openSettings).toHaveBeenCalled();
  });

  it('offers a lower minimum verdict for a follow that never reaches it', async () => {
    await launchOnboardedApp();
    await openForecastCard('Orcas of Skjervøy');

    await pressButton('Follow');
    await pressButton('Include “Possible” sights');

    await waitForSavedPrefs({ min_verdict: 'possible' });
  });

  it('reports a gateway that cannot register', async () => {
    const phone = await createOnboardedPhone();
    phone.services.pushGateway = new FakePushGateway();
    phone.services.pushGateway.isReachable = false;
    await phone.launchApp();

    await pressButton('Inbox');
    await pressButton('Turn on');

    expect(await screen.findByText("Couldn't turn on alerts.")).toBeVisible();
  });

  it('takes alerts over from another phone', async () => {
    const phone = await createFollowingPhone();
    await queryDatabase("UPDATE alert_prefs SET push_token = 'other-phone'");
    await launchAlertSettings(phone);

    await pressButton('Use this one');

    await waitForScheduledAlert(phone);
  });
});

describe('Alerts settings', () => {
  it("shows this week's count", async () => {
    await launchAlertSettings(await createAlertedPhone());

    expect(
      await screen.findByText(/You've had one in the last seven days/),
    ).toBeVisible();
  });

  it('shows the time of the last check', async () => {
    await launchAlertSettings(await createAlertedPhone());

    expect(await screen.findByText(/^Last checked 19:00/)).toBeVisible();
  });

  it('marks a follow that never reaches the minimum verdict', async () => {
    const phone = await createFollowingPhone();
    const { authenticatedApi } = await loadHeadlessRuntime(phone);
    await saveFollow(authenticatedApi, 'norway-herring-orcas', true);

    await launchAlertSettings(phone);

    expect(screen.getByRole('button', { name: /No alerts/ })).toHaveTextContent(
      /Orcas/,
    );
  });

  it('saves the minimum verdict', async () => {
    await launchAlertSettings(await createFollowingPhone());

    await pressControl('radio', 'Possible');

    await waitForSavedPrefs({ min_verdict: 'possible' });
  });

  it('saves the distance', async () => {
    await launchAlertSettings(await createFollowingPhone());

    await pressButton(/^Distance/);
    await fireEventAsync(
      await screen.findByLabelText('Alert me within'),
      'slidingComplete',
      400,
    );

    await waitForSavedPrefs({ radius_km: 400 });
  });

  it('refuses quiet hours that start when they end', async () => {
    await launchProfile();
    await pressButton('Alerts');

    await pickQuietStart('07:00');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it.each([
    ['an unfollow', () => pressButton('Unfollow Northern lights')],
    ['a switch-off', () => pressControl('switch', 'Alerts')],
    ['a removed kind', () => pressControl('switch', 'A good window is coming')],
    ['longer quiet hours', startQuietHoursAtNoon],
  ])(
    'cancels alerts for good after %s made offline',
    async (_name, makeChange) => {
      const phone = await createScheduledPhone();
      const { notifications } = phone.services;
      await launchAlertSettings(phone);
      await phone.setOnline(false);

      await makeChange();

      await waitFor(() => expect(notifications.scheduled).toEqual([]));
      await screen.unmountAsync();
      await phone.setOnline(true);
      await runBackgroundTask(phone);
      await advanceTime(phone, EVENING);
      await runBackgroundTask(phone);
      expect(notifications.displayed).toEqual([]);
    },
  );

  it('still shows an offline unfollow after a relaunch', async () => {
    const phone = await createScheduledPhone();
    await launchAlertSettings(phone);
    await waitForCachedText(phone, '"follows"');
    await waitForCachedText(phone, '"alertPrefs"');
    await phone.setOnline(false);
    await pressButton('Unfollow Northern lights');

    await phone.relaunchApp();
    await openAlertSettings();

    expect(await screen.findByText(/^Nothing yet/)).toBeVisible();
  });
});
