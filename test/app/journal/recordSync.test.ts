import { DAY_MS } from '@earthshine/domain/time/durations';
import { RequestError } from '../../../src/api/client';
import {
  addEntry,
  createDevice,
  deleteEntry,
  fetchServerEntries,
  listBackupStates,
  listNotes,
  listPhoneFiles,
  loadJournal,
  saveEntry,
  setDeviceOnline,
  syncDevices,
} from '../../support/app/journalActions';
import {
  queryDatabase,
  setConditions,
  testClock,
} from '../../support/app/testServer';

const LATER = '2027-01-08T17:00:00Z';
const LATEST = '2027-01-08T18:00:00Z';

let first;
let second;
let entryId;

beforeEach(async () => {
  first = await createDevice();
  second = await createDevice();
  entryId = await addEntry(first, { notes: 'Original' });
  await syncDevices(second);
});

it('makes one request when nothing has changed', async () => {
  await addEntry(first);
  first.network.requests = [];

  await syncDevices(first);

  expect(first.network.requests).toEqual([
    expect.stringContaining('GET /journal?since=2&'),
  ]);
});

it('keeps the later edit, although the clock of the other phone is a day ahead', async () => {
  first.phone.services.clock = { getTime: () => testClock.getTime() + DAY_MS };
  first = await loadJournal(first.phone);
  await syncDevices(first);
  await setConditions({ now: LATER });
  await saveEntry(first, entryId, { notes: 'Earlier' });
  await setConditions({ now: LATEST });
  await saveEntry(second, entryId, { notes: 'Later' });

  await syncDevices(first);

  expect([first, second].map(listNotes)).toEqual([['Later'], ['Later']]);
});

it('lets a deletion win over an earlier offline edit', async () => {
  setDeviceOnline(first, false);
  await saveEntry(first, entryId, { notes: 'Earlier' });
  await setConditions({ now: LATER });
  await deleteEntry(second, entryId);

  setDeviceOnline(first, true);
  await syncDevices(first);

  expect(listNotes(first)).toEqual([]);
});

it('leaves an entry pending when it is edited while its request is in flight', async () => {
  let secondSave;
  first.network.dropsResponse = (requestLine) => {
    if (requestLine.startsWith('PUT')) {
      secondSave = saveEntry(first, entryId, { notes: 'Second' });
      first.network.dropsRequest = () => true;
    }
    return false;
  };

  await saveEntry(first, entryId, { notes: 'First' });
  await secondSave;

  expect(first.journal.entries).toMatchObject([
    { syncState: 'pending', content: { notes: 'Second' } },
  ]);
});

it('syncs the other entries when the server refuses one', async () => {
  setDeviceOnline(first, false);
  await saveEntry(first, entryId, { rating: 6 });
  await addEntry(first, { observedAt: LATER });

  setDeviceOnline(first, true);
  await syncDevices(first);

  expect(listBackupStates(first)).toEqual(['synced', 'failed']);
});

it('syncs a later entry and its photo when one entry always gets a 500', async () => {
  first.authenticatedApi.interceptors.request.use((config) => {
    if (config.url === `/journal/${entryId}`) {
      throw new RequestError('internal', 500);
    }
    return config;
  });
  await saveEntry(first, entryId, { notes: 'Edited' });

  await addEntry(first, { observedAt: LATER }, 1);

  expect(listBackupStates(first)).toEqual(['synced', 'pending']);
  expect(first.journal.hasSyncFailed).toBe(true);
});

it('keeps the name of a phenomenon that the catalog no longer has', async () => {
  const phenomenon = {
    id: 'removed-planet',
    name: 'Pluto',
    type: 'sky',
    family: 'planet',
    rarity: 'annual',
  };

  await saveEntry(first, entryId, { phenomenonId: phenomenon.id, phenomenon });

  expect(first.journal.entries[0].content.phenomenon).toEqual(phenomenon);
});

it('deletes nothing when a download of 200 entries is repeated after 20 are stored', async () => {
  await queryDatabase(
    `INSERT INTO journal_entries (user_id, id, revision, updated_at, content)
     SELECT user_id, gen_random_uuid(), number, updated_at, content
     FROM journal_entries, generate_series(2, 200) number`,
  );
  const { storage } = second.phone.services;
  const { setMany } = storage;
  storage.setMany = async (valuesByKey) => {
    const entries = Object.entries(valuesByKey);
    await setMany(Object.fromEntries(entries.slice(0, 19)));
    if (entries.length > 19) {
      storage.setMany = setMany;
      throw new Error('The app was terminated');
    }
  };
  await syncDevices(second);
  second = await loadJournal(second.phone);
  expect(second.journal.entries).toHaveLength(20);

  await syncDevices(second);

  expect(second.network.requests.join()).not.toContain('DELETE');
  expect(second.journal.entries).toHaveLength(200);
  expect(
    await queryDatabase(
      'SELECT FROM journal_entries WHERE content IS NOT NULL',
    ),
  ).toHaveLength(200);
});

it('names a catalog entry on a phone that never loaded the catalog', async () => {
  await saveEntry(first, entryId, { phenomenonId: 'jupiter' });

  await syncDevices(second);

  const [{ content }] = (await loadJournal(second.phone)).journal.entries;
  expect(content.phenomenon).toMatchObject({ name: 'Jupiter', type: 'sky' });
});

it('stores one entry when the response to its PUT is lost', async () => {
  first.network.dropsResponse = (requestLine) => requestLine.startsWith('PUT');
  await addEntry(first);

  await syncDevices(first);

  expect(listBackupStates(first)).toEqual(['synced', 'synced']);
  expect(await fetchServerEntries(first.phone)).toHaveLength(2);
});

describe('an unreadable stored entry', () => {
  beforeEach(async () => {
    await saveEntry(first, entryId, { notes: 'Original' }, { photoCount: 1 });
    const { values } = first.phone.services.storage;
    const key = `journal/${entryId}`;
    values.set(key, values.get(key).slice(0, -1));
    first = await loadJournal(first.phone);
  });

  it("is replaced with the server's copy", async () => {
    await syncDevices(first);

    expect(listNotes(first)).toEqual(['Original']);
  });

  it('keeps its photo files', async () => {
    await first.journal.photos.removeUnusedFiles();

    expect(listPhoneFiles(first.phone)).toHaveLength(1);
  });
});
