import type { OrientationSample } from '@earthshine/domain/sky/orientation/orientationSample';
import type { ComponentType } from 'react';
import type { Unsubscribe } from './coreServices';

export interface OrientationListener {
  onSample(sample: OrientationSample): void;
  /** Called when the device has no compass. */
  onUnavailable(): void;
}

export interface OrientationSensor {
  /** The sensor runs until it is unsubscribed. */
  subscribe(listener: OrientationListener): Unsubscribe;
}

export interface CameraService {
  /** Shows the system's permission prompt if needed. Resolves to true when the camera is allowed. */
  requestPermission(): Promise<boolean>;
}

/** The back camera's image, scaled to cover its parent. The camera runs while this is mounted. */
export interface CameraViewProps {
  /** `focalLengthMm` is the 35 mm equivalent. */
  onStart(focalLengthMm: number): void;
  onError(): void;
}

export interface SkyServices {
  orientationSensor: OrientationSensor;
  camera: CameraService;
  CameraView: ComponentType<CameraViewProps>;
}
