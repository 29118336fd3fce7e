import { downloadFile } from '@dr.pogodin/react-native-fs';
import { downloadToPath } from '../../../src/adapters/core/downloadToPath';

jest.mock('@dr.pogodin/react-native-fs', () => ({ downloadFile: jest.fn() }));

const PHOTO_URL = 'https://api.earthshine.invalid/photos/1';

it('resolves to the HTTP status', async () => {
  downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 404 }),
  });

  expect(await downloadToPath(PHOTO_URL, {}, '/photo.jpg')).toBe(404);
});

it('rejects when iOS reports an interruption as resumable', async () => {
  downloadFile.mockReturnValue({ promise: new Promise(() => {}) });
  const download = downloadToPath(PHOTO_URL, {}, '/photo.jpg');

  downloadFile.mock.lastCall[0].resumable();

  await expect(download).rejects.toThrow('interrupted');
});
