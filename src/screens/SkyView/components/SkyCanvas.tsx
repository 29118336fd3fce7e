import {
  getCameraFieldOfViewDeg,
  getCameraImageHeight,
  type Size,
} from '@earthshine/domain/sky/fieldOfView';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RedLightFilter } from '../../../components/RedLightFilter';
import { useServices } from '../../../services/AppServices';
import { useTheme } from '../../../theme/theme';
import { SKY_GRADIENT } from '../skyPalette';
import type { Viewpoint } from '../Viewpoint';
import { type OverlayContent, SkyOverlay } from './SkyOverlay';

interface Props {
  viewpoint: Viewpoint;
  /** Null until the screen is laid out. */
  content: OverlayContent | null;
  showsCamera: boolean;
  onCameraError(): void;
  onDragStart(): void;
  onTargetPress(target: SkyTarget): void;
}

/** Fills the screen with the camera's image or a dark sky, under the overlay. */
export function SkyCanvas({
  content,
  showsCamera,
  onCameraError,
  ...overlayProps
}: Props): ReactNode {
  const { CameraView, Gradient } = useServices();
  const { adaptColor } = useTheme();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [focalLengthMm, setFocalLengthMm] = useState<number | null>(null);
  const hasCameraImage = showsCamera && focalLengthMm !== null;
  return (
    <View
      testID="sky-canvas"
      style={[StyleSheet.absoluteFill, styles.canvas]}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      {showsCamera && (
        <View style={{ height: getCameraImageHeight(viewport) }}>
          <CameraView onStart={setFocalLengthMm} onError={onCameraError} />
          <RedLightFilter />
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, hasCameraImage && styles.scrim]}>
        <Gradient colors={SKY_GRADIENT.map(adaptColor)} />
      </View>
      {content && viewport.height > 0 && (
        <SkyOverlay
          {...overlayProps}
          content={content}
          viewport={viewport}
          cameraFieldOfViewDeg={
            hasCameraImage
              ? getCameraFieldOfViewDeg(focalLengthMm, viewport)
              : null
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  // Keeps labels legible over a daylight image.
  scrim: { opacity: 0.6 },
});
