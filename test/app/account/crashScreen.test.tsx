import { screen } from '@testing-library/react-native';
import { RED_LIGHT_COLORS } from '../../../src/theme/colors';
import { launchProfile } from '../../support/app/accountActions';
import { pressButton, pressControl } from '../../support/app/screenActions';
import { createTestPhone } from '../../support/app/TestPhone';

const LAUNCH_ERROR = new Error('storage unavailable');

async function launchFailingApp() {
  const phone = await createTestPhone();
  jest
    .spyOn(phone.services.secureStorage, 'removeValue')
    .mockRejectedValueOnce(LAUNCH_ERROR);
  await phone.launchApp();
  await screen.findByText('Something went wrong');
  return phone;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => console.error.mockRestore());

it('reports a failed launch', async () => {
  const { crashReporter } = (await launchFailingApp()).services;

  expect(crashReporter.recordError).toHaveBeenCalledWith(LAUNCH_ERROR);
});

it('recovers on "Try again"', async () => {
  await launchFailingApp();

  await pressButton('Try again');

  expect(await screen.findByText('Get started')).toBeVisible();
});

it('keeps the red light theme when a screen crashes', async () => {
  const { locale } = (await launchProfile()).services;
  await pressControl('radio', 'Red light');
  await pressButton('Back');
  await pressControl('tab', 'Journal');
  locale.getUtcOffsetMinutes = () => {
    throw new Error('time zone unavailable');
  };

  await pressButton('Log sighting');

  expect(await screen.findByText('Something went wrong')).toHaveStyle({
    color: RED_LIGHT_COLORS.text,
  });
});
