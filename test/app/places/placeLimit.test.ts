import { MAX_PLACE_COUNT } from '@earthshine/domain/places/savedPlaceApi';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithoutPlace,
  dumpPhoneStorage,
  loadHeadlessRuntime,
  openProfile,
  signInPhone,
} from '../../support/app/accountActions';
import {
  addPlace,
  CABIN,
  listServerPlaceNames,
} from '../../support/app/placeActions';
import { pressButton } from '../../support/app/screenActions';
import { queryDatabase } from '../../support/app/testServer';
import { fillAccount } from '../../support/fillAccount';

const LAST_PLACE = { ...CABIN, lat: 1, name: 'Last' };
const EXCESS_PLACE = { ...CABIN, lat: 2, name: 'Excess' };

let phone;
let saved;

beforeEach(async () => {
  phone = await createPhoneWithoutPlace();
  const { user } = await signInPhone(phone);
  await addPlace(phone);
  await fillAccount(
    queryDatabase,
    'saved_places',
    user.id,
    MAX_PLACE_COUNT - 1,
  );
  await addPlace(phone, LAST_PLACE);
  await addPlace(phone, EXCESS_PLACE);
  ({ saved } = (await loadHeadlessRuntime(phone)).places);
  await saved.load();
});

it('keeps a place over the limit on the phone, with the reason', () => {
  expect(saved.items).toContainEqual(EXCESS_PLACE);
  expect(saved.refusalCodes).toEqual(['place_limit']);
});

it('names the limit on Saved places', async () => {
  await phone.launchApp();
  await openProfile();

  await pressButton('Saved places');

  expect(
    await screen.findByText(/^1 place is .* up to 500 places/),
  ).toBeVisible();
});

it('requests the time zones of 20 places in one refresh', async () => {
  const requestLines = [];
  phone.network.dropsRequest = (requestLine) => {
    requestLines.push(requestLine);
    return false;
  };

  const stopStore = saved.start();
  await waitFor(() =>
    expect(dumpPhoneStorage(phone)).toContain('Europe/London'),
  );
  stopStore();

  expect(
    requestLines.filter((line) => line.startsWith('GET /places/nearest')),
  ).toHaveLength(20);
});

it('uploads a refused place once another is deleted', async () => {
  await saved.deletePlace(LAST_PLACE);
  await saved.syncPlaces();

  expect(await listServerPlaceNames()).toContain('Excess');
});
