import { screen } from '@testing-library/react-native';
import {
  addPlace,
  changePlaces,
  selectPlace,
} from '../../support/app/placeActions';
import { pressButton } from '../../support/app/screenActions';
import { setConditions } from '../../support/app/testServer';
import { TROMSO } from '../../support/positions';
import {
  findHeaderPlace,
  launchSavedPlaces,
  launchToday,
  waitForStoredText,
} from './placeScreenActions';

it("changes with one tap in the header's sheet", async () => {
  await launchToday(addPlace);

  await pressButton(/Change place/);
  await pressButton(/^Cabin, /);

  expect(await findHeaderPlace('Cabin')).toBeVisible();
});

it("returns to the phone's location", async () => {
  const phone = await launchToday(selectPlace);
  phone.moveTo(TROMSO);

  await pressButton(/Change place/);
  await pressButton('Use my location');

  expect(await findHeaderPlace('Tromsø')).toBeVisible();
});

it("falls back to the phone's location when it is deleted", async () => {
  await launchSavedPlaces(async (phone) => {
    phone.moveTo(TROMSO);
    await changePlaces(phone, (places) => places.selectDevicePosition());
    await selectPlace(phone);
  });

  await pressButton('Edit Cabin');
  await pressButton('Delete place');
  await pressButton('Delete');

  await screen.findByText('No saved places yet');
  await pressButton('Back');
  expect(await findHeaderPlace('Tromsø')).toBeVisible();
});

it('gets new time zone rules once they are outdated', async () => {
  const phone = await launchToday(addPlace);
  await waitForStoredText(phone, 'Europe/London');

  await setConditions({ now: '2029-01-08T16:00:00Z' });
  await phone.returnToForeground();

  await waitForStoredText(phone, String(Date.parse('2030-03-31T01:00:00Z')));
});
