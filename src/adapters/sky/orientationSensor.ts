import { Platform } from 'react-native';
import { orientation, setUpdateIntervalForType } from 'react-native-sensors';
import type { OrientationSensor } from '../../services/skyServices';

// On Android, the library drops a sample that arrives even 1 ms early, so 16 ms would leave gaps of two frames.
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 8 : 16;
// The north reference on iOS, and `accuracy`, come from patches/react-native-sensors.
const REFERENCE_FRAME = Platform.OS === 'ios' ? 'northWestUp' : 'eastNorthUp';

export const orientationSensor: OrientationSensor = {
  subscribe: ({ onSample, onUnavailable }) => {
    // Android reads the interval when the subscription starts.
    setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next: ({ qw, qx, qy, qz, accuracy, timestamp }) =>
        onSample({
          quaternion: { w: qw, x: qx, y: qy, z: qz },
          referenceFrame: REFERENCE_FRAME,
          accuracy,
          time: timestamp,
        }),
      error: onUnavailable,
    });
    return () => subscription.unsubscribe();
  },
};
