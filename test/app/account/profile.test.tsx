import { screen } from '@testing-library/react-native';
import { launchProfile, openProfile } from '../../support/app/accountActions';
import { pressButton, pressControl } from '../../support/app/screenActions';
import { launchOnboardedApp } from '../../support/app/TestPhone';

it("takes the default units and time format from the phone's locale", async () => {
  await launchProfile(async ({ services: { locale } }) => {
    locale.usesMetricSystem = () => false;
    locale.uses24HourClock = () => false;
  });

  expect(screen.getByLabelText('Miles')).toBeChecked();
  expect(screen.getByLabelText('12-hour')).toBeChecked();
});

it('applies the chosen units and time format to Today', async () => {
  await launchOnboardedApp();
  await openProfile();

  await pressControl('radio', 'Miles');
  await pressControl('radio', '12-hour');
  await pressButton('Back');

  expect(await screen.findByText(/within 200 mi/)).toBeVisible();
  expect((await screen.findAllByText(/\d:\d\d [AP]M/))[0]).toBeVisible();
});

it('applies the red light theme', async () => {
  await launchProfile();

  await pressControl('radio', 'Red light');

  expect(screen.getByText('Theme')).toHaveStyle({ color: '#FF4A3D' });
});
