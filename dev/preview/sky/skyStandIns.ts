import './svgText.css';
import type { SkyServices } from '../../../src/services/skyServices';
import { createKeyboardSensor } from './keyboardSensor';
import { PreviewCamera } from './PreviewCamera';

/** Blocking the camera in the browser's site settings stands in for a refusal. */
async function isCameraAllowed(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state !== 'denied';
}

export function createSkyStandIns(): SkyServices {
  return {
    orientationSensor: createKeyboardSensor(),
    camera: { requestPermission: isCameraAllowed },
    CameraView: PreviewCamera,
  };
}
