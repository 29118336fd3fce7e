import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getAngleDeg } from '@earthshine/domain/astronomy/vector';
import {
  toLocalDirection,
  ZENITH,
} from '@earthshine/domain/sky/localDirection';
import { getMagneticDeclinationDeg } from '@earthshine/domain/sky/orientation/declination';
import { OrientationFilter } from '@earthshine/domain/sky/orientation/OrientationFilter';
import {
  getLevelAxes,
  turnAxes,
} from '@earthshine/domain/sky/orientation/viewAxes';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import { createSample, WELLINGTON } from '../../support/phonePose';

const REFERENCE_FRAMES = ['eastNorthUp', 'northWestUp'];

/** Feeds `samples` to a new filter at 50 Hz, and returns each result. */
function filterSamples(samples, declinationDeg = 0) {
  const filter = new OrientationFilter();
  return samples.map((sample, index) =>
    filter.addSample({ ...sample, time: 20 * index }, declinationDeg),
  );
}

function repeatPoses(poses, sampleCount) {
  return Array.from({ length: sampleCount }, (_, index) =>
    createSample(poses[index % poses.length]),
  );
}

function assertDirection(direction, azimuthDeg, altitudeDeg, toleranceDeg) {
  const errorDeg = getAngleDeg(
    direction,
    toLocalDirection({ azimuthDeg, altitudeDeg }),
  );
  assert.ok(errorDeg <= toleranceDeg, `errorDeg is ${errorDeg}`);
}

const JITTER_SAMPLES = repeatPoses(
  [{ magneticHeadingDeg: 359 }, { magneticHeadingDeg: 1 }],
  100,
);

for (const referenceFrame of REFERENCE_FRAMES) {
  it(`gives a true heading of 23.3° for magnetic north at Wellington in ${referenceFrame}`, () => {
    const [axes] = filterSamples(
      [createSample({ magneticHeadingDeg: 0 }, referenceFrame)],
      getMagneticDeclinationDeg(WELLINGTON, Date.parse('2027-01-08')),
    );

    assertDirection(axes.forward, 23.3, 0, 0.5);
  });
}

it('recovers any camera direction at any roll and declination', () => {
  const angleDeg = fc.integer({ min: -180, max: 180 });
  const poses = fc.record({
    magneticHeadingDeg: angleDeg,
    altitudeDeg: fc.integer({ min: -90, max: 90 }),
    rollDeg: angleDeg,
  });
  checkProperty(
    fc.property(
      poses,
      angleDeg,
      fc.constantFrom(...REFERENCE_FRAMES),
      (pose, declinationDeg, referenceFrame) => {
        const [axes] = filterSamples(
          [createSample(pose, referenceFrame)],
          declinationDeg,
        );

        assertDirection(
          axes.forward,
          pose.magneticHeadingDeg + declinationDeg,
          pose.altitudeDeg,
          0.001,
        );
      },
    ),
  );
});

it("points the screen's right edge up at a roll of 90°", () => {
  const [axes] = filterSamples([
    createSample({ magneticHeadingDeg: 40, rollDeg: 90 }),
  ]);

  assert.ok(getAngleDeg(axes.right, ZENITH) < 0.001);
});

it('settles within 0.3° of north when the heading alternates 359° and 1°', () => {
  for (const axes of filterSamples(JITTER_SAMPLES).slice(25)) {
    assertDirection(axes.forward, 0, 0, 0.3);
  }
});

it('never leaves the range of a heading that alternates 359° and 1°', () => {
  for (const axes of filterSamples(JITTER_SAMPLES)) {
    assertDirection(axes.forward, 0, 0, 1.001);
  }
});

it('is within 5° of a 90° step after 0.5 s', () => {
  const stepSamples = repeatPoses([{ magneticHeadingDeg: 90 }], 25);

  const axes = filterSamples([...JITTER_SAMPLES, ...stepSamples]).at(-1);

  assertDirection(axes.forward, 90, 0, 5);
});

it('does not rotate the view when the camera jitters across the zenith', () => {
  const samples = repeatPoses(
    [
      { magneticHeadingDeg: 0, altitudeDeg: 89 },
      { magneticHeadingDeg: 180, altitudeDeg: 89, rollDeg: 180 },
    ],
    50,
  );

  for (const axes of filterSamples(samples)) {
    assertDirection(axes.right, 90, 0, 0.001);
  }
});

it('treats a negated quaternion as the same rotation', () => {
  const [first, second] = JITTER_SAMPLES;
  const { w, x, y, z } = second.quaternion;
  const negated = { ...second, quaternion: { w: -w, x: -x, y: -y, z: -z } };

  assert.deepEqual(
    filterSamples([first, negated]),
    filterSamples([first, second]),
  );
});

for (const w of [NaN, Infinity, 0, 5, undefined]) {
  it(`skips the quaternion (${w}, 0, 0, 0)`, () => {
    const sample = createSample({ magneticHeadingDeg: 70 });
    const invalidSample = { ...sample, quaternion: { w, x: 0, y: 0, z: 0 } };

    const results = filterSamples([sample, invalidSample, sample]);

    assert.equal(results[1], null);
    assertDirection(results[2].forward, 70, 0, 0.001);
  });
}

it('keeps following the phone after the clock steps backwards', () => {
  const filter = new OrientationFilter();
  const eastSample = createSample({ magneticHeadingDeg: 90 });
  filter.addSample({ ...JITTER_SAMPLES[0], time: 60_000 }, 0);
  filter.addSample({ ...eastSample, time: 0 }, 0);

  const axes = filter.addSample({ ...eastSample, time: 500 }, 0);

  assertDirection(axes.forward, 90, 0, 0.1);
});

it('stops a drag at the zenith', () => {
  const axes = turnAxes(getLevelAxes({ azimuthDeg: 0, altitudeDeg: 80 }), {
    azimuthDeg: 0,
    altitudeDeg: 40,
  });

  assertDirection(axes.forward, 0, 90, 0.2);
});
