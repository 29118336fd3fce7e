import { screen } from '@testing-library/react-native';
import { fetchLatestCode } from '../../../dev/server/fetchLatestCode';
import { requestEmailCode, verifyEmailCode } from '../../../src/api/auth';
import { createRuntime } from '../../../src/runtime/runtime';
import { pressButton, typeText } from './screenActions';
import { createOnboardedPhone, createTestPhone } from './TestPhone';
import { testServer } from './testServer';

export const DEFAULT_EMAIL = 'ada@example.com';

/** Returns a runtime on the phone's stored session, without React, as a background task has. */
export async function loadHeadlessRuntime(phone) {
  const runtime = createRuntime(phone.services);
  await runtime.session.load();
  return runtime;
}

/** Signs in through the API while the app is not running. Resolves to `{ token, user }`. */
export async function signInPhone(phone, email = DEFAULT_EMAIL) {
  const { api, session } = await loadHeadlessRuntime(phone);
  await requestEmailCode(api, email);
  const code = await fetchLatestCode(testServer.url, email);
  const response = await verifyEmailCode(api, { email, code }, session.token);
  await session.startSession(response);
  return response;
}

export async function launchSignedInApp(position, email = DEFAULT_EMAIL) {
  const phone = await createOnboardedPhone(position);
  await signInPhone(phone, email);
  await phone.launchApp();
  await screen.findByTestId('forecast-list');
  return phone;
}

export function openProfile() {
  return pressButton('Profile & data');
}

/** Starts on Sign-in. Resolves to the code that was sent. */
export async function requestCode(email = DEFAULT_EMAIL) {
  await typeText('Email address', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  return fetchLatestCode(testServer.url, email);
}

/** Starts on Sign-in, and ends on the screen that opened it. */
export async function signInWithCode(email = DEFAULT_EMAIL) {
  await typeText('6-digit code', await requestCode(email));
  await pressButton('Not now');
}

/** Starts on Profile & data. */
export async function confirmDeletion() {
  await pressButton('Delete my account and data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

/** Returns an onboarded phone without a place, whose launch is quick because it loads no forecast. */
export async function createPhoneWithoutPlace() {
  const phone = await createTestPhone();
  const { preferences } = createRuntime(phone.services);
  await preferences.updateValues({ hasCompletedOnboarding: true });
  return phone;
}

/** Launches the app on Profile & data, after `preparePhone` (such as `signInPhone`) has run. */
export async function launchProfile(preparePhone = async (_phone) => {}) {
  const phone = await createPhoneWithoutPlace();
  await preparePhone(phone);
  await phone.launchApp();
  await openProfile();
  return phone;
}

export async function startGuestSession(phone) {
  await (await loadHeadlessRuntime(phone)).session.ensureSession();
}

/** Returns the phone's key-value storage and Keychain as one text. */
export function dumpPhoneStorage({ services: { storage, secureStorage } }) {
  return [...storage.values.values(), secureStorage.value].join('');
}
