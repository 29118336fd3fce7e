import {
  addEntry,
  createDevice,
  deleteEntry,
  fetchServerEntries,
  listDevicePhotos,
  listNotes,
  saveEntry,
  syncDevices,
} from '../../support/app/journalActions';
import { queryDatabase, setConditions } from '../../support/app/testServer';

/** In the order of their foreign keys. */
const SYNC_TABLES = ['sync_revisions', 'journal_entries', 'photos'];

const backupRowsByTable = new Map();
let device;
let entryId;

async function takeBackup() {
  for (const table of SYNC_TABLES) {
    backupRowsByTable.set(table, await queryDatabase(`TABLE ${table}`));
  }
}

async function restoreBackup() {
  for (const [table, rows] of backupRowsByTable) {
    await queryDatabase(`DELETE FROM ${table}`);
    await queryDatabase(
      `INSERT INTO ${table} OVERRIDING SYSTEM VALUE
       SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
}

beforeEach(async () => {
  device = await createDevice();
  entryId = await addEntry(device, { notes: 'Backed up' });
  await takeBackup();
});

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

it('downloads a new entry when another device has already uploaded the lost ones', async () => {
  await addEntry(device, { notes: 'Lost' });
  await addEntry(device, { notes: 'Lost' });
  const secondDevice = await createDevice();
  await syncDevices(secondDevice);
  await restoreBackup();
  await addEntry(await createDevice(), { notes: 'New' });

  await syncDevices(secondDevice, device);

  expect(listNotes(device)).toContain('New');
});

it('uploads a photo again when the backup has only its entry', async () => {
  await setConditions({ isPhotoStorageFailing: true });
  await saveEntry(device, entryId, {}, { photoCount: 1 });
  await takeBackup();
  await setConditions({ isPhotoStorageFailing: false });
  await syncDevices(device);
  await restoreBackup();

  await syncDevices(device);

  expect(await fetchServerEntries(device.phone)).toMatchObject([
    { photos: [{}] },
  ]);
});

it("repeats a photo's removal that the backup lacks", async () => {
  await saveEntry(device, entryId, {}, { photoCount: 1 });
  await takeBackup();
  const [{ id }] = listDevicePhotos(device);
  await saveEntry(device, entryId, {}, { removedPhotoIds: [id] });
  await syncDevices(device);
  await restoreBackup();

  await syncDevices(device);

  expect(await fetchServerEntries(device.phone)).toMatchObject([
    { photos: [] },
  ]);
});
