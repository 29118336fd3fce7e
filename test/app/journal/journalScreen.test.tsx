import { screen } from '@testing-library/react-native';
import { RequestError } from '../../../src/api/client';
import {
  addEntry,
  createDevice,
  launchJournal,
  listServerFiles,
  openJournal,
  saveSighting,
  setDeviceOnline,
  startSighting,
  syncDevices,
} from '../../support/app/journalActions';
import { pressButton, pressControl } from '../../support/app/screenActions';
import { setConditions } from '../../support/app/testServer';

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ children }) => children.join(''));
}

describe('with three sightings', () => {
  beforeEach(async () => {
    const device = await createDevice(null);
    await addEntry(device, {
      customName: 'fogbow',
      customType: 'sky',
      observedAt: '2026-12-03T10:00:00Z',
    });
    await addEntry(device, { customName: 'Fogbow', customType: 'sky' });
    await addEntry(device, {
      customName: 'Cranes',
      customType: 'life',
      observedAt: '2026-12-31T22:30:00Z',
      utcOffsetMinutes: 540,
    });
    await launchJournal(device);
  });

  it('lists the newest first, under the local month in which each was observed', () => {
    expect(listTexts(/^(\w+ 20\d\d|fogbow|cranes)$/i)).toEqual([
      'January 2027',
      'Fogbow',
      'Cranes',
      'December 2026',
      'fogbow',
    ]);
    expect(screen.getByText('Jan 1 · 07:30 UTC+9')).toBeVisible();
  });

  it('counts distinct phenomena whatever their case', () => {
    expect(screen.getByText('2 phenomena')).toBeVisible();
  });

  it('filters by type', async () => {
    await pressControl('radio', 'Life');

    expect(listTexts(/^(fogbow|cranes)$/i)).toEqual(['Cranes']);
  });

  it('shows a new sighting that the filter would hide', async () => {
    await pressControl('radio', 'Life');

    await startSighting('Halo');
    await saveSighting();

    expect(screen.getByText('Halo')).toBeVisible();
  });
});

it('uploads a failed photo when Retry is pressed', async () => {
  const device = await createDevice();
  await setConditions({ isPhotoStorageFailing: true });
  await addEntry(device, {}, 1);
  await syncDevices(device, device, device);
  await setConditions({ isPhotoStorageFailing: false });
  await launchJournal(device);
  expect(screen.getByText(/1 photo didn't upload/)).toBeVisible();

  await pressButton('Retry');

  expect(await screen.findByText('Synced')).toBeVisible();
});

it("names the account's limit on a sighting that exceeds it", async () => {
  const device = await createDevice();
  jest
    .spyOn(device.authenticatedApi, 'put')
    .mockRejectedValue(new RequestError('journal_limit', 409));
  await addEntry(device);

  await launchJournal(device);

  expect(screen.getByText(/holds up to 20,000 sightings/)).toBeVisible();
});

it('offers to try again when the server is unreachable', async () => {
  await addEntry(await createDevice());
  const device = await createDevice();
  device.network.dropsRequest = () => true;

  await launchJournal(device);

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeVisible();
});

it.each([
  ['is slow', 'stallsRequest', 'Loading your journal…'],
  ['fails', 'dropsRequest', "Couldn't load your journal"],
])(
  'does not call the journal empty while its first download %s',
  async (_name, fault, title) => {
    const device = await createDevice();
    device.network[fault] = (requestLine) =>
      requestLine.startsWith('GET /journal');

    await launchJournal(device);

    expect(await screen.findByText(title)).toBeVisible();
  },
);

it("shows another device's downloaded photo offline after a relaunch", async () => {
  await addEntry(await createDevice(), {}, 1);
  const phone = await launchJournal(await createDevice());
  await screen.findByTestId('photo');

  await phone.setOnline(false);
  await phone.relaunchApp();
  await openJournal();

  expect(screen.getByTestId('photo')).toBeVisible();
});

it('offers to download a photo again in the viewer', async () => {
  await addEntry(await createDevice(), {}, 1);
  const device = await createDevice();
  device.network.dropsRequest = (requestLine) =>
    requestLine.startsWith('GET /photos/');
  await launchJournal(device);
  await pressButton('Fogbow');
  await pressButton('View photo 1');
  await screen.findByText(/^Can't reach Earthshine/);
  device.network.dropsRequest = () => false;

  await pressButton('Try again');

  expect(await screen.findAllByTestId('photo')).not.toEqual([]);
});

it('shows and uploads offline photos after the cache is purged and the container moves', async () => {
  const device = await createDevice();
  const { photoPicker, photoFiles } = device.phone.services;
  setDeviceOnline(device, false);
  await addEntry(device, {}, 2);
  photoPicker.temporaryFilesByUri.clear();
  photoFiles.directoryUri = 'file:///container-2/photos';
  setDeviceOnline(device, true);

  await launchJournal(device);
  await screen.findByText('Synced');
  await pressButton('Fogbow');

  expect(listServerFiles()).toHaveLength(2);
  expect(
    screen.getAllByTestId('photo').map(({ props }) => props.source.uri),
  ).toEqual(Array(2).fill(expect.stringContaining('container-2')));
});
