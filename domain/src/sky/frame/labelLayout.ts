import type {
  LabelContent,
  LabelKind,
  Point,
  Rectangle,
  SkyLabel,
} from './frameTypes';
import { containsPoint, containsRectangle, hasOverlap } from './rectangle';

const MAX_LABEL_COUNT = 22;
const LINE_HEIGHT_EM = 1.4;
const BASELINE_EM = 1.05;

/** SVG text cannot be measured before it is drawn, so `characterWidthEm` overestimates the average width. */
export const LABEL_METRICS: Record<
  LabelKind,
  { fontSize: number; characterWidthEm: number }
> = {
  solarSystem: { fontSize: 15, characterWidthEm: 0.7 },
  star: { fontSize: 13, characterWidthEm: 0.6 },
  constellation: { fontSize: 12, characterWidthEm: 0.88 },
  deepSky: { fontSize: 12, characterWidthEm: 0.58 },
  radiant: { fontSize: 13, characterWidthEm: 0.58 },
  compass: { fontSize: 15, characterWidthEm: 1 },
  rising: { fontSize: 12, characterWidthEm: 0.58 },
};

export type LabelSide =
  'right' | 'left' | 'below' | 'belowRight' | 'belowLeft' | 'above' | 'center';

export interface LabelRequest {
  content: LabelContent;
  point: Point;
  /** The positions to try, in order: a side of `point`, and the distance from it. */
  placements: { side: LabelSide; gap: number }[];
}

const LAYOUT_BY_SIDE: Record<
  LabelSide,
  { xSign: number; ySign: number; textAnchor: SkyLabel['textAnchor'] }
> = {
  right: { xSign: 1, ySign: 0, textAnchor: 'start' },
  left: { xSign: -1, ySign: 0, textAnchor: 'end' },
  below: { xSign: 0, ySign: 1, textAnchor: 'middle' },
  belowRight: { xSign: 1, ySign: 1, textAnchor: 'start' },
  belowLeft: { xSign: -1, ySign: 1, textAnchor: 'end' },
  above: { xSign: 0, ySign: -1, textAnchor: 'middle' },
  center: { xSign: 0, ySign: 0, textAnchor: 'middle' },
};

function placeLabel(
  { content, point, placements }: LabelRequest,
  fontScale: number,
  isFree: (bounds: Rectangle) => boolean,
): SkyLabel | null {
  const metrics = LABEL_METRICS[content.kind];
  const fontSize = metrics.fontSize * fontScale;
  const width = content.text.length * metrics.characterWidthEm * fontSize;
  const height = LINE_HEIGHT_EM * fontSize;
  for (const { side, gap } of placements) {
    const { xSign, ySign, textAnchor } = LAYOUT_BY_SIDE[side];
    const x = point.x + xSign * gap;
    const left = x + ((xSign - 1) * width) / 2;
    const top = point.y + ySign * gap + ((ySign - 1) * height) / 2;
    const bounds = { left, top, right: left + width, bottom: top + height };
    if (isFree(bounds)) {
      const y = top + BASELINE_EM * fontSize;
      return { ...content, x, y, textAnchor, bounds };
    }
  }
  return null;
}

/** Places `requests` in order, and omits those that would leave `clearArea`, or cover a symbol, an earlier label or one of `reservedAreas`. */
export function layOutLabels(
  requests: LabelRequest[],
  clearArea: Rectangle,
  reservedAreas: Rectangle[],
  fontScale: number,
): SkyLabel[] {
  const labels: SkyLabel[] = [];
  const symbolPoints = requests
    .filter(({ content }) => content.kind !== 'constellation')
    .map(({ point }) => point);
  const isFree = (bounds: Rectangle): boolean =>
    containsRectangle(clearArea, bounds) &&
    !reservedAreas.some((area) => hasOverlap(area, bounds)) &&
    !symbolPoints.some((point) => containsPoint(bounds, point)) &&
    !labels.some((label) => hasOverlap(label.bounds, bounds));
  for (const request of requests) {
    const label =
      containsPoint(clearArea, request.point) &&
      placeLabel(request, fontScale, isFree);
    if (label) {
      labels.push(label);
    }
    if (labels.length === MAX_LABEL_COUNT) {
      break;
    }
  }
  return labels;
}
