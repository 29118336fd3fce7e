import {
  addEntry,
  createDevice,
  deleteEntry,
  fetchServerEntries,
  listBackupStates,
  listDevicePhotos,
  listPhoneFiles,
  saveEntry,
  setDeviceOnline,
  syncDevices,
} from '../../support/app/journalActions';
import { setConditions } from '../../support/app/testServer';

const UPLOAD_REQUEST = 'POST /photos';

let device;

beforeEach(async () => {
  device = await createDevice();
});

function countUploads() {
  return device.network.requests.filter((line) => line === UPLOAD_REQUEST)
    .length;
}

async function fetchServerPhotos() {
  return (await fetchServerEntries(device.phone)).flatMap(
    ({ photos }) => photos,
  );
}

function removeFirstPhoto(owner, entryId) {
  const [{ id }] = listDevicePhotos(owner);
  return saveEntry(owner, entryId, {}, { removedPhotoIds: [id] });
}

it('marks a photo failed after 3 retries', async () => {
  await setConditions({ isPhotoStorageFailing: true });
  await addEntry(device, {}, 1);

  await syncDevices(...Array(5).fill(device));

  expect(countUploads()).toBe(4);
  expect(listBackupStates(device)).toEqual(['failed']);
});

it('uses no retry for an upload during which the phone goes offline', async () => {
  device.network.dropsRequest = (requestLine) => {
    const isUpload = requestLine === UPLOAD_REQUEST;
    device.deviceStatus.setOnline(!isUpload);
    return isUpload;
  };
  await addEntry(device, {}, 1);

  await syncDevices(...Array(5).fill(device));

  expect(listBackupStates(device)).toEqual(['pending']);
});

describe('after the response to an upload is lost', () => {
  let entryId;

  beforeEach(async () => {
    device.network.dropsResponse = (line) => line === UPLOAD_REQUEST;
    entryId = await addEntry(device, {}, 1);
  });

  it('does not upload the photo again', async () => {
    await syncDevices(device);

    expect(countUploads()).toBe(1);
    expect(listBackupStates(device)).toEqual(['synced']);
  });

  it('removes the photo from the server', async () => {
    await removeFirstPhoto(device, entryId);

    expect(await fetchServerPhotos()).toEqual([]);
  });
});

describe('with a second device', () => {
  let second;
  let entryId;

  beforeEach(async () => {
    entryId = await addEntry(device, {}, 1);
    second = await createDevice();
    await syncDevices(second);
  });

  it('removes the file of a photo that the other device removed', async () => {
    await removeFirstPhoto(second, entryId);

    await syncDevices(device);

    expect(listPhoneFiles(device.phone)).toEqual([]);
  });

  it('uploads its photos again when a later edit restores the entry', async () => {
    await deleteEntry(second, entryId);
    await setConditions({ now: '2027-01-08T17:00:00Z' });

    await saveEntry(device, entryId);

    expect(await fetchServerPhotos()).toHaveLength(1);
  });

  it('keeps, as failed, the eleventh of the photos that both devices add', async () => {
    setDeviceOnline(device, false);
    await saveEntry(device, entryId, {}, { photoCount: 1 });
    await saveEntry(second, entryId, {}, { photoCount: 9 });

    setDeviceOnline(device, true);
    await syncDevices(device);

    const photos = listDevicePhotos(device);
    expect(photos).toHaveLength(11);
    expect(photos.flatMap(({ errorCode }) => errorCode ?? [])).toEqual([
      'photo_limit',
    ]);
  });
});
