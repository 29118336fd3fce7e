import { randomUUID } from 'node:crypto';
import {
  completeOnboarding,
  pressButton,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../scenario';
import { signIn } from '../steps/signIn';

const SETTINGS = {
  conditions: { now: '2027-01-08T15:42:00Z', cloudCoverPct: 14, kpIndex: 3.3 },
  timeZone: 'Europe/Oslo',
};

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
        'Northern lights',
      ]) {
        await page.getByLabel('Search phenomena').fill(name);
        await page.getByTestId('result-list').getByText(name).first().click();
        await waitForText(page, 'Typical cloud');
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
];
