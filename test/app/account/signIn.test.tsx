import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fetchLatestCode } from '../../../dev/server/fetchLatestCode';
import { PasskeyError } from '../../../src/services/accountServices';
import {
  DEFAULT_EMAIL,
  launchProfile,
  openProfile,
  requestCode,
  signInWithCode,
} from '../../support/app/accountActions';
import { pressButton, typeText } from '../../support/app/screenActions';
import { setConditions, testServer } from '../../support/app/testServer';
import { createWrongCode } from '../../support/createWrongCode';

let phone;

beforeEach(async () => {
  phone = await launchProfile();
  await pressButton('Sign in');
});

it('stays signed in after a relaunch', async () => {
  await signInWithCode();

  await phone.relaunchApp();
  await openProfile();

  expect(await screen.findByText(DEFAULT_EMAIL)).toBeVisible();
});

it('submits a pasted code that contains a space', async () => {
  const code = await requestCode();

  await typeText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText("You're signed in")).toBeVisible();
});

it('says that a code is wrong five times, and then that it is exhausted', async () => {
  const code = await requestCode();
  for (const offset of [1, 2, 3, 4, 5]) {
    await typeText('6-digit code', createWrongCode(code, offset));
    await screen.findByText(/That code isn't right/);
  }

  await typeText('6-digit code', code);

  expect(await screen.findByText(/Too many wrong tries/)).toBeVisible();
});

it('empties the field after a wrong code', async () => {
  await typeText('6-digit code', createWrongCode(await requestCode(), 1));
  await screen.findByText(/That code isn't right/);

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('submits the same code on "Try again" after a network error', async () => {
  const code = await requestCode();
  phone.network.dropsRequest = () => true;
  await typeText('6-digit code', code);
  await screen.findByText(/Can't reach Earthshine/);

  phone.network.dropsRequest = () => false;
  await pressButton('Try again');

  expect(await screen.findByText("You're signed in")).toBeVisible();
});

it('returns from the code to a mistyped address', async () => {
  await requestCode('aad@example.com');

  await pressButton('Use another address');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    'aad@example.com',
  );
});

it('announces a wrong code to a screen reader', async () => {
  const code = await requestCode();

  await typeText('6-digit code', createWrongCode(code, 1));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining("That code isn't right"),
    ),
  );
});

it('says that a code has expired', async () => {
  const code = await requestCode();
  await setConditions({ now: '2027-01-08T16:10:00Z' });

  await typeText('6-digit code', code);

  expect(await screen.findByText(/That code has expired/)).toBeVisible();
});

it('sends a new code after a countdown of 30 s', async () => {
  await requestCode();
  expect(screen.getByText(/send a new code in 30 s/)).toBeVisible();

  await setConditions({ now: '2027-01-08T16:00:30Z' });
  await pressButton('Send a new code');
  await screen.findByText(/We sent a new code/);
  await typeText(
    '6-digit code',
    await fetchLatestCode(testServer.url, DEFAULT_EMAIL),
  );

  expect(await screen.findByText("You're signed in")).toBeVisible();
});

it.each([
  ['is malformed', 'ada@gmail', /Enter an address like/],
  ['is refused by SMTP', 'ada@nowhere.invalid', /couldn't send the email/],
])('stays on the address when it %s', async (_fault, email, message) => {
  await typeText('Email address', email);
  await pressButton('Email me a code');

  expect(await screen.findByText(message)).toBeVisible();
});

it("removes a failed request's message when the address changes", async () => {
  await typeText('Email address', 'ada@nowhere.invalid');
  await pressButton('Email me a code');
  await screen.findByText(/couldn't send the email/);

  await typeText('Email address', DEFAULT_EMAIL);

  expect(screen.queryByText(/couldn't send the email/)).toBeNull();
});

it('signs in with the passkey that was offered after a code', async () => {
  await typeText('6-digit code', await requestCode());
  await pressButton('Create a passkey');
  await pressButton('Sign out');

  await pressButton('Sign in');
  await pressButton('Sign in with a passkey');

  expect(await screen.findByText(DEFAULT_EMAIL)).toBeVisible();
});

it('suggests a code when the phone has no passkey', async () => {
  phone.services.passkeys.getAssertion = () =>
    Promise.reject(new PasskeyError('passkey_missing'));

  await pressButton('Sign in with a passkey');

  expect(await screen.findByText(/no Earthshine passkey/)).toBeVisible();
});
