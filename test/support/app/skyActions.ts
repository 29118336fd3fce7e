import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  createSample,
  WELLINGTON,
  WELLINGTON_DECLINATION_DEG,
} from '../phonePose';
import { pressControl } from './screenActions';
import { createOnboardedPhone } from './TestPhone';

const SKY_VIEWPORT = { width: 390, height: 760 };

export async function layOutSkyView() {
  for (const testId of ['sky-canvas', 'sky-clear-area']) {
    const { onLayout } = (await screen.findByTestId(testId)).props;
    await act(async () =>
      onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...SKY_VIEWPORT } } }),
    );
  }
}

/** Launches the app without a network at Wellington, and opens Sky view. */
export async function launchSkyView(configureServices = (_services) => {}) {
  const phone = await createOnboardedPhone(WELLINGTON);
  await configureServices(phone.services);
  await phone.setOnline(false);
  await phone.launchApp();
  await pressControl('tab', 'Sky');
  await layOutSkyView();
  return phone;
}

/** Points a phone at Wellington in a direction measured from true north. */
export function pointPhone(
  phone,
  { azimuthDeg, ...pose },
  referenceFrame = undefined,
) {
  const magneticHeadingDeg = azimuthDeg - WELLINGTON_DECLINATION_DEG;
  phone.services.orientationSensor.emitSamples(
    createSample({ ...pose, magneticHeadingDeg }, referenceFrame),
  );
}

export async function startCamera(focalLengthMm) {
  await fireEventAsync(
    await screen.findByTestId('camera'),
    'start',
    focalLengthMm,
  );
}

export function fireGesture(testId, events) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), events),
  );
}

/** Returns the offset of a label's anchor from the center of the screen. */
export function getLabelOffset(labelId) {
  const { x, y } = screen.getByTestId(`sky-label-${labelId}`).props;
  return {
    x: x[0] - SKY_VIEWPORT.width / 2,
    y: y[0] - SKY_VIEWPORT.height / 2,
  };
}
