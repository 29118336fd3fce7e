import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithoutPlace,
  dumpPhoneStorage,
  launchProfile,
  signInPhone,
  signInWithCode,
} from '../../support/app/accountActions';
import {
  addPlace,
  CABIN,
  changePlaces,
  listServerPlaceNames,
  selectPlace,
} from '../../support/app/placeActions';
import {
  pressButton,
  pressControl,
  typeText,
} from '../../support/app/screenActions';
import { setConditions } from '../../support/app/testServer';
import { TROMSO } from '../../support/positions';
import { chooseLocation } from '../explore/exploreActions';

async function launchToday(preparePhone = async (_phone) => {}) {
  const phone = await createPhoneWithoutPlace();
  await preparePhone(phone);
  await phone.launchApp();
  return phone;
}

async function launchSavedPlaces(preparePhone) {
  const phone = await launchToday(preparePhone);
  await pressButton(/Change place/);
  await pressButton('Saved places');
  return phone;
}

async function signInAtCabin(phone) {
  await signInPhone(phone);
  await selectPlace(phone);
}

async function createSignedInPhone() {
  const phone = await createPhoneWithoutPlace();
  await signInPhone(phone);
  return phone;
}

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

function findHeaderPlace(name) {
  return screen.findByText(new RegExp(`^${name} · within`));
}

function waitForStoredText(phone, text) {
  return waitFor(() => {
    const { values } = phone.services.storage;
    const key = [...values.keys()].find((name) =>
      name.startsWith('saved-places/'),
    );
    expect(values.get(key)).toContain(text);
  });
}

describe('editing', () => {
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
});

describe('the current place', () => {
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
});

describe('with an account', () => {
  it("uploads a guest's places at sign-in", async () => {
    await launchProfile(addPlace);

    await pressButton('Sign in');
    await signInWithCode();

    await waitFor(async () =>
      expect(await listServerPlaceNames()).toEqual(['Cabin']),
    );
  });

  it("replaces a second phone's duplicate with the account's place", async () => {
    await addPlace(await createSignedInPhone());

    await launchToday(async (phone) => {
      await selectPlace(phone, { ...CABIN, name: 'Bristol' });
      await signInPhone(phone);
    });

    expect(await findHeaderPlace('Cabin')).toBeVisible();
  });

  it('does not upload a duplicate', async () => {
    await addPlace(await createSignedInPhone());

    await addPlace(await createSignedInPhone(), { ...CABIN, name: 'Bristol' });

    expect(await listServerPlaceNames()).toEqual(['Cabin']);
  });

  it('asks for a place when another phone deletes the current one', async () => {
    const phone = await launchToday(signInAtCabin);
    await screen.findByTestId('forecast-list');
    await screen.unmountAsync();

    await changePlaces(await createSignedInPhone(), async ({ saved }) => {
      await saved.syncPlaces();
      await saved.deletePlace(CABIN);
    });
    await phone.launchApp();

    expect(
      await screen.findByText('Where are you looking from?'),
    ).toBeVisible();
  });

  it('asks for a place after sign-out', async () => {
    await launchProfile(signInAtCabin);

    await pressButton('Sign out');

    await screen.findByText("You're a guest");
    await pressButton('Back');
    expect(
      await screen.findByText('Where are you looking from?'),
    ).toBeVisible();
  });

  it("removes a place's name from Explore at sign-out", async () => {
    await launchToday(signInAtCabin);
    await pressControl('tab', 'Explore');
    await pressButton('Where');
    await pressButton(/^Cabin, /);
    await screen.findByTestId('result-list');
    await pressButton('Profile & data');

    await pressButton('Sign out');

    await screen.findByText("You're a guest");
    await pressButton('Back');
    await screen.findByText('Rare events ahead');
    expect(screen.queryByText(/Cabin/)).toBeNull();
  });

  it('warns before a sign-out discards an unsynced place', async () => {
    await launchProfile(async (phone) => {
      await signInPhone(phone);
      phone.network.dropsRequest = (line) => line.includes('/saved-places');
      await addPlace(phone);
    });

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change on this phone/)).toBeVisible();
  });
});
