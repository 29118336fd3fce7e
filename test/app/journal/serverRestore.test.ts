import {
  addEntry,
  createDevice,
  deleteEntry,
  fetchServerEntries,
  listNotes,
  saveEntry,
  syncDevices,
} from '../../support/app/journalActions';
import { queryDatabase, setConditions } from '../../support/app/testServer';

let device;
let entryId;
let backup;

beforeEach(async () => {
  device = await createDevice();
  entryId = await addEntry(device, { notes: 'Backed up' });
  [backup] = await queryDatabase('SELECT * FROM journal_entries');
});

async function restoreBackup() {
  await queryDatabase('DELETE FROM journal_entries');
  await queryDatabase(
    'INSERT INTO journal_entries SELECT * FROM json_populate_record(NULL::journal_entries, $1)',
    [backup],
  );
  await queryDatabase('UPDATE users SET sync_revision = $1', [backup.revision]);
}

async function fetchServerNotes() {
  const entries = await fetchServerEntries(device.phone);
  return entries.map(({ notes }) => notes).sort();
}

it('uploads an entry that the backup lacks, with its photo', async () => {
  await addEntry(device, { notes: 'Later' }, 1);
  await restoreBackup();

  await syncDevices(device);

  expect(await fetchServerEntries(device.phone)).toMatchObject([
    { notes: 'Backed up' },
    { notes: 'Later', photos: [{}] },
  ]);
});

it('uploads an entry again when no download followed its first upload', async () => {
  const { network } = device;
  network.dropsRequest = () => network.requests.at(-1).startsWith('PUT');
  await addEntry(device, { notes: 'Later' });
  await restoreBackup();
  network.dropsRequest = () => false;

  await syncDevices(device);

  expect(await fetchServerNotes()).toEqual(['Backed up', 'Later']);
});

it('repeats an edit that the backup lacks', async () => {
  await saveEntry(device, entryId, { notes: 'Edited' });
  await restoreBackup();

  await syncDevices(device);

  expect(await fetchServerNotes()).toEqual(['Edited']);
});

it('repeats a deletion that the backup lacks', async () => {
  await deleteEntry(device, entryId);
  await restoreBackup();

  await syncDevices(device);

  expect(await fetchServerNotes()).toEqual([]);
});

it('converges when another device has already reused the lost revision', async () => {
  await addEntry(device, { notes: 'Lost' });
  await restoreBackup();
  await addEntry(await createDevice(), { notes: 'New' });

  await syncDevices(device);

  const expectedNotes = ['Backed up', 'Lost', 'New'];
  expect(listNotes(device).sort()).toEqual(expectedNotes);
  expect(await fetchServerNotes()).toEqual(expectedNotes);
});

it('downloads a change below its revision after a week', async () => {
  await addEntry(device, { notes: 'Later' });
  await queryDatabase(
    `UPDATE journal_entries SET content = content || '{"notes": "Missed"}' WHERE id = $1`,
    [entryId],
  );
  await setConditions({ now: '2027-01-16T16:00:00Z' });

  await syncDevices(device);

  expect(listNotes(device).sort()).toEqual(['Later', 'Missed']);
});
