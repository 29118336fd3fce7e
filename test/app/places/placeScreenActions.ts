import { screen, waitFor } from '@testing-library/react-native';
import { createPhoneWithoutPlace } from '../../support/app/accountActions';
import { pressButton } from '../../support/app/screenActions';

export async function launchToday(preparePhone = async (_phone) => {}) {
  const phone = await createPhoneWithoutPlace();
  await preparePhone(phone);
  await phone.launchApp();
  return phone;
}

export async function launchSavedPlaces(preparePhone) {
  const phone = await launchToday(preparePhone);
  await pressButton(/Change place/);
  await pressButton('Saved places');
  return phone;
}

export function findHeaderPlace(name) {
  return screen.findByText(new RegExp(`^${name} · within`));
}

export function waitForStoredText(phone, text) {
  return waitFor(() => {
    const { values } = phone.services.storage;
    const key = [...values.keys()].find((name) =>
      name.startsWith('saved-places/'),
    );
    expect(values.get(key)).toContain(text);
  });
}
