import { randomInt, randomUUID } from 'node:crypto';
import {
  addVirtualAuthenticator,
  enterLatestCode,
} from '../../browser/accountActions';
import {
  completeOnboarding,
  pressButton,
  scrollToText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../scenario';
import { signIn } from '../steps/signIn';

export const scenarios: Scenario[] = [
  {
    conditions: { now: '2027-01-08T21:00:00Z', cloudCoverPct: 80 },
    timeZone: 'America/Puerto_Rico',
    runSteps: async ({ page, server, captureScreen }) => {
      // One address would reach its limit of codes across the sizes and themes.
      const email = `marisol${randomInt(10_000)}@example.com`;
      await addVirtualAuthenticator(page);
      await completeOnboarding(page, 'Vieques');
      await pressButton(page, 'Profile & data');
      await captureScreen('profile-guest');

      await pressButton(page, 'Sign in');
      await captureScreen('sign-in');
      await page.getByLabel('Email address').fill('marisol@example,com');
      await pressButton(page, 'Email me a code');
      await captureScreen('sign-in-invalid');
      await page.context().setOffline(true);
      await page.getByLabel('Email address').fill(email);
      await pressButton(page, 'Email me a code');
      await scrollToText(page, "Can't reach Earthshine");
      await captureScreen('sign-in-offline');
      await page.context().setOffline(false);
      await pressButton(page, 'Try again');
      await page.getByLabel('6-digit code').fill('123456');
      await waitForText(page, "That code isn't right");
      await captureScreen('sign-in-code-error');
      await enterLatestCode(page, server.url, email);
      await captureScreen('sign-in-passkey-offer');
      await pressButton(page, 'Create a passkey');
      await waitForText(page, 'Added Jan 8');
      await captureScreen('profile');
      await pressButton(page, /^Remove passkey/);
      await captureScreen('profile-remove-passkey');
      await pressButton(page, 'Remove passkey');
      await scrollToText(page, 'No passkeys yet');
      await captureScreen('profile-no-passkeys');

      await pressButton(page, 'Privacy');
      await captureScreen('privacy');
      await pressButton(page, 'Back');
      await pressButton(page, 'Data credits');
      await captureScreen('credits');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');

      await pressButton(page, /Mosquito Bay/);
      await pressButton(page, 'Seen it');
      await scrollToText(page, 'Thanks!');
      await captureScreen('phenomenon-report');
      await pressButton(page, 'Back');

      await page.context().setOffline(true);
      await pressButton(page, 'Profile & data');
      await pressButton(page, 'Export my data');
      await scrollToText(page, 'Version');
      await captureScreen('profile-offline');
      await pressButton(page, 'Delete my account and data');
      await page.getByLabel('Type DELETE to confirm').fill('DELETE');
      await pressButton(page, 'Delete everything');
      await scrollToText(page, 'Nothing has been deleted yet');
      await captureScreen('deletion-offline');
      await page.context().setOffline(false);
      await page.route('**/account', (route) => route.abort());
      await pressButton(page, 'Delete everything');
      await scrollToText(page, "Your deletion isn't confirmed yet");
      await captureScreen('deletion-error');
      // The app retries a pending deletion on reconnection.
      await page.context().setOffline(true);
      await page.unroute('**/account');
      await page.context().setOffline(false);
      await waitForText(page, 'Your account is deleted');
      await captureScreen('deletion-done');

      await page.goto(`${server.url}/delete-account`);
      await captureScreen('deletion-web-page');
    },
  },
  {
    conditions: { now: '2027-01-08T21:00:00Z' },
    timeZone: 'Europe/London',
    runSteps: async ({ page, server, captureScreen }) => {
      await completeOnboarding(page, 'Bristol');
      await pressButton(page, 'Profile & data');
      await pressButton(page, 'Delete my account and data');
      await captureScreen('deletion-guest');

      await signIn(page, server.url, `${randomUUID()}@example.com`);
      // The session expires while the app is closed.
      await page.goto('about:blank');
      server.conditions.setOverrides({ now: '2027-06-01T12:00:00Z' });
      await page.goBack();
      await waitForText(page, 'Your session has ended');
      await captureScreen('sign-in-expired');

      await pressButton(page, 'Back');
      await page.getByRole('tab', { name: 'Journal' }).click();
      // The locale stand-in calls this method while the editor renders.
      await page.evaluate('delete Date.prototype.getTimezoneOffset');
      await pressButton(page, 'Log sighting');
      await waitForText(page, 'Earthshine hit a problem');
      await captureScreen('crash');
    },
  },
];
