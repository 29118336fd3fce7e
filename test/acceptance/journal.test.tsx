import { screen, waitFor, within } from '@testing-library/react-native';
import {
  addEntry,
  createDevice,
  fetchServerEntries,
  launchJournal,
  listPhoneFiles,
  listServerFiles,
  openJournal,
  pickPhotos,
  saveSighting,
  startSighting,
} from '../support/app/journalActions';
import { pressButton, typeText } from '../support/app/screenActions';

async function logSightingWithPhotos(phone) {
  await startSighting('Moonbow');
  await typeText('Notes', 'A pale arc over the falls');
  await pickPhotos(phone, [{}, {}]);
  await screen.findByText('2 of 10');
  await saveSighting();
}

async function findFirstEntry() {
  return within((await screen.findAllByTestId('journal-entry'))[0]);
}

it('check 8: an entry with two photos and a note is listed, and is synced after a relaunch', async () => {
  const phone = await launchJournal(await createDevice());
  expect(await screen.findByText('No sightings yet')).toBeVisible();

  await logSightingWithPhotos(phone);
  expect((await findFirstEntry()).getByText('Moonbow')).toBeVisible();
  await phone.relaunchApp();
  await openJournal();

  expect(await (await findFirstEntry()).findByText('Synced')).toBeVisible();
  await pressButton('Moonbow');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
    'A pale arc over the falls',
  );
  expect(screen.getAllByTestId('photo')).toHaveLength(2);
});

it('check 9: an offline entry goes from pending to synced on reconnection, and its photos upload', async () => {
  const phone = await launchJournal(await createDevice());
  await phone.setOnline(false);
  await logSightingWithPhotos(phone);
  expect(screen.getByText('Pending')).toBeVisible();

  await phone.setOnline(true);

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(await fetchServerEntries(phone)).toMatchObject([
    { customName: 'Moonbow', photos: [{}, {}] },
  ]);
  expect(listServerFiles()).toHaveLength(2);
});

it('check 10: a deleted entry leaves Journal and the server list', async () => {
  const device = await createDevice();
  await addEntry(device, { customName: 'Moonbow' }, 1);
  const phone = await launchJournal(device);

  await pressButton('Moonbow');
  await pressButton('Delete sighting');
  await pressButton('Delete');

  expect(await screen.findByText('No sightings yet')).toBeVisible();
  await waitFor(() => expect(listServerFiles()).toEqual([]));
  expect(await fetchServerEntries(phone)).toEqual([]);
  expect(listPhoneFiles(phone)).toEqual([]);
});
