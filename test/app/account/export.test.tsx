import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import {
  DEFAULT_EMAIL,
  launchProfile,
  signInPhone,
} from '../../support/app/accountActions';
import {
  addEntry,
  listPhoneFiles,
  loadJournal,
} from '../../support/app/journalActions';
import { addPlace, addTripItem } from '../../support/app/placeActions';
import { pressButton } from '../../support/app/screenActions';

async function exportFiles({ services: { exportFile } }) {
  await pressButton('Export my data');
  await waitFor(() => expect(exportFile.sharedFiles).not.toBeNull());
  return exportFile.sharedFiles;
}

async function addEntryWithPhoto(phone) {
  await addEntry(await loadJournal(phone), { notes: 'Bright' }, 1);
}

function listPhotoNames(files) {
  return Object.keys(files).filter((name) => name.endsWith('.jpg'));
}

it("holds the server's ZIP file for an account", async () => {
  const files = await exportFiles(await launchProfile(signInPhone));

  const archive = unzipSync(files['earthshine-export.zip']);
  expect(strFromU8(archive['account.json'])).toContain(DEFAULT_EMAIL);
});

it("holds the phone's records for an offline guest without a token", async () => {
  const phone = await launchProfile(async (newPhone) => {
    await addPlace(newPhone);
    await addTripItem(newPhone);
    await addEntryWithPhoto(newPhone);
  });
  await phone.setOnline(false);

  const files = await exportFiles(phone);

  expect(JSON.parse(files['earthshine-phone.json'])).toMatchObject({
    preferences: { appearance: 'system' },
    savedPlaces: [{ name: 'Cabin', isCurrent: false }],
    tripList: [{ phenomenon: { id: 'jupiter' } }],
    journal: [
      { notes: 'Bright', photos: [{ localUri: listPhotoNames(files)[0] }] },
    ],
  });
});

it('adds only the photos that the server lacks', async () => {
  const phone = await launchProfile(async (newPhone) => {
    await signInPhone(newPhone);
    await addEntryWithPhoto(newPhone);
    newPhone.network.dropsRequest = (line) => line === 'POST /photos';
    await addEntryWithPhoto(newPhone);
  });

  const files = await exportFiles(phone);

  expect(listPhotoNames(files)).toEqual([listPhoneFiles(phone)[1]]);
});

it('shares nothing when the download fails', async () => {
  const phone = await launchProfile(signInPhone);
  phone.network.dropsResponse = (line) => line === 'GET /account/export';

  await pressButton('Export my data');

  expect(await screen.findByText(/Can't reach Earthshine/)).toBeVisible();
  expect(phone.services.exportFile.sharedFiles).toBeNull();
});
