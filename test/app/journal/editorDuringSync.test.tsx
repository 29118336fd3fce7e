import { screen, waitFor } from '@testing-library/react-native';
import { signInWithCode } from '../../support/app/accountActions';
import {
  addEntry,
  createDevice,
  deleteEntry,
  fetchServerEntries,
  launchJournal,
  listNotes,
  loadJournal,
  saveEntry,
  saveSighting,
  syncDevices,
} from '../../support/app/journalActions';
import { pressButton, pressControl } from '../../support/app/screenActions';
import { queryDatabase } from '../../support/app/testServer';

let phone;
let otherDevice;
let entryId;

beforeEach(async () => {
  const device = await createDevice();
  entryId = await addEntry(device, { notes: 'Original' }, 1);
  otherDevice = await createDevice();
  await syncDevices(otherDevice);
  phone = await launchJournal(device);
  await pressButton('Fogbow');
  await pressControl('radio', '4 stars');
});

async function syncUntilStored(expectedNotes) {
  await phone.returnToForeground();
  await waitFor(async () =>
    expect(listNotes(await loadJournal(phone))).toEqual(expectedNotes),
  );
}

async function saveAndFetchEntries() {
  await saveSighting();
  await screen.findByText('Synced');
  return fetchServerEntries(phone);
}

it("keeps another device's change to a field that the user did not edit", async () => {
  await saveEntry(otherDevice, entryId, { notes: 'Longer notes' });
  await syncUntilStored(['Longer notes']);

  expect(await saveAndFetchEntries()).toMatchObject([
    { notes: 'Longer notes', rating: 4 },
  ]);
});

it('restores an entry that another device deleted, with its photo', async () => {
  await deleteEntry(otherDevice, entryId);
  await syncUntilStored([]);

  expect(await saveAndFetchEntries()).toMatchObject([
    { notes: 'Original', rating: 4, photos: [{}] },
  ]);
});

it('closes when another user signs in after a 401', async () => {
  await queryDatabase('DELETE FROM sessions');
  await phone.returnToForeground();

  await signInWithCode('grace@example.com');

  expect(screen.queryByDisplayValue('Original')).toBeNull();
  expect(await screen.findByText('No sightings yet')).toBeVisible();
});
