import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  dumpPhoneStorage,
  launchProfile,
} from '../../support/app/accountActions';
import { addPlace, selectPlace } from '../../support/app/placeActions';
import {
  pressButton,
  pressControl,
  typeText,
} from '../../support/app/screenActions';
import { TROMSO } from '../../support/positions';
import { chooseLocation } from '../explore/exploreActions';
import {
  findHeaderPlace,
  launchSavedPlaces,
  launchToday,
  waitForStoredText,
} from './placeScreenActions';

async function submitName(name) {
  await typeText('Name', name);
  await pressButton('Save');
}

function findPlaceRow(name, selected = false) {
  return screen.findByRole('button', {
    name: new RegExp(`^${name}, `),
    selected,
  });
}

it('adds a town from search', async () => {
  await launchProfile();
  await pressButton('Saved places');

  await pressButton('Add a place');
  await typeText('Town or city', 'tromso');
  await pressButton(/^Tromsø, /);
  await pressButton('Save');

  expect(await findPlaceRow('Tromsø')).toBeVisible();
});

it('adds a map point while offline', async () => {
  const phone = await launchSavedPlaces();
  await phone.setOnline(false);

  await pressButton('Add a place');
  await pressButton('Pick a point on the map');
  await fireEventAsync(screen.getByTestId('map'), 'mapPress', TROMSO);
  await pressButton('Use this point');
  await submitName('Dark lake');

  expect(await findPlaceRow('Dark lake')).toHaveTextContent(/69.65°N/);
});

it('saves the searched place from Explore', async () => {
  await launchToday();
  await pressControl('tab', 'Explore');
  await chooseLocation('nairobi', /^Nairobi, .*, Kenya/);

  await pressButton('Save Nairobi to your places');

  await pressButton('In your saved places');
  expect(await findPlaceRow('Nairobi')).toBeVisible();
});

it('renames the current place, also on Today', async () => {
  await launchSavedPlaces(selectPlace);

  await pressButton('Edit Cabin');
  await submitName('  Our   home ');

  await findPlaceRow('Our home', true);
  await pressButton('Back');
  expect(await findHeaderPlace('Our home')).toBeVisible();
});

it.each([
  ['Give this place a name.', '  '],
  ['Use at most 60 characters.', 'x'.repeat(61)],
])('refuses a name with "%s"', async (message, name) => {
  const phone = await launchSavedPlaces(addPlace);

  await pressButton('Edit Cabin');
  await submitName(name);

  expect(screen.getByText(message)).toBeVisible();
  expect(dumpPhoneStorage(phone)).toContain('Cabin');
});

it('keeps a typed name when the user chooses to keep editing', async () => {
  await launchSavedPlaces(addPlace);
  await pressButton('Edit Cabin');
  await typeText('Name', 'Home');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
});

it('discards a typed name after confirmation', async () => {
  await launchSavedPlaces(addPlace);
  await pressButton('Edit Cabin');
  await typeText('Name', 'Home');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await findPlaceRow('Cabin')).toBeVisible();
});

it('keeps the typed name when storage is full', async () => {
  const phone = await launchSavedPlaces(addPlace);
  await pressButton('Edit Cabin');
  await waitForStoredText(phone, 'Europe/London');
  phone.services.storage.writeError = new Error('disk full');

  await submitName('Home');

  expect(await screen.findByText(/storage seems to be full/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
});
