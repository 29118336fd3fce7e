import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { holdRequests } from '../../browser/networkActions';
import {
  completeOnboarding,
  pressButton,
  scrollToText,
  waitForText,
} from '../../browser/pageActions';
import { drawSamplePhoto } from '../samplePhoto';
import type { Scenario } from '../scenario';
import { signIn } from '../steps/signIn';

const CONDITIONS = { now: '2027-01-08T21:40:00Z' };
const LATER_CONDITIONS = { now: '2027-01-08T21:55:00Z' };

async function addPhotos(page: Page, buffers: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photos from the library');
  await (
    await fileChooser
  ).setFiles(
    buffers.map((buffer) => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await page.getByLabel('View photo 1').waitFor();
}

async function startSighting(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Log sighting');
  await page.getByLabel('What did you see?').fill(name);
}

export const scenarios: Scenario[] = [
  {
    conditions: CONDITIONS,
    timeZone: 'Europe/Oslo',
    runSteps: async ({ page, server, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      await page.getByRole('tab', { name: 'Journal' }).click();
      await captureScreen('journal-empty');

      await pressButton(page, 'Log sighting');
      await pressButton(page, /^Time, /);
      await page.getByLabel('What time?: time').fill('23:50');
      await captureScreen('journal-editor-time');
      await pressButton(page, 'Done');
      await pressButton(page, 'Save');
      await captureScreen('journal-editor-invalid');
      await pressButton(page, 'Back');
      await captureScreen('journal-editor-discard');
      await pressButton(page, 'Discard');

      await startSighting(page, 'orca');
      await waitForText(page, 'From the catalog');
      await captureScreen('journal-editor-search');
      await pressButton(page, /orca/i);
      await pressButton(page, /^Place, /);
      await captureScreen('journal-editor-place');
      await pressButton(page, /^Tromsø/);
      await pressButton(page, 'Save');

      await startSighting(page, 'northern lights');
      await pressButton(page, 'Northern lights');
      await page.getByRole('radio', { name: '4 stars' }).click();
      await page
        .getByLabel('Notes')
        .fill(
          'A quiet green arc for an hour, then the whole sky moved at once.',
        );
      await addPhotos(page, [
        await drawSamplePhoto('#0B1B33', '#4FE3A0'),
        await drawSamplePhoto('#141236', '#C86BD8'),
        await drawSamplePhoto('#06232B', '#9BE86A'),
      ]);
      await captureScreen('journal-editor');
      server.conditions.setOverrides(LATER_CONDITIONS);
      await page.reload();
      await waitForText(page, '3 of 10');
      await captureScreen('journal-editor-restored');
      await addPhotos(page, [Buffer.from('not an image')]);
      await scrollToText(page, "A photo couldn't be read");
      await captureScreen('journal-editor-error');
      await pressButton(page, 'View photo 2');
      await captureScreen('journal-viewer');
      await page.getByTestId('photo-pages').dblclick();
      await captureScreen('journal-viewer-zoomed');
      await pressButton(page, 'Close');
      await pressButton(page, 'Save');
      await captureScreen('journal-guest');

      const email = `${randomUUID()}@example.com`;
      await signIn(page, server.url, email);
      await page.getByText('Synced').nth(1).waitFor();

      await page.context().setOffline(true);
      await startSighting(page, 'Light pillars');
      await captureScreen('journal-editor-offline');
      await page.getByRole('radio', { name: 'Sky' }).click();
      await addPhotos(page, [await drawSamplePhoto('#3D4F8F', '#FFA98F')]);
      await pressButton(page, 'Save');
      await captureScreen('journal-offline');

      server.conditions.setOverrides({
        ...LATER_CONDITIONS,
        isPhotoStorageFailing: true,
      });
      await page.context().setOffline(false);
      await page
        .getByText("1 photo didn't upload")
        .waitFor({ timeout: 30_000 });
      await scrollToText(page, "1 photo didn't upload");
      await captureScreen('journal-failed');

      await pressButton(page, 'Profile & data');
      await pressButton(page, 'Sign out');
      await waitForText(page, 'Not everything is backed up');
      await captureScreen('sign-out-unsynced');
      await pressButton(page, 'Discard and sign out');

      const { abortRequests } = await holdRequests(page, '**/journal*');
      await page.route('**/photos/*', (route) => route.abort());
      await signIn(page, server.url, email);
      await pressButton(page, 'Back');
      await captureScreen('journal-loading');
      await abortRequests();
      await captureScreen('journal-error');
      await page.unroute('**/journal*');
      await pressButton(page, /Northern lights/);
      await pressButton(page, 'View photo 1');
      await captureScreen('journal-viewer-error');
      await pressButton(page, 'Close');
      await pressButton(page, 'Delete sighting');
      await captureScreen('journal-editor-delete');

      await server.dependencies.pool.query(
        'DELETE FROM users WHERE email = $1',
        [email],
      );
      await page.reload();
      await pressButton(page, 'Back');
      await page.getByRole('tab', { name: 'Journal' }).click();
      await signIn(page, server.url, email);
      await waitForText(page, 'Found on this phone');
      await captureScreen('journal-previous-account');
      await pressButton(page, 'Delete from this phone');
      await captureScreen('journal-previous-account-delete');
    },
  },
];
