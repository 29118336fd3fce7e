import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  addEditorPhotos,
  createEditorState,
} from '../../../src/stores/journal/editorState';
import { createDraft } from '../../../src/stores/journal/entryDraft';
import {
  dumpPhoneStorage,
  signInPhone,
} from '../../support/app/accountActions';
import {
  addEntry,
  createDevice,
  launchJournal,
  listDevicePhotos,
  listNotes,
  listPhoneFiles,
  loadJournal,
  pickPhotos,
  saveSighting,
  startSighting,
} from '../../support/app/journalActions';
import { pressButton, typeText } from '../../support/app/screenActions';

async function loadDrafts(phone) {
  return (await loadJournal(phone)).journal.drafts.listVisibleDrafts();
}

/** Stores a draft with one photo, as the editor does. */
async function createDeviceWithDraft() {
  const device = await createDevice();
  const { photos, drafts } = device.journal;
  device.phone.services.photoPicker.selection = [{}];
  const picked = await photos.pickPhotos(Symbol('draft'), 'library', 1);
  const state = createEditorState(
    randomUUID(),
    createDraft(0, { name: 'Private' }),
  );
  await drafts.saveDraft(addEditorPhotos(state, picked.photos));
  return loadJournal(device.phone);
}

describe('after the app is terminated', () => {
  it('restores a new sighting with its photo', async () => {
    const phone = await launchJournal(await createDevice(null));
    await startSighting('Fogbow');
    await pickPhotos(phone, [{}]);
    await screen.findByText('1 of 10');
    await typeText('Notes', 'Faint and white');

    await phone.relaunchApp();

    expect(await screen.findByDisplayValue('Faint and white')).toBeVisible();
    expect(screen.getByText(/^You hadn't saved this/)).toBeVisible();
    expect(screen.getByText('1 of 10')).toBeVisible();
    expect(listPhoneFiles(phone)).toHaveLength(1);
  });

  it('saves a restored edit to the same entry', async () => {
    const device = await createDevice(null);
    await addEntry(device);
    const phone = await launchJournal(device);
    await pressButton('Fogbow');
    await typeText('Notes', 'Edited');

    await phone.relaunchApp();
    await saveSighting();

    expect(listNotes(await loadJournal(phone))).toEqual(['Edited']);
  });

  it('duplicates nothing when the draft was saved but not yet removed', async () => {
    const { phone } = await createDeviceWithDraft();
    const { values } = phone.services.storage;
    const storedDrafts = values.get('journalDrafts');
    await phone.launchApp();
    await saveSighting();
    values.set('journalDrafts', storedDrafts);

    await phone.relaunchApp();
    await saveSighting();

    expect(listDevicePhotos(await loadJournal(phone))).toHaveLength(1);
  });
});

it('stores an unchanged draft while the camera is open', async () => {
  const phone = await launchJournal(await createDevice(null));
  phone.services.photoPicker.pickPhotos = () => new Promise(() => {});
  await pressButton('Log sighting');

  await pressButton('Take a photo with the camera');

  await waitFor(async () => expect(await loadDrafts(phone)).toHaveLength(1));
});

describe('a stored draft', () => {
  let device;
  let phone;

  beforeEach(async () => {
    device = await createDeviceWithDraft();
    phone = device.phone;
  });

  it('is removed by a save', async () => {
    await phone.launchApp();

    await saveSighting();

    expect(await loadDrafts(phone)).toEqual([]);
  });

  it('is removed with its photo by a discard', async () => {
    await phone.launchApp();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await loadDrafts(phone)).toEqual([]);
    await waitFor(() => expect(listPhoneFiles(phone)).toEqual([]));
  });

  it.each(['signOut', 'deleteEverything'])(
    'is removed with its photo by %s',
    async (method) => {
      await device.account[method]();

      expect(dumpPhoneStorage(phone)).not.toContain('Private');
      expect(listPhoneFiles(phone)).toEqual([]);
    },
  );

  it('is offered in Journal when the launch reopens a later one', async () => {
    await device.journal.drafts.saveDraft(
      createEditorState(randomUUID(), createDraft(0, { name: 'Later' })),
    );
    await phone.launchApp();
    await saveSighting();

    await pressButton('Continue');

    expect(await screen.findByDisplayValue('Private')).toBeVisible();
  });

  it('counts as unsynced at sign-out', async () => {
    expect(await device.account.syncBeforeSignOut()).toBe(1);
  });

  it('is not offered to another user', async () => {
    await device.session.endSession();

    await signInPhone(phone, 'grace@example.com');

    expect(await loadDrafts(phone)).toEqual([]);
  });

  it('does not stop the launch when it is unreadable', async () => {
    phone.services.storage.values.set('journalDrafts', '{');

    expect(await loadDrafts(phone)).toEqual([]);
  });
});
