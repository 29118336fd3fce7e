// Derives sensor quaternions from the platforms' documented frames, without the code under test.

export const WELLINGTON = { lat: -41.29, lon: 174.78 };
/** On 2027-01-08, from the World Magnetic Model 2025. */
export const WELLINGTON_DECLINATION_DEG = 23.3;

const getSine = (angleDeg) => Math.sin((angleDeg * Math.PI) / 180);
const getCosine = (angleDeg) => Math.cos((angleDeg * Math.PI) / 180);

/** Returns the device's X, Y and Z axes, each as [east, magnetic north, up]. */
function getDeviceAxes({ magneticHeadingDeg, altitudeDeg = 0, rollDeg = 0 }) {
  const east = getSine(magneticHeadingDeg);
  const north = getCosine(magneticHeadingDeg);
  const vertical = getSine(altitudeDeg);
  const horizontal = getCosine(altitudeDeg);
  const right = [north, -east, 0];
  const top = [-east * vertical, -north * vertical, horizontal];
  const rotateInScreenPlane = (angleDeg) =>
    right.map(
      (value, index) =>
        value * getCosine(angleDeg) + top[index] * getSine(angleDeg),
    );
  return [
    rotateInScreenPlane(rollDeg),
    rotateInScreenPlane(rollDeg + 90),
    [-east * horizontal, -north * horizontal, -vertical],
  ];
}

/** Shepperd's method. Row `i` of `products` is the quaternion times 4 × its component `i`. */
function convertAxesToQuaternion([[xx, xy, xz], [yx, yy, yz], [zx, zy, zz]]) {
  const products = [
    [1 + xx + yy + zz, yz - zy, zx - xz, xy - yx],
    [yz - zy, 1 + xx - yy - zz, xy + yx, xz + zx],
    [zx - xz, xy + yx, 1 - xx + yy - zz, yz + zy],
    [xy - yx, xz + zx, yz + zy, 1 - xx - yy + zz],
  ];
  const row = products.find((values, index) => values[index] > 0.9);
  const [w, x, y, z] = row.map((value) => value / Math.hypot(...row));
  return { w, x, y, z };
}

/** Returns the sample of a phone whose back camera has `pose`. A positive `rollDeg` tilts its top to the left. */
export function createSample(pose, referenceFrame = 'eastNorthUp') {
  const axes = getDeviceAxes(pose).map(([east, north, up]) =>
    referenceFrame === 'eastNorthUp' ? [east, north, up] : [north, -east, up],
  );
  return {
    quaternion: convertAxesToQuaternion(axes),
    referenceFrame,
    accuracy: 3,
    time: 0,
  };
}
