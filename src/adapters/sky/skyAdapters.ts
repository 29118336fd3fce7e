import { VisionCamera } from 'react-native-vision-camera';
import type { SkyServices } from '../../services/skyServices';
import { NativeCamera } from './NativeCamera';
import { orientationSensor } from './orientationSensor';

export function createSkyAdapters(): SkyServices {
  return {
    orientationSensor,
    camera: {
      requestPermission: async () =>
        VisionCamera.cameraPermissionStatus === 'authorized' ||
        VisionCamera.requestCameraPermission(),
    },
    CameraView: NativeCamera,
  };
}
