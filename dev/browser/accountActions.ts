import type { Page } from 'playwright-core';
import { fetchLatestCode } from '../server/fetchLatestCode';
import { pressButton, waitForText } from './pageActions';

export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Goes from Sign-in to its code step. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await waitForText(page, 'Check your email');
}

/** Goes from the code step to the passkey offer. */
export async function enterLatestCode(
  page: Page,
  serverUrl: string,
  email: string,
): Promise<void> {
  await page
    .getByLabel('6-digit code')
    .fill(await fetchLatestCode(serverUrl, email));
  await waitForText(page, 'Skip the code next time');
}
