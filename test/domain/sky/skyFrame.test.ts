import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getHorizontalPosition } from '@earthshine/domain';
import { GUIDE_RING_RADIUS } from '@earthshine/domain/sky/frame/guideShape';
import { findTappedTarget } from '@earthshine/domain/sky/frame/hitTest';
import {
  containsPoint,
  createSquare,
  hasOverlap,
} from '@earthshine/domain/sky/frame/rectangle';
import { buildSkyFrame } from '@earthshine/domain/sky/frame/skyFrame';
import { toLocalDirection } from '@earthshine/domain/sky/localDirection';
import { getLevelAxes } from '@earthshine/domain/sky/orientation/viewAxes';
import { buildSkyScene } from '@earthshine/domain/sky/skyScene';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import { WELLINGTON } from '../../support/phonePose';

/** An evening with the Milky Way core and a crescent moon in the west. */
const TIME = Date.parse('2027-10-05T08:30:00Z');
const CENTER = { x: 200, y: 400 };
const scene = buildSkyScene(WELLINGTON, TIME);

function getPosition(skyObjectId) {
  return getHorizontalPosition(skyObjectId, WELLINGTON, TIME);
}

function buildFrame(viewPosition, overrides = {}) {
  return buildSkyFrame({
    scene,
    axes: getLevelAxes(viewPosition),
    viewport: { width: 400, height: 800 },
    fieldOfViewDeg: 60,
    clearArea: { left: 0, top: 0, right: 400, bottom: 800 },
    fontScale: 1,
    horizonLabels: [],
    guide: null,
    ...overrides,
  });
}

/** Returns the vertices of each subpath of a shape. */
function parseShape(frame, shapeId) {
  const path = frame.shapes.find(({ id }) => id === shapeId)?.path ?? '';
  return path
    .split('M')
    .slice(1)
    .map((subpath) =>
      subpath.split('L').map((pair) => {
        const [x, y] = pair.split(' ').map(parseFloat);
        return { x, y };
      }),
    );
}

/** Applies the even-odd rule along a ray to the right of the point. */
function isFilled(frame, shapeId, { x, y }) {
  const crossings = parseShape(frame, shapeId).flatMap((vertices) =>
    vertices.filter((end, index) => {
      const start = vertices.at(index - 1);
      const fraction = (y - start.y) / (end.y - start.y);
      return (
        start.y > y !== end.y > y && start.x + fraction * (end.x - start.x) > x
      );
    }),
  );
  return crossings.length % 2 === 1;
}

function checkEveryView(assertFrame) {
  const views = fc.record({
    azimuthDeg: fc.nat(359),
    altitudeDeg: fc.integer({ min: -90, max: 90 }),
    fieldOfViewDeg: fc.integer({ min: 15, max: 90 }),
  });
  checkProperty(
    fc.property(views, ({ fieldOfViewDeg, ...position }) =>
      assertFrame(buildFrame(position, { fieldOfViewDeg })),
    ),
  );
}

it('draws the star in the view direction at the center, in its color', () => {
  const frame = buildFrame(getPosition('antares'), { fieldOfViewDeg: 15 });

  assert.deepEqual(parseShape(frame, 'orangeStar-6.4'), [[CENTER]]);
});

it('draws a star half the field of view above the view direction on the top edge', () => {
  const { azimuthDeg, altitudeDeg } = getPosition('antares');

  const frame = buildFrame({ azimuthDeg, altitudeDeg: altitudeDeg - 30 });

  assert.deepEqual(parseShape(frame, 'orangeStar-6.4'), [[{ x: 200, y: 0 }]]);
});

it('fills the ground below the horizon only', () => {
  const frame = buildFrame({ azimuthDeg: 0, altitudeDeg: 0 });

  assert.equal(isFilled(frame, 'ground', { x: 10, y: 401 }), true);
  assert.equal(isFilled(frame, 'ground', { x: 10, y: 399 }), false);
});

it('draws nothing of the sky at the nadir', () => {
  const { shapes } = buildFrame({ azimuthDeg: 0, altitudeDeg: -90 });

  assert.deepEqual(
    shapes.map(({ id }) => id),
    ['ground', 'horizon'],
  );
});

for (const [skyObjectId, isInBand] of [
  ['scutum-star-cloud', true],
  ['carina-nebula', true],
  ['fomalhaut', false],
  ['zubenelgenubi', false],
]) {
  it(`draws ${skyObjectId} ${isInBand ? 'inside' : 'outside'} the Milky Way`, () => {
    assert.equal(
      isFilled(buildFrame(getPosition(skyObjectId)), 'milky-way-0', CENTER),
      isInBand,
    );
  });
}

