import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';
import { RuntimeContext } from '../../../src/runtime/RuntimeContext';
import { AccountCard } from '../../../src/screens/Profile/components/AccountCard';
import { ServicesContext } from '../../../src/services/AppServices';
import { AccountStore } from '../../../src/stores/AccountStore';
import {
  loadHeadlessRuntime,
  signInPhone,
} from '../../support/app/accountActions';
import { pressButton } from '../../support/app/screenActions';
import { createTestPhone } from '../../support/app/TestPhone';

let phone;
let runtime;
let calls;

beforeEach(async () => {
  calls = [];
  const participant = {
    syncBeforeSignOut: async () => 2,
    stopWork: async () => calls.push('stopWork'),
    clearAccountData: async () => calls.push('clearAccountData'),
    clearDeviceData: async () => calls.push('clearDeviceData'),
  };
  phone = await createTestPhone();
  await signInPhone(phone);
  runtime = await loadHeadlessRuntime(phone);
  runtime.account = new AccountStore({
    ...runtime,
    participants: [participant],
  });
});

function renderAccountCard() {
  return renderAsync(
    <ServicesContext value={phone.services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <NavigationContainer>
            <AccountCard />
          </NavigationContainer>
        </QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>,
  );
}

it('stops a participant before clearing it at deletion', async () => {
  await runtime.account.deleteEverything();

  expect(calls).toEqual(['stopWork', 'clearDeviceData']);
});

it('keeps unsynced records when the user cancels the sign-out', async () => {
  await renderAccountCard();

  await pressButton('Sign out');
  await pressButton('Stay signed in');

  expect(screen.getByText('Signed in')).toBeVisible();
  expect(calls).toEqual([]);
});

it('discards unsynced records when the user confirms the sign-out', async () => {
  await renderAccountCard();

  await pressButton('Sign out');
  await pressButton('Discard and sign out');

  await screen.findByRole('button', { name: 'Sign in', disabled: false });
  expect(calls).toEqual(['stopWork', 'clearAccountData']);
});
