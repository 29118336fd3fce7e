// Screen coordinates and sizes are in points, from the top left corner.
import type { SceneObject } from '../skyScene';
import type { SkyTarget } from '../skyTargets';
import type { StarColor } from '../starGroups';

export interface Point {
  x: number;
  y: number;
}

export interface Line {
  start: Point;
  end: Point;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type PaintName =
  | StarColor
  | 'milkyWay'
  | 'constellation'
  | 'deepSky'
  | 'glow'
  | 'sun'
  | 'planet'
  | 'mars'
  | 'moonLit'
  | 'moonUnlit'
  | 'ground'
  | 'horizon'
  | 'guide';

/** One SVG path: stroked when it has a `strokeWidth`, otherwise filled. */
export interface SkyShape {
  id: string;
  paint: PaintName;
  path: string;
  strokeWidth?: number;
}

export type LabelKind = SkyTarget['kind'] | 'compass' | 'rising';

export interface LabelContent {
  id: string;
  kind: LabelKind;
  text: string;
  /** The object that a tap on the label selects. */
  target?: SkyTarget;
}

export interface HorizonLabel extends LabelContent {
  azimuthDeg: number;
}

/** One SVG text, whose baseline is anchored at `x`, `y`. */
export interface SkyLabel extends LabelContent, Point {
  textAnchor: 'start' | 'middle' | 'end';
  bounds: Rectangle;
}

export interface ProjectedObject extends SceneObject {
  point: Point;
}

export interface SkyFrame {
  /** In drawing order. */
  shapes: SkyShape[];
  labels: SkyLabel[];
  objects: ProjectedObject[];
}
