import { screen, waitFor } from '@testing-library/react-native';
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
  waitForCachedText,
} from '../../support/app/screenActions';
import { findHeaderPlace, launchToday } from './placeScreenActions';

async function signInAtCabin(phone) {
  await signInPhone(phone);
  await selectPlace(phone);
}

async function createSignedInPhone() {
  const phone = await createPhoneWithoutPlace();
  await signInPhone(phone);
  return phone;
}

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

  expect(await screen.findByText('Where are you looking from?')).toBeVisible();
});

it('asks for a place after sign-out', async () => {
  await launchProfile(signInAtCabin);

  await pressButton('Sign out');

  await screen.findByText("You're a guest");
  await pressButton('Back');
  expect(await screen.findByText('Where are you looking from?')).toBeVisible();
});

it("removes a place's position from storage at sign-out", async () => {
  const phone = await launchToday(signInAtCabin);
  await waitForCachedText(phone, 'phenomenonForecast');
  await pressButton('Profile & data');

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in', disabled: false });
  await pressButton('Back');
  await pressControl('tab', 'Explore');
  await waitForCachedText(phone, 'catalogHighlights');
  expect(dumpPhoneStorage(phone)).not.toContain(`"lat":${CABIN.lat},`);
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
