import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type Constraint,
  useCameraDevice,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/skyServices';

/** The main camera of most phones, for a device that does not report its own. */
const TYPICAL_FOCAL_LENGTH_MM = 26;
/** Stabilization crops and delays the image, which would misalign the overlay. */
const CONSTRAINTS: Constraint[] = [{ previewStabilizationMode: 'off' }];

export function NativeCamera({ onStart, onError }: CameraViewProps): ReactNode {
  const device = useCameraDevice('back');
  return (
    device && (
      <Camera
        device={device}
        isActive
        constraints={CONSTRAINTS}
        orientationSource="interface"
        resizeMode="cover"
        // Android's default SurfaceView cannot be blended with the red light filter.
        implementationMode="compatible"
        // patches/react-native-vision-camera makes this the 35 mm equivalent on both platforms.
        onStarted={() => onStart(device.focalLength ?? TYPICAL_FOCAL_LENGTH_MM)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
