import { randomUUID } from 'node:crypto';
import { MAX_PLACE_COUNT } from '@earthshine/domain/places/savedPlaceApi';
import axios from 'axios';
import type { Page } from 'playwright-core';
import {
  completeOnboarding,
  pressButton,
  scrollToText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../scenario';
import { signIn } from '../steps/signIn';

const SETTINGS = {
  conditions: { now: '2027-01-08T15:42:00Z', cloudCoverPct: 14, kpIndex: 3.3 },
  timeZone: 'Europe/Oslo',
};

/** The preview's storage is IndexedDB. */
async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(
    "IDBObjectStore.prototype.put = () => { throw new Error('Quota exceeded'); }; undefined",
  );
}

async function uploadPlaces(
  serverUrl: string,
  authorization: string,
  placeCount: number,
): Promise<void> {
  for (let index = 0; index < placeCount; index += 1) {
    await axios.put(
      `${serverUrl}/saved-places/${randomUUID()}`,
      {
        name: `Lookout ${index + 1}`,
        lat: 60 + index / 100,
        lon: 12,
        updatedAt: SETTINGS.conditions.now,
      },
      { headers: { authorization } },
    );
  }
}

export const scenarios: Scenario[] = [
  {
    ...SETTINGS,
    runSteps: async ({ page, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      await page.getByRole('tab', { name: 'Explore' }).click();
      await pressButton(page, 'Where');
      await page.getByRole('textbox').fill('Nairobi');
      await pressButton(page, /^Nairobi, .*, Kenya/);
      await waitForText(page, /\d results/);
      await captureScreen('places-explore');
      await pressButton(page, 'Save Nairobi to your places');
      await page.getByRole('tab', { name: 'Today' }).click();
      await pressButton(page, /Change place/);
      await captureScreen('places-sheet');
      await pressButton(page, 'Saved places');
      await captureScreen('places');
      for (const name of ['Nairobi', 'Tromsø']) {
        await pressButton(page, `Edit ${name}`);
        await pressButton(page, 'Delete place');
        await pressButton(page, 'Delete');
      }
      await captureScreen('places-empty');
      await pressButton(page, 'Add a place');
      await pressButton(page, 'Pick a point on the map');
      await page.mouse.click(160, 250);
      await pressButton(page, 'Use this point');
      await page.getByLabel('Name', { exact: true }).fill('');
      await pressButton(page, 'Save');
      await captureScreen('places-name-error');
      await pressButton(page, 'Cancel');
      await captureScreen('places-discard');
      await pressButton(page, 'Discard');
      await pressButton(page, 'Back');
      await page.getByRole('tab', { name: 'Clock' }).click();
      await captureScreen('clock-no-place');
    },
  },
  {
    ...SETTINGS,
    runSteps: async ({ page, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      await page.getByRole('tab', { name: 'Explore' }).click();
      await pressButton(page, 'Trip list');
      await captureScreen('trip-empty');
      await pressButton(page, 'Back');
      for (const name of [
        'Total solar eclipse',
        'Jacaranda season',
        'Great Eastern cicadas',
        'Death Valley superbloom',
        'Southern Cross',
        'Northern lights',
      ]) {
        await page.getByLabel('Search phenomena').fill(name);
        await page.getByTestId('result-list').getByText(name).first().click();
        await waitForText(page, /Typical cloud|Where it can be seen/);
        await pressButton(page, 'Add to trip list');
        await pressButton(page, 'Back');
      }
      await pressButton(page, 'Trip list');
      await captureScreen('trip');
      await pressButton(page, /^Northern lights, /);
      await waitForText(page, 'Next 72 hours');
      await captureScreen('trip-detail');
      await pressButton(page, 'Back');
      await page.context().setOffline(true);
      await pressButton(page, 'Remove Jacaranda season');
      await captureScreen('trip-offline-removed');
      await failStorageWrites(page);
      await pressButton(page, 'Remove Southern Cross');
      await scrollToText(page, 'choose another place');
      await captureScreen('trip-error');
    },
  },
  {
    ...SETTINGS,
    runSteps: async ({ page, server, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      await page.route(/\/saved-places/, (route) => route.abort());
      await pressButton(page, 'Profile & data');
      await signIn(page, server.url, `${randomUUID()}@example.com`);
      await pressButton(page, 'Saved places');
      await waitForText(page, "Couldn't sync your places.");
      await captureScreen('places-sync-error');
      await page.context().setOffline(true);
      await captureScreen('places-offline');
    },
  },
  {
    ...SETTINGS,
    runSteps: async ({ page, server, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      await pressButton(page, 'Profile & data');
      const [firstUpload] = await Promise.all([
        page.waitForResponse(/\/saved-places\//),
        signIn(page, server.url, `${randomUUID()}@example.com`),
      ]);
      const { authorization } = firstUpload.request().headers();
      await uploadPlaces(server.url, authorization, MAX_PLACE_COUNT - 1);
      await pressButton(page, 'Saved places');
      await pressButton(page, 'Add a place');
      await page.getByLabel('Town or city').fill('Alta');
      await pressButton(page, /^Alta, .*Norway/);
      await pressButton(page, 'Save');
      await waitForText(page, /saved only on this phone/);
      await captureScreen('places-limit');
    },
  },
];
