import type { Page } from 'playwright-core';
import { holdRequests } from '../../browser/networkActions';
import {
  completeOnboarding,
  pressButton,
  scrollToText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../scenario';

const SETTINGS = {
  conditions: { now: '2027-01-08T15:42:00Z', cloudCoverPct: 14 },
  timeZone: 'Europe/London',
};

async function openExplore(page: Page): Promise<void> {
  await completeOnboarding(page, 'London');
  await page.getByRole('tab', { name: 'Explore' }).click();
  await waitForText(page, 'Rare events ahead');
}

function typeSearchText(page: Page, text: string): Promise<void> {
  return page.getByLabel('Search phenomena').fill(text);
}

export const scenarios: Scenario[] = [
  {
    ...SETTINGS,
    runSteps: async ({ page, captureScreen }) => {
      await openExplore(page);
      await captureScreen('explore');
      await pressButton(page, 'Show map');
      await waitForText(page, /\d sites\./);
      await captureScreen('explore-world-map');
      await typeSearchText(page, 'Perseids');
      await waitForText(page, 'Nothing to pin');
      await captureScreen('explore-map-empty');
      await pressButton(page, 'Clear search');
      await pressButton(page, 'Where');
      await page.getByRole('textbox').fill('Kenya');
      await waitForText(page, 'Whole country');
      await captureScreen('explore-where');
      await pressButton(page, 'Kenya, Whole country');
      await pressButton(page, 'When');
      await captureScreen('explore-filters-empty');
      await page.getByRole('checkbox', { name: 'July' }).click();
      await captureScreen('explore-filters');
      await pressButton(page, 'Show results');
      await waitForText(page, /\d sites\./);
      await captureScreen('explore-map');
      await pressButton(page, /^Wildebeest .* at /);
      await captureScreen('explore-map-site');
      await pressButton(page, 'Close');
      await pressButton(page, 'Show list');
      await waitForText(page, /\d results/);
      await captureScreen('explore-results');
      await typeSearchText(page, 'penguins');
      await waitForText(page, 'Nothing matches');
      await captureScreen('explore-empty');
      await pressButton(page, 'Clear filters');
      await page.context().setOffline(true);
      await captureScreen('explore-offline');
      await typeSearchText(page, 'whales');
      await waitForText(page, 'Search unavailable');
      await captureScreen('explore-error');
    },
  },
  {
    ...SETTINGS,
    runSteps: async ({ page, captureScreen }) => {
      await openExplore(page);
      for (const [name, expectedText, screenName] of [
        ['Total solar eclipse', 'Next anywhere', 'phenomenon-eclipse'],
        ['Severn bore', 'Next dates', 'phenomenon-tides'],
        ['Cumberland Falls moonbow', 'Next dates', 'phenomenon-moonbow'],
        [
          'Blue light of the polar night',
          'Next dates',
          'phenomenon-polar-night',
        ],
        ['Southern Cross', 'Where it can be seen', 'phenomenon-not-visible'],
        ['Jacaranda season', 'Typical cloud', 'phenomenon-out-of-season'],
      ]) {
        await typeSearchText(page, name);
        await pressButton(page, new RegExp(name));
        await waitForText(page, expectedText);
        await captureScreen(screenName);
        await pressButton(page, 'Back');
      }
      await pressButton(page, /Jacaranda season/);
      await scrollToText(page, 'Other places to watch');
      await captureScreen('phenomenon-all-sites');
    },
  },
  {
    ...SETTINGS,
    runSteps: async ({ page, captureScreen }) => {
      const catalogRequests = await holdRequests(page, '**/catalog/*');
      await completeOnboarding(page, 'London');
      await page.getByRole('tab', { name: 'Explore' }).click();
      await captureScreen('explore-loading');
      await catalogRequests.abortRequests();
      await typeSearchText(page, 'Spain in August');
      await waitForText(page, 'Total solar eclipse');
      await captureScreen('explore-eclipse');
      await pressButton(page, 'Show map');
      await waitForText(page, 'Map unavailable');
      await captureScreen('explore-map-error');
    },
  },
];
