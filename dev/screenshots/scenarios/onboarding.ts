import { holdRequests } from '../../browser/networkActions';
import { pressButton, waitForText } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    conditions: {},
    timeZone: 'Europe/London',
    runSteps: async ({ page, captureScreen }) => {
      await waitForText(page, 'Get started');
      await captureScreen('onboarding-welcome');
      await pressButton(page, 'Get started');
      await captureScreen('onboarding-location');
      await page.context().grantPermissions([]);
      await pressButton(page, 'Use my location');
      await page.getByRole('textbox').fill('portland');
      await waitForText(page, 'Maine');
      await captureScreen('place-search');
      await page.getByRole('textbox').fill('qqqxxzz');
      await waitForText(page, 'No places found');
      await captureScreen('place-search-empty');
      const searchRequests = await holdRequests(page, /\/places\?/);
      await page.getByRole('textbox').fill('bristol');
      await captureScreen('place-search-loading');
      await searchRequests.abortRequests();
      await waitForText(page, 'Search unavailable');
      await captureScreen('place-search-error');
      await pressButton(page, 'Pick a point on the map');
      await page
        .getByRole('img', { name: 'Map' })
        .click({ position: { x: 190, y: 200 } });
      await captureScreen('place-map');
      await page.context().setOffline(true);
      await page
        .getByRole('img', { name: 'Map' })
        .click({ position: { x: 120, y: 120 } });
      await captureScreen('place-map-offline');
      await pressButton(page, 'Use this point');
      await captureScreen('onboarding-notifications');
    },
  },
];
