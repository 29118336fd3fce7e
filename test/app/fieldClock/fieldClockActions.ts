import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../support/app/screenActions';
import { createOnboardedPhone } from '../../support/app/TestPhone';

export async function openFieldClock() {
  await pressControl('tab', 'Clock');
  await screen.findByTestId('field-clock');
}

export async function launchFieldClock(position, { isOnline = true } = {}) {
  const phone = await createOnboardedPhone(position);
  await phone.setOnline(isOnline);
  await phone.launchApp();
  await openFieldClock();
  return phone;
}

export function getDayCard(index) {
  return within(screen.getAllByTestId('clock-day')[index]);
}

export function listDayTitles() {
  return screen
    .getAllByTestId('clock-day')
    .map((card) => within(card).getByRole('heading').props.children);
}

export async function pickDate(date) {
  await pressButton(/Change date/);
  await fireEventAsync(
    await screen.findByTestId('date-picker'),
    'change',
    Date.parse(date),
  );
  await pressButton('Done');
}
