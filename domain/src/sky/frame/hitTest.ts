import type { SkyTarget } from '../skyTargets';
import type { Point, SkyFrame } from './frameTypes';
import { containsPoint } from './rectangle';

const TOUCH_RADIUS = 22;

/** Returns the target whose label contains `tap`, or else the nearest one within `TOUCH_RADIUS`. */
export function findTappedTarget(
  { labels, objects }: SkyFrame,
  tap: Point,
): SkyTarget | undefined {
  const tappedLabel = labels.find(({ bounds }) => containsPoint(bounds, tap));
  const [nearestObject] = objects
    .map(({ target, point }) => ({
      target,
      distance: Math.hypot(point.x - tap.x, point.y - tap.y),
    }))
    .filter(({ distance }) => distance <= TOUCH_RADIUS)
    .sort((first, second) => first.distance - second.distance);
  return tappedLabel?.target ?? nearestObject?.target;
}
