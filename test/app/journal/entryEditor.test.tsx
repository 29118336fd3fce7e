import { MAX_PHOTO_BYTES } from '@earthshine/domain/journal/photoApi';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  createDevice,
  launchJournal,
  listPhoneFiles,
  loadJournal,
  pickPhotos,
  saveSighting,
  startSighting,
} from '../../support/app/journalActions';
import {
  pressButton,
  pressControl,
  typeText,
} from '../../support/app/screenActions';

let phone;

beforeEach(async () => {
  phone = await launchJournal(await createDevice(null));
  await startSighting('Fogbow');
});

async function saveAndLoadContent() {
  await saveSighting();
  return (await loadJournal(phone)).journal.entries[0].content;
}

async function pickTime(rowName, isoTime) {
  await pressButton(rowName);
  await fireEventAsync(
    screen.getByTestId('date-picker'),
    'change',
    Date.parse(isoTime),
  );
  await pressButton('Done');
}

it('saves every field of the form', async () => {
  const notes = '🌌 שלום "it\'s" <b>bright</b>\n';
  await typeText('What did you see?', 'jupiter');
  await pressButton('Jupiter');
  await pickTime(/^Date/, '2027-01-02T17:00+01:00');
  await pressButton(/^Place/);
  await pressButton('Search or pick on the map');
  await typeText('Town or city', 'tokyo');
  await pressButton(/^Tokyo, /);
  await pressControl('radio', '4 stars');
  await typeText('Notes', notes);

  expect(await saveAndLoadContent()).toMatchObject({
    phenomenonId: 'jupiter',
    observedAt: '2027-01-02T08:00:00.000Z',
    utcOffsetMinutes: 540,
    placeName: 'Tokyo',
    rating: 4,
    notes,
  });
});

it('gives a past date the daylight saving offset of its foreign place', async () => {
  await pressButton(/^Place/);
  await pressButton('Search or pick on the map');
  await typeText('Town or city', 'chicago');
  await pressButton(/^Chicago, /);
  await saveSighting();
  await pressButton('Fogbow');

  await pickTime(/^Date/, '2026-07-01T10:00-06:00');

  await screen.findByText(/^10:00 UTC.5$/);
  expect(await saveAndLoadContent()).toMatchObject({
    observedAt: '2026-07-01T15:00:00.000Z',
    utcOffsetMinutes: -300,
  });
});

it("saves the phone's exact position while offline", async () => {
  const position = { lat: 69.6492, lon: 18.9553 };
  phone.moveTo(position);
  await phone.setOnline(false);

  await pressButton(/^Place/);
  await pressButton('Where I am now');
  await screen.findByText(/69\.65/);

  expect(await saveAndLoadContent()).toMatchObject(position);
});

it('asks for a name', async () => {
  await typeText('What did you see?', '  ');

  await pressButton('Save');

  expect(screen.getByText('Say what you saw.')).toBeVisible();
});

it('refuses a time in the future', async () => {
  await pickTime(/^Time/, '2027-01-08T23:00+01:00');

  await pressButton('Save');

  expect(screen.getByText('Not saved yet. Check the time.')).toBeVisible();
});

it('refuses notes over 5,000 characters without cutting them off', async () => {
  await typeText('Notes', 'a'.repeat(5002));

  await pressButton('Save');

  expect(screen.getByText(/That's 2 too many/)).toBeVisible();
  expect(screen.getByText('Not saved yet. Check the notes.')).toBeVisible();
});

it('keeps the draft when the disk is full, so that a second save succeeds', async () => {
  phone.services.storage.writeError = new Error('database or disk is full');
  await pressButton('Save');
  await screen.findByText(/storage seems to be full/);

  phone.services.storage.writeError = null;

  expect(await saveAndLoadContent()).toMatchObject({ customName: 'Fogbow' });
});

it('keeps the draft when the user declines to discard it', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Fogbow')).toBeVisible();
});

it('removes the photo files of a discarded draft', async () => {
  await pickPhotos(phone, [{}]);
  await screen.findByText('1 of 10');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('No sightings yet')).toBeVisible();
  await waitFor(() => expect(listPhoneFiles(phone)).toEqual([]));
  expect(phone.services.photoPicker.temporaryFilesByUri.size).toBe(0);
});

it.each([
  ['a photo over 15 MB', [{ byteCount: MAX_PHOTO_BYTES + 1 }, {}], /15 MB/],
  ['an unreadable image', [{ isReadable: false }, {}], /couldn't be read/],
  ['an eleventh photo', Array(11).fill({}), /up to 10 photos/],
])(
  'refuses %s, and keeps the other photos',
  async (_name, selection, message) => {
    await pickPhotos(phone, selection);

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getAllByTestId('photo')).toHaveLength(selection.length - 1);
  },
);

it('says when the disk has no room for a photo', async () => {
  phone.services.photoFiles.isDiskFull = true;

  await pickPhotos(phone, [{}]);

  expect(await screen.findByText(/storage seems to be full/)).toBeVisible();
});

it('says when the camera is not allowed', async () => {
  phone.services.camera.requestPermission.mockResolvedValue(false);

  await pressButton('Take a photo with the camera');

  expect(await screen.findByText(/The camera is off/)).toBeVisible();
});

it('opens the viewer at the pressed photo', async () => {
  await pickPhotos(phone, [{}, {}]);

  await pressButton('View photo 2');

  expect(screen.getByText('Photo 2 of 2')).toBeVisible();
});

it('removes the file of a saved photo when its removal is saved', async () => {
  await pickPhotos(phone, [{}]);
  await screen.findByText('1 of 10');
  await saveSighting();
  await pressButton('Fogbow');

  await pressButton('Remove photo 1');
  await saveSighting();

  expect(listPhoneFiles(phone)).toEqual([]);
});

it("gives the time picker the user's time format", async () => {
  await pressButton(/^Time/);

  expect(screen.getByTestId('date-picker')).toHaveProp('timeFormat', '24h');
});

it('clears the message about the photo limit when a photo is removed', async () => {
  await pickPhotos(phone, Array(11).fill({}));
  await screen.findByText(/Remove one to add another/);

  await pressButton('Remove photo 10');

  await waitFor(() =>
    expect(screen.queryByText(/Remove one to add another/)).toBeNull(),
  );
});