it('lights only the lower limb of a crescent moon above the sun', () => {
  const frame = buildFrame(getPosition('moon'));

  assert.deepEqual(
    [389, 400, 411].map((y) => isFilled(frame, 'moon-phase', { x: 200, y })),
    [false, false, true],
  );
});

for (const [azimuthDeg, side, expectedSign] of [
  [100, 'right', 1],
  [190, 'left', -1],
]) {
  it(`points the arrow ${side} from north for a target at azimuth ${azimuthDeg}°`, () => {
    const direction = toLocalDirection({ azimuthDeg, altitudeDeg: 0 });

    const frame = buildFrame(
      { azimuthDeg: 0, altitudeDeg: 0 },
      { guide: { targetId: 'mars', direction } },
    );

    const [[tip]] = parseShape(frame, 'guide-arrow');
    assert.equal(Math.sign(tip.x - CENTER.x), expectedSign);
  });
}

it('keeps the arrow within a low clear area', () => {
  const clearArea = { left: 0, top: 350, right: 400, bottom: 450 };
  const direction = toLocalDirection({ azimuthDeg: 0, altitudeDeg: 80 });

  const frame = buildFrame(
    { azimuthDeg: 0, altitudeDeg: 0 },
    { clearArea, guide: { targetId: 'mars', direction } },
  );

  const [vertices] = parseShape(frame, 'guide-arrow');
  assert.ok(vertices.every((vertex) => containsPoint(clearArea, vertex)));
});

it('selects the object next to a tap', () => {
  const frame = buildFrame(getPosition('fomalhaut'));

  assert.equal(findTappedTarget(frame, { x: 190, y: 405 }).id, 'fomalhaut');
});

it('selects nothing for a tap on the ground', () => {
  const frame = buildFrame({ azimuthDeg: 0, altitudeDeg: -20 });

  assert.equal(findTappedTarget(frame, CENTER), undefined);
});

it('selects a tapped planet whatever is labelled next to it', () => {
  checkEveryView((frame) => {
    const bodies = frame.objects.filter(
      ({ target }) => target.kind === 'solarSystem',
    );
    for (const { target, point } of bodies) {
      assert.equal(findTappedTarget(frame, point), target);
    }
  });
});

it('never overlaps two labels', () => {
  checkEveryView(({ labels }) => {
    for (const label of labels) {
      assert.deepEqual(
        labels.filter(({ bounds }) => hasOverlap(bounds, label.bounds)),
        [label],
      );
    }
  });
});

it('draws no constellation line through a label', () => {
  checkEveryView((frame) => {
    const midpoints = parseShape(frame, 'constellations')
      // Rounding can move the midpoint of a shorter line into a label.
      .filter(
        ([start, end]) =>
          Math.abs(end.x - start.x) > 1 && Math.abs(end.y - start.y) > 1,
      )
      .map(([start, end]) => ({
        x: (start.x + end.x) / 2,
        y: (start.y + end.y) / 2,
      }));
    for (const { bounds } of frame.labels) {
      assert.deepEqual(
        midpoints.filter((point) => containsPoint(bounds, point)),
        [],
      );
    }
  });
});

it('keeps labels off the ring around a target', () => {
  const position = { azimuthDeg: 90, altitudeDeg: 0 };
  const direction = toLocalDirection(position);
  const neighbor = {
    id: 'neighbor',
    kind: 'rising',
    text: 'Procyon',
    azimuthDeg: 91,
  };

  const { labels } = buildFrame(position, {
    guide: { targetId: 'jupiter', direction },
    horizonLabels: [neighbor],
  });

  const { bounds } = labels.find(({ id }) => id === neighbor.id);
  assert.equal(
    hasOverlap(bounds, createSquare(CENTER, GUIDE_RING_RADIUS)),
    false,
  );
});

it('builds under 100 SVG elements', () => {
  checkEveryView(({ shapes, labels }) =>
    assert.ok(shapes.length + labels.length < 100),
  );
});

it('writes only finite numbers into paths', () => {
  checkEveryView(({ shapes }) =>
    assert.doesNotMatch(shapes.map(({ path }) => path).join(), /NaN|Infinity/),
  );
});

for (const [fieldOfViewDeg, hasFaintestStars] of [
  [75, true],
  [76, false],
]) {
  it(`${hasFaintestStars ? 'draws' : 'omits'} the faintest stars in a ${fieldOfViewDeg}° view`, () => {
    const frame = buildFrame(getPosition('antares'), { fieldOfViewDeg });

    assert.equal(
      parseShape(frame, 'whiteStar-1.2').length > 0,
      hasFaintestStars,
    );
  });
}
