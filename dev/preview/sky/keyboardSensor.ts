import { toRadians } from '@earthshine/domain/geo/angles';
import {
  createZRotation,
  multiplyQuaternions,
  type Quaternion,
} from '@earthshine/domain/sky/orientation/quaternion';
import type { OrientationSensor } from '../../../src/services/skyServices';

const SAMPLE_INTERVAL_MS = 50;
const STEP_DEG = 5;

interface Pose {
  magneticHeadingDeg: number;
  altitudeDeg: number;
  rollDeg: number;
}

function toQuaternion(pose: Pose): Quaternion {
  const halfTiltRad = toRadians(90 + pose.altitudeDeg) / 2;
  return [
    createZRotation(-pose.magneticHeadingDeg),
    { w: Math.cos(halfTiltRad), x: Math.sin(halfTiltRad), y: 0, z: 0 },
    createZRotation(pose.rollDeg),
  ].reduce(multiplyQuaternions);
}

/** The arrow keys turn the phone, Q and E roll it, C toggles low accuracy, and X removes the compass. */
export function createKeyboardSensor(): OrientationSensor {
  const pose: Pose = { magneticHeadingDeg: 100, altitudeDeg: 16, rollDeg: 0 };
  let isCalibrated = true;
  return {
    subscribe: ({ onSample, onUnavailable }) => {
      const timer = window.setInterval(
        () =>
          onSample({
            quaternion: toQuaternion(pose),
            referenceFrame: 'eastNorthUp',
            accuracy: isCalibrated ? 3 : 1,
            time: Date.now(),
          }),
        SAMPLE_INTERVAL_MS,
      );
      const actionsByKey: Partial<Record<string, () => void>> = {
        ArrowLeft: () => (pose.magneticHeadingDeg -= STEP_DEG),
        ArrowRight: () => (pose.magneticHeadingDeg += STEP_DEG),
        ArrowUp: () => (pose.altitudeDeg += STEP_DEG),
        ArrowDown: () => (pose.altitudeDeg -= STEP_DEG),
        q: () => (pose.rollDeg += STEP_DEG),
        e: () => (pose.rollDeg -= STEP_DEG),
        c: () => (isCalibrated = !isCalibrated),
        x: () => {
          window.clearInterval(timer);
          onUnavailable();
        },
      };
      const handleKey = ({ key }: KeyboardEvent): void => actionsByKey[key]?.();
      window.addEventListener('keydown', handleKey);
      return () => {
        window.clearInterval(timer);
        window.removeEventListener('keydown', handleKey);
      };
    },
  };
}
