import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createDraft,
  toSighting,
} from '../../../src/stores/journal/entryDraft';
import {
  getBackupState,
  listPhotos,
} from '../../../src/stores/journal/journalEntry';
import {
  createPhoneWithoutPlace,
  DEFAULT_EMAIL,
  loadHeadlessRuntime,
  signInPhone,
} from './accountActions';
import { pressButton, pressControl, typeText } from './screenActions';
import { testServer } from './testServer';

/** Returns a device: the phone's runtime with its journal loaded. It syncs only after a write or when asked. */
export async function loadJournal(phone) {
  const runtime = await loadHeadlessRuntime(phone);
  await runtime.journal.load();
  return { ...runtime, phone, network: phone.network };
}

/** A null `email` leaves the device signed out. */
export async function createDevice(email = DEFAULT_EMAIL) {
  const phone = await createPhoneWithoutPlace();
  if (email !== null) {
    await signInPhone(phone, email);
  }
  return loadJournal(phone);
}

export function setDeviceOnline({ network, deviceStatus }, isOnline) {
  network.dropsRequest = () => !isOnline;
  deviceStatus.setOnline(isOnline);
}

export async function syncDevices(...devices) {
  for (const { journal } of devices) {
    await journal.syncEntries();
  }
}

/** Saves as the editor does, and waits for the sync that follows. */
export async function saveEntry(
  { journal, phone },
  id,
  fields = {},
  { photoCount = 0, removedPhotoIds = [] } = {},
) {
  const { clock, locale, photoPicker } = phone.services;
  const draftKey = Symbol('draft');
  photoPicker.selection = Array(photoCount).fill({});
  const { photos } = await journal.photos.pickPhotos(draftKey, 'library', 10);
  const draft = createDraft(clock.getTime(), { name: 'Fogbow' });
  await journal.saveEntry(
    id,
    { ...toSighting(draft, locale), ...fields },
    { addedPhotos: photos, removedPhotoIds },
  );
  journal.photos.releaseDraft(draftKey);
  const entry = journal.entries.find((candidate) => candidate.id === id);
  await journal.syncEntries();
  return entry;
}

/** Resolves to the entry's id. */
export async function addEntry(device, fields = {}, photoCount = 0) {
  return (await saveEntry(device, randomUUID(), fields, { photoCount })).id;
}

export async function deleteEntry({ journal }, id) {
  await journal.deleteEntry(id);
  await journal.syncEntries();
}

export function listNotes({ journal }) {
  return journal.entries.map(({ content }) => content.notes);
}

export function listBackupStates({ journal }) {
  return journal.entries.map(getBackupState);
}

export function listDevicePhotos({ journal }) {
  return journal.entries.flatMap(({ content }) => listPhotos(content));
}

export function listPhoneFiles({ services }) {
  return [...services.photoFiles.bytesByName.keys()];
}

export function listServerFiles() {
  return readdirSync(testServer.photoDirectory);
}

/** Resolves to the first page of the server's list for the phone's account. */
export async function fetchServerEntries(phone) {
  const { session } = await loadHeadlessRuntime(phone);
  const response = await fetch(`${testServer.url}/journal`, {
    headers: { Authorization: `Bearer ${session.token}` },
  });
  return (await response.json()).items;
}

export function openJournal() {
  return pressControl('tab', 'Journal');
}

export async function launchJournal({ phone }) {
  await phone.launchApp();
  await openJournal();
  return phone;
}

/** Starts on Journal, and ends in the editor. */
export async function startSighting(name = 'Fogbow') {
  await pressButton('Log sighting');
  await typeText('What did you see?', name);
}

export async function pickPhotos(phone, selection) {
  phone.services.photoPicker.selection = selection;
  await pressButton('Add photos from the library');
}

export async function saveSighting() {
  await pressButton('Save');
  await waitFor(() =>
    expect(screen.queryByLabelText('What did you see?')).toBeNull(),
  );
}
