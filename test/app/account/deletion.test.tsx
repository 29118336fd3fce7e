import { screen, waitFor } from '@testing-library/react-native';
import {
  confirmDeletion,
  dumpPhoneStorage,
  launchProfile,
  loadHeadlessRuntime,
  signInPhone,
  signInWithCode,
  startGuestSession,
} from '../../support/app/accountActions';
import { pressButton, typeText } from '../../support/app/screenActions';
import { createTestPhone } from '../../support/app/TestPhone';
import { queryDatabase } from '../../support/app/testServer';

const isDeletionRequest = (requestLine) => requestLine === 'DELETE /account';

async function countUsers() {
  return (await queryDatabase('SELECT FROM users')).length;
}

async function expectErasedPhone(phone, title) {
  expect(await screen.findByText(title)).toBeVisible();
  expect(dumpPhoneStorage(phone)).toBe('');
}

it('disables deletion until the word is typed', async () => {
  await launchProfile();
  await pressButton('Delete my account and data');

  await typeText('Type DELETE to confirm', 'DELET');

  expect(screen.getByLabelText('Delete everything')).toBeDisabled();
});

it("deletes a guest's data on the server and the phone", async () => {
  const phone = await launchProfile(startGuestSession);

  await confirmDeletion();

  await expectErasedPhone(phone, 'Your data is deleted');
  expect(await countUsers()).toBe(0);
});

it('clears a phone without a token, also offline', async () => {
  const phone = await launchProfile();
  await phone.setOnline(false);

  await confirmDeletion();

  await expectErasedPhone(phone, 'This phone is cleared');
});

it('says that nothing has been deleted yet when offline', async () => {
  const phone = await launchProfile(signInPhone);
  await phone.setOnline(false);

  await confirmDeletion();

  expect(
    await screen.findByText(/^Nothing has been deleted yet/),
  ).toBeVisible();
  expect(dumpPhoneStorage(phone)).toContain('"isDeletionPending":false');
});

it.each([
  ['response', 'dropsResponse'],
  ['request', 'dropsRequest'],
])('finishes at the next launch after a lost %s', async (_name, fault) => {
  const phone = await launchProfile(signInPhone);
  await screen.findByText(/No passkeys yet/);
  phone.network[fault] = isDeletionRequest;
  await confirmDeletion();
  await screen.findByText(/Your deletion isn't confirmed yet/);

  phone.network[fault] = () => false;
  await phone.relaunchApp();

  await expectErasedPhone(phone, 'Your account is deleted');
  expect(await countUsers()).toBe(0);
});

it('offers "Try again" when a pending deletion is reopened', async () => {
  const phone = await launchProfile(signInPhone);
  await screen.findByText(/No passkeys yet/);
  phone.network.dropsRequest = isDeletionRequest;
  await confirmDeletion();
  await screen.findByText(/Your deletion isn't confirmed yet/);
  await pressButton('Back');

  await pressButton('Delete my account and data');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

describe('after a plain 401', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchProfile(signInPhone);
    await screen.findByText(/No passkeys yet/);
    await queryDatabase('DELETE FROM sessions');
    await confirmDeletion();
  });

  it('says that nothing was deleted', async () => {
    expect(await screen.findByText(/so nothing was deleted/)).toBeVisible();
  });

  it('does not resume the deletion at sign-in', async () => {
    await signInWithCode();

    expect(dumpPhoneStorage(phone)).toContain('"isDeletionPending":false');
    expect(await countUsers()).toBe(1);
  });
});

it('clears a second device when it returns to the foreground', async () => {
  const firstPhone = await createTestPhone();
  await signInPhone(firstPhone);
  const secondPhone = await launchProfile(signInPhone);
  await (await loadHeadlessRuntime(firstPhone)).account.deleteEverything();

  await secondPhone.returnToForeground();

  await expectErasedPhone(secondPhone, 'Your account is deleted');
});

it('removes the copy of an export', async () => {
  const { exportFile } = (await launchProfile(signInPhone)).services;
  await pressButton('Export my data');
  await waitFor(() => expect(exportFile.sharedFiles).not.toBeNull());

  await confirmDeletion();

  await screen.findByText('Your account is deleted');
  expect(exportFile.contentsByName.size).toBe(0);
});

it('resumes an interrupted erasure at the next launch', async () => {
  const phone = await createTestPhone();
  await signInPhone(phone);
  jest
    .spyOn(phone.services.exportFile, 'removeFiles')
    .mockRejectedValueOnce(new Error('interrupted'));
  const { account } = await loadHeadlessRuntime(phone);
  await expect(account.deleteEverything()).rejects.toThrow('interrupted');

  await phone.launchApp();

  await expectErasedPhone(phone, 'Your account is deleted');
});

it.each([
  [
    "a store's write",
    ({ preferences }) => preferences.updateValues({ radiusKm: 100 }),
  ],
  ['a new guest', ({ session }) => session.ensureSession()],
])('drops %s after the deletion', async (_name, writeData) => {
  const phone = await createTestPhone();
  const runtime = await loadHeadlessRuntime(phone);
  await runtime.account.deleteEverything();

  await writeData(runtime);

  expect(dumpPhoneStorage(phone)).toBe('');
});
