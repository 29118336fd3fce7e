import type { Page } from 'playwright-core';
import {
  completeOnboarding,
  pressButton,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../scenario';

async function openSkyView(page: Page, placeName: string): Promise<void> {
  await completeOnboarding(page, placeName);
  await page.getByRole('tab', { name: 'Sky' }).click();
  await waitForText(page, 'Rising within the hour');
}

async function pressKey(page: Page, key: string, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await page.keyboard.press(key);
  }
}

async function selectTarget(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Search the sky');
  await page.getByRole('textbox').fill(name);
  await pressButton(page, new RegExp(`^${name}`));
}

export const scenarios: Scenario[] = [
  {
    conditions: { now: '2027-01-08T17:42:00Z' },
    timeZone: 'Europe/London',
    runSteps: async ({ page, captureScreen }) => {
      await openSkyView(page, 'Bristol');
      await page.context().setOffline(true);
      await captureScreen('sky-camera');
      await pressButton(page, 'Camera');
      await captureScreen('sky');
      await pressButton(page, /rises at/);
      await captureScreen('sky-object');
      await pressButton(page, 'Close');
      await pressButton(page, 'Search the sky');
      await captureScreen('sky-search');
      await page.getByRole('textbox').fill('Vulcan');
      await captureScreen('sky-search-empty');
      await pressButton(page, 'Back');
      await selectTarget(page, 'Jupiter');
      await pressKey(page, 'ArrowLeft', 5);
      await captureScreen('sky-target-rising');
      await selectTarget(page, 'Saturn');
      await page.keyboard.press('c');
      await waitForText(page, 'figure eight');
      await captureScreen('sky-calibration');
    },
  },
  {
    conditions: { now: '2027-08-11T09:00:00Z' },
    timeZone: 'Europe/London',
    runSteps: async ({ page, captureScreen }) => {
      await openSkyView(page, 'Bristol');
      await pressKey(page, 'ArrowDown', 12);
      await waitForText(page, 'Point your phone at the sky');
      await captureScreen('sky-ground');
      await pressKey(page, 'ArrowUp', 16);
      await selectTarget(page, 'Jupiter');
      await captureScreen('sky-daylight');
    },
  },
  {
    conditions: { now: '2027-10-05T08:30:00Z' },
    timeZone: 'Pacific/Auckland',
    runSteps: async ({ page, captureScreen }) => {
      await openSkyView(page, 'Wellington');
      await pressButton(page, 'Camera');
      await pressKey(page, 'ArrowRight', 29);
      await pressKey(page, 'ArrowUp', 6);
      await selectTarget(page, 'Milky Way core');
      await captureScreen('sky-milky-way');
      await pressButton(page, 'Done');
      await page.getByTestId('sky-label-moon').click();
      await captureScreen('sky-moon');
      await pressButton(page, 'Close');
      await page.mouse.move(250, 250);
      await page.mouse.down();
      await page.mouse.move(50, 150, { steps: 5 });
      await page.mouse.up();
      await captureScreen('sky-drag');
      await pressButton(page, 'Follow the phone');
      await page.keyboard.press('x');
      await waitForText(page, 'lacks a compass');
      await captureScreen('sky-no-compass');
    },
  },
  {
    conditions: { now: '2027-01-08T21:00:00Z' },
    timeZone: 'Europe/London',
    runSteps: async ({ page, captureScreen }) => {
      await page
        .context()
        .setGeolocation({ latitude: 51.45, longitude: -2.59 });
      await page.context().grantPermissions(['geolocation']);
      await pressButton(page, 'Get started');
      await pressButton(page, 'Use my location');
      await pressButton(page, 'Skip for now');
      await page.getByRole('tab', { name: 'Sky' }).click();
      await pressButton(page, 'Camera');
      await waitForText(page, 'The camera is off');
      await captureScreen('sky-camera-refused');

      await page.context().clearPermissions();
      await page.context().grantPermissions([]);
      await page.reload();
      await page.getByRole('tab', { name: 'Sky' }).click();
      await captureScreen('sky-no-place');
    },
  },
];
