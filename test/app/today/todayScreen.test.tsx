import {
  act,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { pressButton, typeText } from '../../support/app/screenActions';
import { launchOnboardedApp } from '../../support/app/TestPhone';
import { setConditions } from '../../support/app/testServer';
import { findForecastCard, getCardScore } from '../../support/app/todayActions';
import { LOS_ANGELES, SOUTH_PACIFIC, TROMSO } from '../../support/positions';

it('shows the type, window, distance and site on a card', async () => {
  await launchOnboardedApp(TROMSO);

  const card = within(await findForecastCard('Orcas of Skjervøy'));
  expect(card.getByLabelText('Life')).toBeVisible();
  expect(card.getByText('Sat 09:15 – 14:30')).toBeVisible();
  expect(card.getByText('88 km NE · Skjervøy harbor')).toBeVisible();
});

it('gives the direction and best time on the lead card', async () => {
  await launchOnboardedApp(TROMSO);

  expect(await findForecastCard('Northern lights')).toHaveTextContent(
    /Clear and moonless. Look north and overhead, best around \d\d:\d\d/,
  );
});

it("warns about eye safety on a solar eclipse's card", async () => {
  await setConditions({ now: '2029-01-14T12:00:00Z' });
  await launchOnboardedApp(LOS_ANGELES);

  expect(await findForecastCard('Partial solar eclipse')).toHaveTextContent(
    /only through eclipse glasses/,
  );
});

it('names a darker site and the score at home when city light is the limit', async () => {
  await setConditions({ now: '2027-05-06T04:30:00Z' });
  await launchOnboardedApp(LOS_ANGELES);

  const card = await findForecastCard('Milky Way core');
  expect(card).toHaveTextContent(/\d+ km [NESW]+ · /);
  expect(card).toHaveTextContent(/Right here: 0, because of city light/);
});

it("names the place's time zone when it differs from the phone's", async () => {
  await launchOnboardedApp(LOS_ANGELES);

  expect(
    screen.getByText('Times are local to Los Angeles (UTC−8).'),
  ).toBeVisible();
});

it('links to the nearest item above 40 when nothing nearby reaches it', async () => {
  await setConditions({ cloudCoverPct: 100 });
  await launchOnboardedApp(SOUTH_PACIFIC);
  expect(screen.getByText('Nothing strong nearby right now')).toBeVisible();
  const [nearestCard] = screen.getAllByTestId('forecast-card');
  const score = getCardScore(nearestCard);

  await fireEventAsync.press(nearestCard);

  expect(score).toBeGreaterThan(40);
  expect(await screen.findByText(`Why ${score}?`)).toBeVisible();
});

it('drops a site that a smaller radius excludes', async () => {
  await launchOnboardedApp(TROMSO);
  await findForecastCard('Orcas of Skjervøy');

  await pressButton(/Change place/);
  await fireEventAsync(
    await screen.findByLabelText("How far you'd travel"),
    'slidingComplete',
    50,
  );
  await pressButton('Close');

  await findForecastCard('Northern lights');
  expect(screen.getByText(/within 50 km/)).toBeVisible();
  expect(screen.queryByText('88 km NE · Skjervøy harbor')).toBeNull();
});

async function openRadiusSlider() {
  await launchOnboardedApp(TROMSO);
  await pressButton(/Change place/);
  return screen.findByLabelText("How far you'd travel");
}

it('saves a radius that a screen reader sets without a drag', async () => {
  const slider = await openRadiusSlider();

  await fireEventAsync(slider, 'change', { nativeEvent: { value: 350 } });

  expect(await screen.findByText(/within 350 km/)).toBeVisible();
});

it('keeps the saved radius during a drag', async () => {
  const slider = await openRadiusSlider();

  await fireEventAsync(slider, 'slidingStart', 300);
  await fireEventAsync(slider, 'change', { nativeEvent: { value: 350 } });

  expect(screen.getByText('350 km')).toBeVisible();
  expect(screen.getByText(/within 300 km/)).toBeVisible();
});

it('rounds the end of a drag to a step of 50 km', async () => {
  const slider = await openRadiusSlider();

  await fireEventAsync(slider, 'slidingComplete', 237.4);

  expect(await screen.findByText(/within 250 km/)).toBeVisible();
});

it("closes the place sheet with Android's back button", async () => {
  await launchOnboardedApp(TROMSO);
  await pressButton(/Change place/);

  await fireEventAsync(
    await screen.findByText('Where to look'),
    'requestClose',
  );

  await waitFor(() => expect(screen.queryByText('Where to look')).toBeNull());
});

it('shows new conditions after a pull to refresh', async () => {
  await launchOnboardedApp(TROMSO);
  await setConditions({ cloudCoverPct: 20 });

  await act(async () =>
    screen.getByTestId('forecast-list').props.refreshControl.props.onRefresh(),
  );

  await waitFor(async () =>
    expect(getCardScore(await findForecastCard('Northern lights'))).toBe(80),
  );
});

it('switches to a place chosen in the sheet', async () => {
  await launchOnboardedApp(TROMSO);

  await pressButton(/Change place/);
  await pressButton('Choose a place');
  await typeText('Town or city', 'nairobi');
  await pressButton(/^Nairobi, /);

  expect(
    await screen.findByText('Times are local to Nairobi (UTC+3).'),
  ).toBeVisible();
});

it('prompts for a place when location permission is withdrawn', async () => {
  const phone = await launchOnboardedApp(TROMSO);

  phone.services.location.result = { status: 'denied' };
  await phone.returnToForeground();

  expect(await screen.findByText('Where are you looking from?')).toBeVisible();
});
