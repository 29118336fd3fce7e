import type { Page } from 'playwright-core';
import { enterLatestCode, requestCode } from '../../browser/accountActions';
import { pressButton } from '../../browser/pageActions';

/** Goes from a screen with a "Sign in" button back to that screen, without a passkey. */
export async function signIn(
  page: Page,
  serverUrl: string,
  email: string,
): Promise<void> {
  await pressButton(page, 'Sign in');
  await requestCode(page, email);
  await enterLatestCode(page, serverUrl, email);
  await pressButton(page, 'Not now');
}
