import { HOUR_MS } from '@earthshine/domain/time/durations';
import { holdRequests } from '../../browser/networkActions';
import {
  completeOnboarding,
  pressButton,
  scrollToText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    conditions: {
      now: '2027-01-08T15:42:00Z',
      cloudCoverPct: 14,
      kpIndex: 3.3,
    },
    timeZone: 'Europe/Oslo',
    runSteps: async ({ page, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      await captureScreen('today');
      await pressButton(page, /Change place/);
      await captureScreen('today-place-sheet');
      await pressButton(page, 'Close');
      await pressButton(page, /Northern lights/);
      await waitForText(page, 'Next 72 hours');
      await captureScreen('phenomenon');
      await pressButton(page, 'Back');
      await page.context().setOffline(true);
      await captureScreen('today-offline');
      await pressButton(page, /Change place/);
      await pressButton(page, 'Choose a place');
      await page.context().setOffline(false);
      await page.route('**/forecast?*', (route) => route.abort());
      await page.getByRole('textbox').fill('Nairobi');
      await pressButton(page, /^Nairobi/);
      await waitForText(page, 'No forecast yet');
      await captureScreen('today-error');
    },
  },
  {
    conditions: { now: '2027-05-25T02:00:00Z', cloudCoverPct: 10 },
    timeZone: 'America/Los_Angeles',
    runSteps: async ({ page, captureScreen }) => {
      await completeOnboarding(page, 'Los Angeles');
      await captureScreen('today-city');
      await scrollToText(page, 'Milky Way core');
      await captureScreen('today-caveats');
      await pressButton(page, /Milky Way core/);
      await waitForText(page, 'Next 72 hours');
      await captureScreen('phenomenon-caveats');
      await scrollToText(page, 'Clarity');
      await captureScreen('phenomenon-factors');
      await scrollToText(page, 'Directions');
      await captureScreen('phenomenon-site');
      await pressButton(page, 'Back');
      await page.getByRole('tab', { name: 'Explore' }).click();
      await page.getByLabel('Search phenomena').fill('snowy owl');
      await pressButton(page, /Snowy owl/);
      await waitForText(page, 'Not expected in the next 72 hours');
      await captureScreen('phenomenon-empty');
    },
  },
  {
    conditions: { now: '2027-01-08T09:00:00Z', cloudCoverPct: 90 },
    timeZone: 'Europe/London',
    runSteps: async ({ page, captureScreen }) => {
      await page.clock.install();
      await page.reload();
      await completeOnboarding(page, 'Tamanrasset');
      await captureScreen('today-empty');
      await page.context().setOffline(true);
      await page.clock.fastForward(23 * HOUR_MS);
      await scrollToText(page, 'Already over');
      await captureScreen('today-stale');
    },
  },
  {
    conditions: { now: '2027-01-08T15:42:00Z', cloudCoverPct: 14 },
    timeZone: 'Europe/London',
    runSteps: async ({ page, captureScreen }) => {
      const detailRequests = await holdRequests(page, '**/forecast/*');
      await completeOnboarding(page, 'London');
      await page.getByTestId('forecast-card').first().click();
      await captureScreen('phenomenon-loading');
      await detailRequests.abortRequests();
      await waitForText(page, /Couldn't update/);
      await captureScreen('phenomenon-error');
      await page.context().setOffline(true);
      await captureScreen('phenomenon-offline');
      await page.context().setOffline(false);
      await pressButton(page, 'Back');
      for (const label of [
        /Change place/,
        'Saved places',
        'Edit London',
        'Delete place',
        'Delete',
        'Back',
      ]) {
        await pressButton(page, label);
      }
      await waitForText(page, 'Where are you looking from?');
      await captureScreen('today-no-place');
      await holdRequests(page, '**/forecast?*');
      await pressButton(page, 'Choose a place');
      await page.getByRole('textbox').fill('Sydney');
      await pressButton(page, /^Sydney, /);
      await captureScreen('today-loading');
    },
  },
];
