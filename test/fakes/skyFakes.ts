import { createElement } from 'react';
import { View } from 'react-native';

class FakeOrientationSensor {
  hasCompass = true;
  listeners = new Set();
  private time = 0;

  subscribe(listener) {
    if (this.hasCompass) {
      this.listeners.add(listener);
    } else {
      listener.onUnavailable();
    }
    return () => this.listeners.delete(listener);
  }

  /** Emits `sample` for 3 s of sensor time at 50 Hz, after which the filter has settled. */
  emitSamples(sample) {
    for (let index = 0; index < 150; index += 1) {
      this.time += 20;
      this.listeners.forEach(({ onSample }) =>
        onSample({ ...sample, time: this.time }),
      );
    }
  }
}

export function createSkyFakes() {
  return {
    orientationSensor: new FakeOrientationSensor(),
    camera: { requestPermission: jest.fn(async () => true) },
    /** Fire `start` with a focal length, or `error`, on the view with test id `camera`. */
    CameraView: (props) => createElement(View, { testID: 'camera', ...props }),
  };
}
