import { screen, within } from '@testing-library/react-native';
import {
  pressButton,
  typeText,
  waitForCachedText,
} from '../support/app/screenActions';
import { createTestPhone, launchOnboardedApp } from '../support/app/TestPhone';
import { setConditions } from '../support/app/testServer';
import {
  findForecastCard,
  getCardScore,
  openForecastCard,
} from '../support/app/todayActions';
import { SOUTH_PACIFIC, TROMSO } from '../support/positions';

it('check 1: sorts cards by descending score, each with a verdict and a window', async () => {
  await launchOnboardedApp(TROMSO);

  const cards = screen.getAllByTestId('forecast-card');
  const scores = cards.map(getCardScore);
  expect(new Set(scores).size).toBeGreaterThan(3);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
  for (const card of cards) {
    expect(
      within(card).getByText(/^(Worth the trip|Possible|Unlikely)$/),
    ).toBeVisible();
    expect(within(card).getByText(/(Now|\d\d:\d\d) – \d\d:\d\d/)).toBeVisible();
  }
});

it('check 2: shows a dark-sky event under 90% cloud as clouded out and unlikely', async () => {
  await setConditions({ cloudCoverPct: 90 });
  await launchOnboardedApp(TROMSO);

  const card = within(await findForecastCard('Northern lights'));
  expect(card.getByText('Clouded out')).toBeVisible();
  expect(card.getByText('Unlikely')).toBeVisible();
});

it('check 3: multiplies a moonlit Milky Way score by 0.6, and says why', async () => {
  await setConditions({
    now: '2027-06-15T02:00:00Z',
    moonIlluminationPct: 80,
    moonAltitudeDeg: -10,
  });
  const phone = await launchOnboardedApp(SOUTH_PACIFIC);
  const moonlessScore = getCardScore(await findForecastCard('Milky Way core'));

  await setConditions({ moonAltitudeDeg: 30 });
  await phone.returnToForeground();
  await screen.findAllByText('Moonlit');

  expect(moonlessScore).toBeGreaterThan(70);
  expect(getCardScore(await findForecastCard('Milky Way core'))).toBe(
    Math.round(moonlessScore * 0.6),
  );
  await openForecastCard('Milky Way core');
  expect(
    await screen.findByText(
      'The moon is 80% lit and up, so this will look washed out.',
    ),
  ).toBeVisible();
});

it('check 4: asks for a place when location is denied, and loads Today for it', async () => {
  const phone = await createTestPhone();
  await phone.launchApp();
  await pressButton('Get started');
  await pressButton('Use my location');

  await typeText('Town or city', 'tromso');
  await pressButton(/^Tromsø, /);
  await pressButton('Skip for now');

  expect(await findForecastCard('Northern lights')).toBeVisible();
  expect(screen.getByText('Tromsø · within 300 km')).toBeVisible();
});

it('check 5: shows a list cached 2 h ago with an "as of" banner when offline', async () => {
  const phone = await launchOnboardedApp(TROMSO);
  await waitForCachedText(phone, 'todayForecast');

  await phone.setOnline(false);
  await setConditions({ now: '2027-01-08T18:00:00Z' });
  await phone.relaunchApp();

  expect(
    await screen.findByText("You're offline. Forecast as of 17:00."),
  ).toBeVisible();
  expect(await findForecastCard('Northern lights')).toBeVisible();
  expect(screen.queryByText('Try again')).toBeNull();
});
