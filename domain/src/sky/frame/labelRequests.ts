import { isStarFainterThan } from '../skyTargets';
import type { HorizonLabel, ProjectedObject } from './frameTypes';
import { projectHorizonPoint } from './groundShapes';
import { GUIDE_RING_RADIUS } from './guideShape';
import type { LabelRequest, LabelSide } from './labelLayout';
import { getSymbolRadius } from './objectShapes';
import type { Projection } from './Projection';

const SYMBOL_GAP = 6;
const SYMBOL_SIDES: LabelSide[] = ['right', 'left', 'below', 'above'];
const CONSTELLATION_PLACEMENTS: LabelRequest['placements'] = [
  { side: 'center', gap: 0 },
  { side: 'below', gap: 11 },
  { side: 'above', gap: 11 },
  { side: 'right', gap: 0 },
  { side: 'left', gap: 0 },
  { side: 'below', gap: 36 },
  { side: 'above', gap: 36 },
];
const HORIZON_PLACEMENTS: LabelRequest['placements'] = [
  { side: 'below', gap: 6 },
  { side: 'belowRight', gap: 6 },
  { side: 'belowLeft', gap: 6 },
  { side: 'above', gap: 6 },
  { side: 'below', gap: 28 },
  { side: 'below', gap: 48 },
];
const GUIDED_PLACEMENTS = (['below', 'right', 'left', 'above'] as const).map(
  (side) => ({ side, gap: GUIDE_RING_RADIUS + SYMBOL_GAP }),
);
/** In a wider view, only stars up to `MAX_WIDE_VIEW_MAGNITUDE` are labelled. */
const MAX_NARROW_VIEW_DEG = 45;
const MAX_WIDE_VIEW_MAGNITUDE = 1.6;
/** Labelled at any zoom, despite its magnitude. */
const POLE_STAR_ID = 'polaris';

function createObjectRequest(
  { target, point }: ProjectedObject,
  isGuided: boolean,
): LabelRequest {
  const { id, kind, name } = target;
  const isConstellation = kind === 'constellation';
  const text = isConstellation ? name.toUpperCase() : name;
  const gap = getSymbolRadius(target) + SYMBOL_GAP;
  const placements = isConstellation
    ? CONSTELLATION_PLACEMENTS
    : SYMBOL_SIDES.map((side) => ({ side, gap }));
  return {
    content: { id, kind, text, target },
    point,
    placements: isGuided ? GUIDED_PLACEMENTS : placements,
  };
}

/** Returns requests in descending priority: the guide's target, the solar system, the horizon, the rest. */
export function listLabelRequests(
  objects: ProjectedObject[],
  horizonLabels: HorizonLabel[],
  guidedId: string | undefined,
  projection: Projection,
): LabelRequest[] {
  const maxMagnitude =
    projection.fieldOfViewDeg > MAX_NARROW_VIEW_DEG
      ? MAX_WIDE_VIEW_MAGNITUDE
      : Infinity;
  const primaryRequests: LabelRequest[] = [];
  const secondaryRequests: LabelRequest[] = [];
  for (const object of objects) {
    const { target } = object;
    if (target.id === guidedId) {
      primaryRequests.unshift(createObjectRequest(object, true));
    } else if (target.kind === 'solarSystem') {
      primaryRequests.push(createObjectRequest(object, false));
    } else if (
      target.id === POLE_STAR_ID ||
      !isStarFainterThan(target, maxMagnitude)
    ) {
      secondaryRequests.push(createObjectRequest(object, false));
    }
  }
  const horizonRequests = horizonLabels.flatMap((content) => {
    const point = projectHorizonPoint(content.azimuthDeg, projection);
    const isGuided = guidedId !== undefined && content.target?.id === guidedId;
    const placements = isGuided ? GUIDED_PLACEMENTS : HORIZON_PLACEMENTS;
    return point ? [{ content, point, placements }] : [];
  });
  return [...primaryRequests, ...horizonRequests, ...secondaryRequests];
}
