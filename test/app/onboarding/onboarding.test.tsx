import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../support/app/screenActions';
import { createTestPhone } from '../../support/app/TestPhone';
import { findForecastCard } from '../../support/app/todayActions';
import { TROMSO } from '../../support/positions';

async function requestLocation(result) {
  const phone = await createTestPhone();
  phone.services.location.result = result;
  await phone.launchApp();
  await pressButton('Get started');
  await pressButton('Use my location');
  return phone;
}

it('opens Today directly on the next launch', async () => {
  const phone = await requestLocation({ status: 'found', position: TROMSO });
  await pressButton('Skip for now');
  await findForecastCard('Northern lights');

  await phone.relaunchApp();

  expect(await findForecastCard('Northern lights')).toBeVisible();
});

it("returns to the previous step on Android's back button", async () => {
  const phone = await requestLocation({ status: 'found', position: TROMSO });
  await screen.findByText('Skip for now');

  await act(async () => phone.services.system.pressBackButton());

  expect(await screen.findByText('Your own sky')).toBeVisible();
});

it('sends the position rounded to 0.01°', async () => {
  const phone = await requestLocation({
    status: 'found',
    position: { lat: 69.651234, lon: 18.957891 },
  });
  await pressButton('Skip for now');
  await findForecastCard('Northern lights');

  expect(phone.network.requests).toContain(
    'GET /forecast?lat=69.65&lon=18.96&radiusKm=300',
  );
});

it('asks for a place, and requests no forecast, when geolocation times out', async () => {
  const phone = await requestLocation({ status: 'unavailable' });

  expect(await screen.findByText(/couldn't find its position/)).toBeVisible();
  expect(phone.network.requests).toEqual([]);
});

it('accepts a point on the map when search is unavailable', async () => {
  const phone = await requestLocation({ status: 'denied' });
  await phone.setOnline(false);
  await typeText('Town or city', 'tromso');
  await screen.findByText('Search unavailable');

  await pressButton('Pick a point on the map');
  await fireEventAsync(screen.getByTestId('map'), 'mapPress', TROMSO);
  await pressButton('Use this point');
  await phone.setOnline(true);
  await pressButton('Skip for now');

  expect(await findForecastCard('Northern lights')).toBeVisible();
});

it("returns from the map to the typed search with Android's back button", async () => {
  const phone = await requestLocation({ status: 'denied' });
  await typeText('Town or city', 'tromso');
  await pressButton('Pick a point on the map');

  await act(async () => phone.services.system.pressBackButton());

  expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('tromso');
});

it('says when no place matches', async () => {
  await requestLocation({ status: 'denied' });

  await typeText('Town or city', 'qqqqzz');

  expect(await screen.findByText('No places found')).toBeVisible();
});

it('names the limit of an overlong search', async () => {
  await requestLocation({ status: 'denied' });

  await typeText('Town or city', 'a'.repeat(101));

  expect(await screen.findByText('Use at most 100 characters.')).toBeVisible();
});
