import { screen } from '@testing-library/react-native';
import { launchSignedInApp } from '../../support/app/accountActions';
import { pressButton } from '../../support/app/screenActions';
import { launchOnboardedApp } from '../../support/app/TestPhone';
import { setConditions } from '../../support/app/testServer';
import { openForecastCard } from '../../support/app/todayActions';

const VIEQUES = { lat: 18.15, lon: -65.44 };

beforeEach(() => setConditions({ cloudCoverPct: 100 }));

it('counts "Seen it" in the forecast', async () => {
  await launchSignedInApp(VIEQUES);
  await openForecastCard("Mosquito Bay's glow");

  await pressButton('Seen it');

  expect(await screen.findByText(/You reported “Seen it”/)).toBeVisible();
  expect(await screen.findAllByText(/1 saw it/)).not.toEqual([]);
});

it('asks a guest to sign in', async () => {
  await launchOnboardedApp(VIEQUES);
  await openForecastCard("Mosquito Bay's glow");

  await pressButton('Nothing here');

  expect(await screen.findByText(/Sign in to send a report/)).toBeVisible();
});
