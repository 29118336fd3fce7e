import { toDegrees } from '@earthshine/domain/geo/angles';
import { getFocalLength, type Size } from '@earthshine/domain/sky/fieldOfView';
import type { SkyFrame } from '@earthshine/domain/sky/frame/frameTypes';
import { findTappedTarget } from '@earthshine/domain/sky/frame/hitTest';
import {
  buildSkyFrame,
  type FrameInput,
} from '@earthshine/domain/sky/frame/skyFrame';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Viewpoint, ViewState } from '../Viewpoint';
import { SkyDrawing } from './SkyDrawing';

/** Larger labels and controls would cover most of the sky on a small phone. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;
const MIN_DRAG_DISTANCE = 16;

export type OverlayContent = Pick<
  FrameInput,
  'scene' | 'horizonLabels' | 'guide' | 'clearArea'
>;

interface Props {
  viewpoint: Viewpoint;
  content: OverlayContent;
  viewport: Size;
  /** Replaces the viewpoint's zoom while the camera's image is shown. */
  cameraFieldOfViewDeg: number | null;
  onDragStart(): void;
  onTargetPress(target: SkyTarget): void;
}

/** The drawing of the sky, and its drag, pinch and tap gestures. */
export function SkyOverlay({
  viewpoint,
  content,
  viewport,
  cameraFieldOfViewDeg,
  onDragStart,
  onTargetPress,
}: Props): ReactNode {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_OVERLAY_FONT_SCALE,
  );
  const isOverCamera = cameraFieldOfViewDeg !== null;

  function buildFrame({ axes, fieldOfViewDeg }: ViewState): SkyFrame {
    return buildSkyFrame({
      ...content,
      axes,
      viewport,
      fontScale,
      fieldOfViewDeg: cameraFieldOfViewDeg ?? fieldOfViewDeg,
    });
  }

  const drag = Gesture.Pan()
    .withTestId('sky-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => onDragStart())
    .onChange(({ changeX, changeY }) => {
      const { fieldOfViewDeg } = viewpoint.getState();
      const focalLength = getFocalLength(fieldOfViewDeg, viewport.height);
      viewpoint.turnBy({
        azimuthDeg: toDegrees(-changeX / focalLength),
        altitudeDeg: toDegrees(changeY / focalLength),
      });
    });
  const pinch = Gesture.Pinch()
    .withTestId('sky-pinch')
    .runOnJS(true)
    .enabled(!isOverCamera)
    .onChange(({ scaleChange }) => viewpoint.zoomBy(scaleChange));
  const tap = Gesture.Tap()
    .withTestId('sky-tap')
    .runOnJS(true)
    .onStart((point) => {
      const target = findTappedTarget(buildFrame(viewpoint.getState()), point);
      if (target) {
        onTargetPress(target);
      }
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, pinch, tap)}>
      <View
        accessible
        role="img"
        aria-label="Map of the sky. Search to hear where an object is."
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <SkyDrawing
          viewpoint={viewpoint}
          buildFrame={buildFrame}
          fontScale={fontScale}
          isOverCamera={isOverCamera}
        />
      </View>
    </GestureDetector>
  );
}
