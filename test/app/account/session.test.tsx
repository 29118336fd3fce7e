import { screen, waitFor } from '@testing-library/react-native';
import { fetchAccount } from '../../../src/api/account';
import {
  DEFAULT_EMAIL,
  dumpPhoneStorage,
  launchProfile,
  loadHeadlessRuntime,
  signInPhone,
  startGuestSession,
} from '../../support/app/accountActions';
import {
  pressButton,
  waitForCachedText,
} from '../../support/app/screenActions';
import { createTestPhone } from '../../support/app/TestPhone';
import { queryDatabase, setConditions } from '../../support/app/testServer';

const AFTER_90_DAYS = '2027-04-09T16:00:00Z';

function getStoredSession(phone) {
  return JSON.parse(phone.services.secureStorage.value);
}

function waitForRevokedToken() {
  return waitFor(async () =>
    expect(await queryDatabase('SELECT FROM sessions')).toEqual([]),
  );
}

it('keeps the token out of key-value storage', async () => {
  const phone = await launchProfile(signInPhone);
  await waitForCachedText(phone, DEFAULT_EMAIL);

  expect([...phone.services.storage.values].join()).not.toContain(
    getStoredSession(phone).token,
  );
});

describe("when an account's session has expired", () => {
  let phone;

  beforeEach(async () => {
    phone = await launchProfile(signInPhone);
    await screen.findByText(/No passkeys yet/);
    await setConditions({ now: AFTER_90_DAYS });
    await phone.returnToForeground();
  });

  it('returns to Sign-in with the address filled in', async () => {
    expect(await screen.findByText(/Your session has ended/)).toBeVisible();
    expect(screen.getByDisplayValue(DEFAULT_EMAIL)).toBeVisible();
  });

  it('removes only the token', async () => {
    await screen.findByText(/Your session has ended/);

    expect(getStoredSession(phone)).toBeNull();
    expect(dumpPhoneStorage(phone)).toContain('"hasCompletedOnboarding":true');
  });
});

it('opens Sign-in at launch after a 401 in a background task', async () => {
  const phone = await launchProfile(signInPhone);
  await screen.findByText(/No passkeys yet/);
  await screen.unmountAsync();
  await setConditions({ now: AFTER_90_DAYS });
  await (await loadHeadlessRuntime(phone)).account.checkSession();

  await phone.launchApp();

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

it('replaces an expired guest, who keeps the local data', async () => {
  const phone = await launchProfile(startGuestSession);
  const expiredId = getStoredSession(phone).user.id;
  await setConditions({ now: AFTER_90_DAYS });

  await phone.returnToForeground();

  await waitFor(() =>
    expect(getStoredSession(phone).user.id).not.toBe(expiredId),
  );
  expect(screen.getByText("You're a guest")).toBeVisible();
  expect(dumpPhoneStorage(phone)).toContain('"hasCompletedOnboarding":true');
});

it('revokes the token at sign-out', async () => {
  await launchProfile(signInPhone);

  await pressButton('Sign out');

  await waitForRevokedToken();
});

it('removes the account from the phone at sign-out', async () => {
  const phone = await launchProfile(signInPhone);
  await waitForCachedText(phone, DEFAULT_EMAIL);

  await pressButton('Sign out');

  await waitForRevokedToken();
  await waitForCachedText(phone, 'clientState');
  expect(dumpPhoneStorage(phone)).not.toContain(DEFAULT_EMAIL);
});

it('signs out while offline', async () => {
  const phone = await launchProfile(signInPhone);
  await phone.setOnline(false);

  await pressButton('Sign out');

  expect(await screen.findByText("You're a guest")).toBeVisible();
  expect(getStoredSession(phone)).toBeNull();
});

describe('without React', () => {
  it('clears a Keychain that outlived an uninstall', async () => {
    const phone = await createTestPhone();
    await signInPhone(phone);
    await phone.services.storage.clear();

    await loadHeadlessRuntime(phone);

    expect(getStoredSession(phone)).toBeNull();
  });

  it('loads as signed out when the Keychain is unreadable', async () => {
    const phone = await createTestPhone();
    await signInPhone(phone);
    phone.services.secureStorage.loadValue = () =>
      Promise.reject(new Error('key lost'));

    const { session } = await loadHeadlessRuntime(phone);

    expect(session.user).toBeNull();
  });

  it('creates one guest for concurrent calls', async () => {
    const phone = await createTestPhone();
    const { session } = await loadHeadlessRuntime(phone);

    await Promise.all([session.ensureSession(), session.ensureSession()]);

    expect(phone.network.requests).toEqual(['POST /auth/guest']);
  });

  it('rejects a response that arrives after the session has ended', async () => {
    const phone = await createTestPhone();
    await signInPhone(phone);
    const { authenticatedApi, session } = await loadHeadlessRuntime(phone);
    phone.network.dropsResponse = () => {
      session.endSession();
      return false;
    };

    await expect(fetchAccount(authenticatedApi)).rejects.toMatchObject({
      code: 'signed_out',
    });
  });
});
