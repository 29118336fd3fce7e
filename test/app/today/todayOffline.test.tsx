import { screen, waitFor, within } from '@testing-library/react-native';
import { POSITION_INTERVAL_MS } from '../../../src/runtime/positionUpdates';
import {
  pressButton,
  waitForCachedText,
} from '../../support/app/screenActions';
import {
  createOnboardedPhone,
  launchOnboardedApp,
} from '../../support/app/TestPhone';
import { setConditions } from '../../support/app/testServer';
import { findForecastCard, getCardScore } from '../../support/app/todayActions';
import { LONDON, TROMSO } from '../../support/positions';

async function launchWithCachedList() {
  const phone = await launchOnboardedApp(TROMSO);
  await waitForCachedText(phone, 'todayForecast');
  return phone;
}

async function relaunchOfflineAt(now) {
  const phone = await launchWithCachedList();
  await phone.setOnline(false);
  await setConditions({ now });
  await phone.relaunchApp();
}

function waitForAuroraScore(expected) {
  return waitFor(async () =>
    expect(getCardScore(await findForecastCard('Northern lights'))).toBe(
      expected,
    ),
  );
}

it('shows the cached list before the network answers', async () => {
  const phone = await launchWithCachedList();

  phone.network.stallsRequest = () => true;
  await phone.relaunchApp();

  expect(await findForecastCard('Northern lights')).toBeVisible();
  expect(screen.queryByText(/Couldn't update/)).toBeNull();
});

it('adds the date to the banner of a list from another day', async () => {
  await relaunchOfflineAt('2027-01-09T00:00:00Z');

  expect(
    await screen.findByText("You're offline. Forecast as of Jan 8, 17:00."),
  ).toBeVisible();
});

it('marks cards as stale after 6 h', async () => {
  await relaunchOfflineAt('2027-01-08T22:01:00Z');

  expect(
    within(await findForecastCard('Northern lights')).getByText('Stale'),
  ).toBeVisible();
});

it('marks a window that has ended', async () => {
  await relaunchOfflineAt('2027-01-09T09:00:00Z');

  expect(await findForecastCard('Northern lights')).toHaveTextContent(
    /Ended 07:45/,
  );
});

it('does not list ended windows under "Also today"', async () => {
  await relaunchOfflineAt('2027-01-10T16:00:00Z');

  expect(await screen.findByText('Already over')).toBeVisible();
  expect(screen.queryByText('Also today')).toBeNull();
});

it('keeps the cache through a launch on which the refresh failed', async () => {
  const phone = await launchWithCachedList();
  await phone.setOnline(false);
  await phone.relaunchApp();
  await waitForCachedText(phone, '"errorUpdateCount":1');

  await phone.relaunchApp();

  expect(await findForecastCard('Northern lights')).toBeVisible();
});

it('keeps a list per place', async () => {
  const phone = await launchOnboardedApp(TROMSO);
  phone.moveTo(LONDON);
  await phone.returnToForeground();
  await screen.findByText(/Times are local to London/);

  await phone.setOnline(false);
  phone.moveTo(TROMSO);
  await phone.returnToForeground();

  expect(await findForecastCard('Orcas of Skjervøy')).toBeVisible();
});

it('names the place of the cached list after a short move while offline', async () => {
  const phone = await launchOnboardedApp(TROMSO);

  await phone.setOnline(false);
  phone.moveTo({ lat: 69.3, lon: 19.5 });
  await phone.returnToForeground();

  expect(
    await screen.findByText("You're offline. Forecast for Tromsø as of 17:00."),
  ).toBeVisible();
});

it('refreshes on reconnect', async () => {
  const phone = await launchOnboardedApp(TROMSO);
  await phone.setOnline(false);
  await setConditions({ cloudCoverPct: 20 });

  await phone.setOnline(true);

  await waitForAuroraScore(80);
});

it('follows a move while the app stays in the foreground', async () => {
  const intervalSpy = jest.spyOn(globalThis, 'setInterval');
  const phone = await launchOnboardedApp(TROMSO);
  const [runTimer] = intervalSpy.mock.calls.find(
    ([, delayMs]) => delayMs === POSITION_INTERVAL_MS,
  );
  intervalSpy.mockRestore();

  phone.moveTo(LONDON);
  runTimer();

  expect(await screen.findByText(/Times are local to London/)).toBeVisible();
});

it('keeps the position after a move of under 10 km', async () => {
  const phone = await launchOnboardedApp(TROMSO);
  await setConditions({ cloudCoverPct: 20 });

  phone.moveTo({ lat: 69.72, lon: 18.96 });
  await phone.returnToForeground();
  await waitForAuroraScore(80);

  expect(phone.network.requests.join()).not.toContain('69.72');
});

it('offers "Try again" when a request takes over 10 s', async () => {
  const phone = await createOnboardedPhone(TROMSO);
  const requestArrival = new Promise((resolve) => {
    phone.network.stallsRequest = () => {
      resolve();
      return true;
    };
  });
  const timeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  await phone.launchApp();
  await requestArrival;
  const requestTimeouts = timeoutSpy.mock.calls.filter(
    ([, delayMs]) => delayMs === 10_000,
  );
  timeoutSpy.mockRestore();

  requestTimeouts.forEach(([runTimer]) => runTimer());
  await screen.findByText('That took too long to answer.');

  phone.network.stallsRequest = () => false;
  await pressButton('Try again');

  expect(await findForecastCard('Northern lights')).toBeVisible();
});
