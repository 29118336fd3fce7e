import { screen } from '@testing-library/react-native';
import {
  DEFAULT_EMAIL,
  dumpPhoneStorage,
  signInPhone,
} from '../../support/app/accountActions';
import {
  addEntry,
  createDevice,
  fetchServerEntries,
  launchJournal,
  listPhoneFiles,
  loadJournal,
  syncDevices,
} from '../../support/app/journalActions';
import { addPlace, listServerPlaceNames } from '../../support/app/placeActions';
import { pressButton } from '../../support/app/screenActions';
import { queryDatabase } from '../../support/app/testServer';

let phone;

beforeEach(async () => {
  const device = await createDevice();
  phone = device.phone;
  await addEntry(device, { notes: 'Orphaned' }, 1);
  await addPlace(phone);
  await queryDatabase('DELETE FROM users');
});

async function signInAgain(email = DEFAULT_EMAIL) {
  await signInPhone(phone, email);
  const device = await loadJournal(phone);
  await device.places.load();
  await syncDevices(device);
  return device;
}

it('uploads nothing until the user decides', async () => {
  await signInAgain();

  expect(await fetchServerEntries(phone)).toEqual([]);
});

it('offers nothing to another address', async () => {
  const { orphanedRecords } = await signInAgain('grace@example.com');

  expect([orphanedRecords.entryCount, orphanedRecords.placeCount]).toEqual([
    0, 0,
  ]);
});

it('uploads the entries, photos and places that the user adds', async () => {
  await launchJournal(await signInAgain());
  expect(screen.getByText(/^1 sighting and 1 saved place from/)).toBeVisible();

  await pressButton('Add to my account');

  await screen.findByText('Synced');
  expect(await fetchServerEntries(phone)).toMatchObject([
    { notes: 'Orphaned', photos: [{}] },
  ]);
  expect(await listServerPlaceNames()).toEqual(['Cabin']);
});

it('removes discarded records and their photos', async () => {
  const { orphanedRecords } = await signInAgain();

  await orphanedRecords.discardRecords();

  expect(dumpPhoneStorage(phone)).not.toMatch(/Orphaned|Cabin/);
  expect(listPhoneFiles(phone)).toEqual([]);
});

it('counts the records as unsynced before a sign-out', async () => {
  const { account } = await signInAgain();

  expect(await account.syncBeforeSignOut()).toBe(2);
});

it('removes the records and the address at sign-out', async () => {
  const { account } = await signInAgain();

  await account.signOut();

  expect(dumpPhoneStorage(phone)).not.toMatch(/Orphaned|Cabin|@example/);
});
