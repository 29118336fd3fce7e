import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { holdRequests } from '../../browser/networkActions';
import {
  completeOnboarding,
  pressButton,
  scrollToText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../scenario';
import { signIn } from '../steps/signIn';

const CONDITIONS = {
  now: '2027-01-08T14:42:00Z',
  cloudCoverPct: 14,
  kpIndex: 3.3,
};

async function followFromToday(page: Page, name: string): Promise<void> {
  await scrollToText(page, name);
  await pressButton(page, new RegExp(name));
  await pressButton(page, 'Follow');
  await waitForText(page, 'Following');
}

export const scenarios: Scenario[] = [
  {
    conditions: CONDITIONS,
    timeZone: 'Europe/Oslo',
    runSteps: async ({ page, server, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      await pressButton(page, 'Inbox');
      await captureScreen('inbox-empty');
      await pressButton(page, 'Alert settings');
      await captureScreen('alert-settings-off');
      await page.reload();

      await followFromToday(page, 'Orcas of');
      await waitForText(page, 'No alerts for this one');
      await captureScreen('follow-below-verdict');
      await pressButton(page, 'Close');
      await pressButton(page, 'Back');
      await followFromToday(page, 'Northern lights');
      await waitForText(page, 'Coming up: Northern lights');
      await captureScreen('alert-notification');
      const opening = page.waitForResponse('**/alerts/*/open');
      await pressButton(page, /^Coming up/);
      await opening;

      server.conditions.setOverrides({
        ...CONDITIONS,
        now: '2027-01-10T17:05:00Z',
        kpIndex: 8.3,
      });
      await page.reload();
      await waitForText(page, 'Rare sight');
      await page.reload();
      await pressButton(page, 'Inbox, 1 unread');
      await captureScreen('inbox');
      await pressButton(page, 'Alert settings');
      await waitForText(page, 'Unfollow');
      await captureScreen('alert-settings');
      await scrollToText(page, 'Last checked');
      await captureScreen('alert-settings-following');
      await pressButton(page, /^Quiet hours/);
      await captureScreen('alert-quiet-hours');
      await page.getByLabel('From: time').fill('07:00');
      await captureScreen('alert-quiet-hours-invalid');
      await pressButton(page, 'Close');
      await pressButton(page, /^Distance/);
      await captureScreen('alert-distance');
      await pressButton(page, 'Close');
      await page.context().setOffline(true);
      await scrollToText(page, 'Changes are kept');
      await captureScreen('alert-settings-offline');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await pressButton(page, 'Inbox, 1 unread');
      await waitForText(page, "Couldn't check for newer alerts");
      await captureScreen('inbox-offline');
    },
  },
  {
    conditions: CONDITIONS,
    timeZone: 'Europe/Oslo',
    runSteps: async ({ page, captureScreen }) => {
      await page.route('**/alerts', (route) => route.abort());
      await completeOnboarding(page, 'Tromsø');
      await pressButton(page, 'Inbox');
      await pressButton(page, 'Turn on');
      await waitForText(page, "Couldn't load your alerts");
      await captureScreen('inbox-error');
      await pressButton(page, 'Alert settings');
      await page.getByRole('switch', { name: 'Alerts' }).click();
      await page.reload();
      await followFromToday(page, 'Northern lights');
      await captureScreen('follow-alerts-off');
    },
  },
  {
    conditions: CONDITIONS,
    timeZone: 'Europe/Oslo',
    runSteps: async ({ page, server, captureScreen }) => {
      await completeOnboarding(page, 'Tromsø');
      const { abortRequests } = await holdRequests(page, '**/{alerts,prefs}');
      await pressButton(page, 'Profile & data');
      await signIn(page, server.url, `${randomUUID()}@example.com`);
      await pressButton(page, 'Back');
      await pressButton(page, 'Inbox');
      await captureScreen('inbox-loading');
      await pressButton(page, 'Alert settings');
      await captureScreen('alert-settings-loading');
      await abortRequests();
      await waitForText(page, "Couldn't load your settings");
      await captureScreen('alert-settings-error');
    },
  },
];
