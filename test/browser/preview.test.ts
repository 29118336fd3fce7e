import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import {
  addVirtualAuthenticator,
  enterLatestCode,
  requestCode,
} from '../../dev/browser/accountActions';
import {
  completeOnboarding,
  pressButton,
  waitForText,
} from '../../dev/browser/pageActions';
import { startPreviewSession } from '../../dev/browser/previewSession';

const session = await startPreviewSession();
after(session.stop);

it('leads from Onboarding to a detail screen', async () => {
  session.server.conditions.setOverrides({
    now: '2027-01-08T16:00:00Z',
    cloudCoverPct: 14,
    kpIndex: 4,
  });
  const page = await session.openPage();

  await completeOnboarding(page, 'Tromsø');
  await pressButton(page, /Northern lights/);
  await waitForText(page, 'Next 72 hours');

  assert.equal(await page.getByText('Why 86?').isVisible(), true);
});

async function openProfileWithPasskey(email) {
  const page = await session.openPage();
  await addVirtualAuthenticator(page);
  await completeOnboarding(page, 'Tromsø');
  await pressButton(page, 'Profile & data');
  await pressButton(page, 'Sign in');
  await requestCode(page, email);
  await enterLatestCode(page, session.server.url, email);
  await pressButton(page, 'Create a passkey');
  await waitForText(page, /^Added /);
  return page;
}

async function signInAgainWithPasskey(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Sign in with a passkey');
}

it("signs in with a passkey of Chromium's virtual authenticator", async () => {
  const page = await openProfileWithPasskey('ada@example.com');

  await signInAgainWithPasskey(page);
  await waitForText(page, / · used /);

  assert.equal(await page.getByText('ada@example.com').isVisible(), true);
});

it('refuses a passkey that was removed from the account', async () => {
  const page = await openProfileWithPasskey('grace@example.com');
  await pressButton(page, 'Remove passkey Browser preview');
  await pressButton(page, 'Remove passkey');
  await waitForText(page, 'No passkeys yet');

  await signInAgainWithPasskey(page);

  assert.match(
    await page.getByRole('alert').innerText(),
    /no longer belongs to an account/,
  );
});
