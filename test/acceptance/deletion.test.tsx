import { screen, waitFor } from '@testing-library/react-native';
import {
  confirmDeletion,
  dumpPhoneStorage,
  openProfile,
  signInPhone,
} from '../support/app/accountActions';
import {
  addEntry,
  listPhoneFiles,
  listServerFiles,
  loadJournal,
} from '../support/app/journalActions';
import {
  addPlace,
  addTripItem,
  listServerPlaceNames,
} from '../support/app/placeActions';
import { pressButton, waitForCachedText } from '../support/app/screenActions';
import { createOnboardedPhone } from '../support/app/TestPhone';
import { queryDatabase, testServer } from '../support/app/testServer';

it('check 12: deleting the account signs out, and leaves nothing on the phone or the server', async () => {
  const phone = await createOnboardedPhone();
  const { token } = await signInPhone(phone);
  const device = await loadJournal(phone);
  await addEntry(device, {}, 2);
  expect(listServerFiles()).toHaveLength(2);
  await addPlace(phone);
  expect(await listServerPlaceNames()).toHaveLength(1);
  await addTripItem(phone);
  await phone.launchApp();
  await openProfile();
  await pressButton('Add a passkey');
  await waitForCachedText(phone, 'Test phone');

  await confirmDeletion();

  expect(await screen.findByText('Your account is deleted')).toBeVisible();
  await pressButton('Start fresh');
  expect(await screen.findByText('Get started')).toBeVisible();
  expect(dumpPhoneStorage(phone)).toBe('');
  expect(listPhoneFiles(phone)).toEqual([]);
  for (const table of ['users', 'journal_entries', 'photos', 'saved_places']) {
    expect(await queryDatabase(`SELECT FROM ${table}`)).toEqual([]);
  }
  await waitFor(() => expect(listServerFiles()).toEqual([]));
  const lookup = await fetch(`${testServer.url}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect((await lookup.json()).error.code).toBe('account_deleted');
});
