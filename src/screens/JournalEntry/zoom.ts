import { clamp } from 'react-native-reanimated';
import type { ImageSize } from '../../services/journalServices';

const MAX_SCALE = 5;

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's center from the viewport's. */
type Zoom = { x: number; y: number; scale: number };

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** At scale 1, `image` is fitted inside `viewport`. */
export interface ZoomLayout {
  viewport: ImageSize;
  image: ImageSize;
}

/** Stops where an edge of the image reaches the edge of the viewport. */
export function panBy(
  { x, y, scale }: Zoom,
  change: Point,
  { viewport, image }: ZoomLayout,
): Zoom {
  'worklet';
  const imageScale =
    scale *
    Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(image.width * imageScale - viewport.width, 0) / 2;
  const maxY = Math.max(image.height * imageScale - viewport.height, 0) / 2;
  return {
    x: clamp(x + change.x, -maxX, maxX),
    y: clamp(y + change.y, -maxY, maxY),
    scale,
  };
}

/** Keeps the part of the image that is at `focus`, in the viewport's coordinates, in position. */
export function zoomAround(
  zoom: Zoom,
  scaleFactor: number,
  focus: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * scaleFactor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (layout.viewport.width / 2 + zoom.x - focus.x) * growth,
    y: (layout.viewport.height / 2 + zoom.y - focus.y) * growth,
  };
  return panBy({ x: zoom.x, y: zoom.y, scale }, change, layout);
}
