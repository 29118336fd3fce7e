import type { Vector3 } from '../../astronomy/vector';
import type { Size } from '../fieldOfView';
import type { ViewAxes } from '../orientation/viewAxes';
import type { SceneObject, SkyScene } from '../skyScene';
import type {
  HorizonLabel,
  ProjectedObject,
  Rectangle,
  SkyFrame,
} from './frameTypes';
import { buildGroundShapes } from './groundShapes';
import { buildGuideShape } from './guideShape';
import { layOutLabels } from './labelLayout';
import { listLabelRequests } from './labelRequests';
import { buildMilkyWayShapes } from './milkyWayShapes';
import { buildGlowShapes, buildObjectShapes } from './objectShapes';
import { Projection } from './Projection';
import { buildConstellationShape, buildStarShapes } from './starShapes';

/** The local direction that the arrow leads to. */
export interface Guide {
  targetId: string;
  direction: Vector3;
}

export interface FrameInput {
  scene: SkyScene;
  axes: ViewAxes;
  viewport: Size;
  fieldOfViewDeg: number;
  /** The part of the viewport that no control covers. */
  clearArea: Rectangle;
  fontScale: number;
  horizonLabels: HorizonLabel[];
  guide: Guide | null;
}

function projectObjects(
  objects: SceneObject[],
  guidedId: string | undefined,
  projection: Projection,
): ProjectedObject[] {
  const projectedObjects: ProjectedObject[] = [];
  for (const { target, direction } of objects) {
    const point = projection.projectIfVisible(direction);
    // A radiant is empty sky for most of the year, so it appears only on request.
    if (point && (target.kind !== 'radiant' || target.id === guidedId)) {
      projectedObjects.push({ target, direction, point });
    }
  }
  return projectedObjects;
}

/** Projects a scene into the paths and labels of one frame. */
export function buildSkyFrame({
  scene,
  axes,
  viewport,
  fieldOfViewDeg,
  clearArea,
  fontScale,
  horizonLabels,
  guide,
}: FrameInput): SkyFrame {
  const projection = new Projection(axes, viewport, fieldOfViewDeg);
  const objects = projectObjects(scene.objects, guide?.targetId, projection);
  const guideShapes = guide
    ? [buildGuideShape(guide.direction, clearArea, projection)]
    : [];
  const labels = layOutLabels(
    listLabelRequests(objects, horizonLabels, guide?.targetId, projection),
    clearArea,
    guideShapes.map(({ bounds }) => bounds),
    fontScale,
  );
  const labelAreas = labels.map(({ bounds }) => bounds);
  const shapes = [
    ...buildMilkyWayShapes(scene.sky, projection),
    buildConstellationShape(scene.figures, labelAreas, projection),
    ...buildGlowShapes(objects),
    ...buildStarShapes(scene.starGroups, projection),
    ...buildObjectShapes(objects, scene.sky, projection),
    ...buildGroundShapes(horizonLabels, projection),
    ...guideShapes,
  ].filter(({ path }) => path !== '');
  return { shapes, labels, objects };
}
