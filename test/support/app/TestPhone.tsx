import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createRuntime } from '../../../src/runtime/runtime';
import { createAccountFakes } from '../../fakes/accountFakes';
import { createAlertFakes } from '../../fakes/alertFakes';
import { createCoreFakes } from '../../fakes/coreFakes';
import { createJournalFakes } from '../../fakes/journalFakes';
import { createSkyFakes } from '../../fakes/skyFakes';
import { TROMSO } from '../positions';
import { TestNetwork } from './TestNetwork';
import { testClock } from './testServer';

/** One phone: its fakes, which outlive a launch of the app, and its network. */
class TestPhone {
  services;

  constructor(readonly network) {
    const core = createCoreFakes(network.url, testClock);
    this.services = {
      ...core,
      ...createAccountFakes(),
      ...createSkyFakes(),
      ...createJournalFakes(),
      ...createAlertFakes(core),
    };
  }

  async launchApp() {
    await renderAsync(<App services={this.services} />);
  }

  async relaunchApp() {
    await screen.unmountAsync();
    await this.launchApp();
  }

  async setOnline(isOnline) {
    this.network.dropsRequest = () => !isOnline;
    await act(async () => this.services.deviceStatus.setOnline(isOnline));
  }

  async setForeground(isForeground) {
    await act(async () =>
      this.services.deviceStatus.setForeground(isForeground),
    );
  }

  async returnToForeground() {
    await this.setForeground(false);
    await this.setForeground(true);
  }

  moveTo(position) {
    this.services.location.result = { status: 'found', position };
  }
}

export async function createTestPhone() {
  const network = new TestNetwork();
  await network.start();
  return new TestPhone(network);
}

/** Returns a phone on which Onboarding was finished with location allowed and notifications skipped. */
export async function createOnboardedPhone(position = TROMSO) {
  const phone = await createTestPhone();
  phone.moveTo(position);
  const { places, preferences } = createRuntime(phone.services);
  await places.selectDevicePosition();
  await preferences.updateValues({ hasCompletedOnboarding: true });
  return phone;
}

export async function launchOnboardedApp(position = TROMSO) {
  const phone = await createOnboardedPhone(position);
  await phone.launchApp();
  await screen.findByTestId('forecast-list');
  return phone;
}
