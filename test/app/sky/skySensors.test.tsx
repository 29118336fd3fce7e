import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { pressButton, pressControl } from '../../support/app/screenActions';
import {
  fireGesture,
  getLabelOffset,
  launchSkyView,
  layOutSkyView,
  pointPhone,
  startCamera,
} from '../../support/app/skyActions';
import { createSample } from '../../support/phonePose';

function refuseCamera({ camera }) {
  camera.requestPermission.mockResolvedValue(false);
}

function dragLeft() {
  return fireGesture('sky-drag', [
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX: -100 },
  ]);
}

function getDeviceUsage(phone) {
  return {
    sensorCount: phone.services.orientationSensor.listeners.size,
    cameraCount: screen.queryAllByTestId('camera', {
      includeHiddenElements: true,
    }).length,
  };
}

it('stops the sensor and the camera on another tab', async () => {
  const phone = await launchSkyView();

  await pressControl('tab', 'Today');

  expect(getDeviceUsage(phone)).toEqual({ sensorCount: 0, cameraCount: 0 });
});

it('runs the sensor and the camera only in the foreground', async () => {
  const phone = await launchSkyView();

  await phone.setForeground(false);
  expect(getDeviceUsage(phone)).toEqual({ sensorCount: 0, cameraCount: 0 });

  await phone.setForeground(true);
  expect(getDeviceUsage(phone)).toEqual({ sensorCount: 1, cameraCount: 1 });
});

it('keeps the screen awake until the user leaves Sky view', async () => {
  const { system } = (await launchSkyView()).services;
  expect(system.isScreenKeptAwake()).toBe(true);

  await pressControl('tab', 'Today');

  expect(system.isScreenKeptAwake()).toBe(false);
});

it('asks for a figure eight until the compass is accurate', async () => {
  const { orientationSensor } = (await launchSkyView()).services;
  const sample = createSample({ magneticHeadingDeg: 0 });

  orientationSensor.emitSamples({ ...sample, accuracy: 1 });
  expect(
    await screen.findByText('Calibrate: move phone in a figure eight'),
  ).toBeVisible();

  orientationSensor.emitSamples({ ...sample, accuracy: 3 });
  await waitFor(() =>
    expect(screen.queryAllByText(/figure eight/).length).toBe(0),
  );
});

it('asks to point at the sky while the phone faces the ground', async () => {
  const phone = await launchSkyView();

  pointPhone(phone, { azimuthDeg: 90, altitudeDeg: -50 });
  expect(await screen.findByText('Point your phone at the sky')).toBeVisible();

  pointPhone(phone, { azimuthDeg: 90, altitudeDeg: 0 });
  await waitFor(() =>
    expect(screen.queryAllByText(/^Point your phone/).length).toBe(0),
  );
});

it('offers dragging on a device without a compass', async () => {
  await launchSkyView(({ orientationSensor }) => {
    orientationSensor.hasCompass = false;
  });

  await dragLeft();

  expect(await screen.findByText('East 100° · 18° up')).toBeVisible();
  expect(screen.getByText(/^This device lacks a compass/)).toBeVisible();
});

it('stops the sensor and the camera when a drag starts', async () => {
  const phone = await launchSkyView();

  await dragLeft();

  expect(getDeviceUsage(phone)).toEqual({ sensorCount: 0, cameraCount: 0 });
});

it('follows the phone again after drag mode', async () => {
  const phone = await launchSkyView();
  await pressButton('Drag to look around');

  await pressButton('Follow the phone');
  pointPhone(phone, { azimuthDeg: 225, altitudeDeg: 40 });

  expect(await screen.findByText('Southwest 225° · 40° up')).toBeVisible();
});

it('zooms in on a pinch', async () => {
  await launchSkyView(refuseCamera);
  const initialOffset = getLabelOffset('east').y;

  await fireGesture('sky-pinch', [
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale: 1.5 },
  ]);

  await waitFor(() =>
    expect(getLabelOffset('east').y).toBeGreaterThan(1.4 * initialOffset),
  );
});

it("scales the overlay with the camera's focal length", async () => {
  await launchSkyView();
  await startCamera(20);
  const wideOffset = getLabelOffset('east').y;

  await startCamera(30);

  // The horizon is 18° below the center: 10 mm / 34.62 mm × 760 pt × tan 18°.
  expect(getLabelOffset('east').y - wideOffset).toBeCloseTo(71.3, 0);
});

it('draws the sky without the camera when it is refused', async () => {
  const phone = await launchSkyView(refuseCamera);

  expect(getDeviceUsage(phone)).toEqual({ sensorCount: 1, cameraCount: 0 });
  expect(screen.getByTestId('sky-shape-constellations')).toBeOnTheScreen();
});

it('does not ask for a refused camera again after a relaunch', async () => {
  const phone = await launchSkyView(refuseCamera);

  await phone.relaunchApp();
  await pressControl('tab', 'Sky');
  await layOutSkyView();

  expect(phone.services.camera.requestPermission).toHaveBeenCalledTimes(1);
});

it('leads to Settings when a refused camera is switched on', async () => {
  const phone = await launchSkyView(refuseCamera);

  await pressButton('Camera');
  await pressButton('Settings');

  expect(phone.services.system.openSettings).toHaveBeenCalled();
});

it('shows a camera problem only after the calibration prompt is hidden', async () => {
  const { orientationSensor } = (await launchSkyView()).services;
  orientationSensor.emitSamples({
    ...createSample({ magneticHeadingDeg: 0 }),
    accuracy: 1,
  });
  await screen.findByText(/figure eight/);

  await fireEventAsync(screen.getByTestId('camera'), 'error');
  expect(screen.queryByText("The camera isn't available.")).toBeNull();

  await pressButton('Hide');
  expect(screen.getByText("The camera isn't available.")).toBeVisible();
});

it('falls back to the dark sky when the camera fails', async () => {
  const phone = await launchSkyView();

  await fireEventAsync(screen.getByTestId('camera'), 'error');

  expect(screen.getByText("The camera isn't available.")).toBeVisible();
  expect(getDeviceUsage(phone).cameraCount).toBe(0);
});
