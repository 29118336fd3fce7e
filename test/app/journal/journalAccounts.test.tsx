import { screen } from '@testing-library/react-native';
import {
  dumpPhoneStorage,
  signInPhone,
  signInWithCode,
} from '../../support/app/accountActions';
import {
  addEntry,
  createDevice,
  fetchServerEntries,
  launchJournal,
  listBackupStates,
  listDevicePhotos,
  listNotes,
  listPhoneFiles,
  loadJournal,
  setDeviceOnline,
  syncDevices,
} from '../../support/app/journalActions';
import { pressButton } from '../../support/app/screenActions';
import { queryDatabase, setConditions } from '../../support/app/testServer';

/** Starts the session without telling any store, as when the app ends during sign-in, then relaunches and syncs. */
async function relaunchSignedIn({ phone }, email = undefined) {
  await signInPhone(phone, email);
  const device = await loadJournal(phone);
  await syncDevices(device);
  return device;
}

describe("a guest's entry", () => {
  let guest;

  beforeEach(async () => {
    guest = await createDevice(null);
    await guest.session.ensureSession();
    await addEntry(guest, { notes: 'As a guest' }, 1);
  });

  it('stays on the phone', () => {
    expect(listBackupStates(guest)).toEqual(['local']);
    expect(guest.network.requests).toEqual(['POST /auth/guest']);
  });

  it('is uploaded with its photo at sign-in', async () => {
    const phone = await launchJournal(guest);

    await pressButton('Sign in');
    await signInWithCode();

    expect(await screen.findByText('Synced')).toBeVisible();
    expect(await fetchServerEntries(phone)).toMatchObject([
      { notes: 'As a guest', photos: [{}] },
    ]);
  });

  it('is uploaded at the next launch when the app ended during sign-in', async () => {
    await relaunchSignedIn(guest);

    expect(await fetchServerEntries(guest.phone)).toHaveLength(1);
  });
});

describe('an unsynced entry after a 401', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice();
    await queryDatabase('DELETE FROM sessions');
    await addEntry(device, { notes: 'Unsynced' }, 1);
  });

  it('stays visible', () => {
    expect(device.session.user).toBeNull();
    expect(listBackupStates(device)).toEqual(['pending']);
  });

  it('is neither shown to another user nor uploaded', async () => {
    const otherUser = await relaunchSignedIn(device, 'grace@example.com');

    expect(listNotes(otherUser)).toEqual([]);
    expect(await queryDatabase('SELECT FROM journal_entries')).toEqual([]);
  });

  it('is not given to another user when it was created after the 401', async () => {
    await addEntry(device, { notes: 'While expired' });

    const otherUser = await relaunchSignedIn(device, 'grace@example.com');

    expect(listNotes(otherUser)).toEqual([]);
  });

  it('is uploaded when its user returns, also after another user signed out', async () => {
    const otherUser = await relaunchSignedIn(device, 'grace@example.com');
    await otherUser.account.signOut();

    expect(listBackupStates(await relaunchSignedIn(device))).toEqual([
      'synced',
    ]);
  });
});

describe('sign-out', () => {
  it('syncs first', async () => {
    const device = await createDevice();
    setDeviceOnline(device, false);
    await addEntry(device, {}, 1);
    setDeviceOnline(device, true);

    expect(await device.account.syncBeforeSignOut()).toBe(0);
  });

  it('counts an entry whose photo is not uploaded as unsynced', async () => {
    const device = await createDevice();
    await setConditions({ isPhotoStorageFailing: true });
    await addEntry(device, {}, 1);

    expect(await device.account.syncBeforeSignOut()).toBe(1);
  });

  it('removes the entries and photos from the phone', async () => {
    const device = await createDevice();
    await addEntry(device, { notes: 'Private' }, 1);

    await device.account.signOut();

    expect(dumpPhoneStorage(device.phone)).not.toContain('Private');
    expect(listPhoneFiles(device.phone)).toEqual([]);
  });

  it('removes the synced entries when its sync gets a 401', async () => {
    const device = await createDevice();
    await addEntry(device, { notes: 'Private' });
    await queryDatabase('DELETE FROM sessions');

    await device.account.syncBeforeSignOut();
    await device.account.signOut();

    expect(listNotes(device)).toEqual([]);
  });

  it('is followed by a full download at the next sign-in', async () => {
    const device = await createDevice();
    await addEntry(device, { notes: 'Backed up' });
    await device.account.signOut();

    expect(listNotes(await relaunchSignedIn(device))).toEqual(['Backed up']);
  });
});

describe('account deletion', () => {
  it('leaves nothing on the phone when an upload is in progress', async () => {
    const device = await createDevice();
    const uploadStart = new Promise((resolve) => {
      device.network.stallsRequest = (requestLine) => {
        const isUpload = requestLine === 'POST /photos';
        if (isUpload) {
          resolve();
        }
        return isUpload;
      };
    });
    const saving = addEntry(device, {}, 1);
    await uploadStart;

    await device.account.deleteEverything();
    await saving;

    expect(dumpPhoneStorage(device.phone)).toBe('');
    expect(listPhoneFiles(device.phone)).toEqual([]);
  });

  it('leaves no file of a download that finishes afterwards', async () => {
    const entryId = await addEntry(await createDevice(), {}, 1);
    const device = await createDevice();
    await syncDevices(device);
    const { photoFiles } = device.phone.services;
    photoFiles.downloadFile = async (_url, _headers, fileName) => {
      await device.account.deleteEverything();
      photoFiles.bytesByName.set(fileName, 'bytes');
      return 200;
    };
    const [{ id, remoteKey }] = listDevicePhotos(device);

    await device.journal.photos.downloadPhoto(entryId, id, remoteKey);

    expect(listPhoneFiles(device.phone)).toEqual([]);
  });
});
