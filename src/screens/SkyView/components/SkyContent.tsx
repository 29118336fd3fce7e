import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import type { Rectangle } from '@earthshine/domain/sky/frame/frameTypes';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from '../../../components/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { describeGuidance } from '../skyText';
import { useCompass } from '../useCompass';
import { useSkyCamera } from '../useSkyCamera';
import { useSkyGuidance } from '../useSkyGuidance';
import { useSkyScene } from '../useSkyScene';
import { Viewpoint } from '../Viewpoint';
import { DragModeButton } from './DragModeButton';
import { GroundHint } from './GroundHint';
import { SkyCanvas } from './SkyCanvas';
import { SkyFooter } from './SkyFooter';
import { SkyHeader } from './SkyHeader';
import { SkyNotice } from './SkyNotice';
import { SkyObjectSheet } from './SkyObjectSheet';
import { MAX_OVERLAY_FONT_SCALE } from './SkyOverlay';
import { SkySearch } from './SkySearch';

interface Props {
  position: Coordinates;
  /** The place at `position` when the phone's own position is unknown. */
  fallbackPlace: NamedPlace | null;
  /** The sensors and the camera run only while this is true. */
  isActive: boolean;
  guidedTarget: SkyTarget | undefined;
  onGuideChange(target: SkyTarget | undefined): void;
}

function toRectangle({ x, y, width, height }: LayoutRectangle): Rectangle {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export const SkyContent = observer(
  ({
    position,
    fallbackPlace,
    isActive,
    guidedTarget,
    onGuideChange,
  }: Props): ReactNode => {
    const [viewpoint] = useState(() => new Viewpoint());
    const [clearArea, setClearArea] = useState<Rectangle | null>(null);
    const [prefersDragging, setPrefersDragging] = useState(false);
    const [isSearching, setSearching] = useState(false);
    const [sheetTarget, setSheetTarget] = useState<SkyTarget | null>(null);

    const isLive = isActive && !isSearching;
    const formatter = useFormatter(fallbackPlace?.timeZoneRules);
    const scene = useSkyScene(position, isLive);
    const compass = useCompass(
      viewpoint,
      scene.sky,
      isLive && !prefersDragging,
    );
    const camera = useSkyCamera(isActive);
    const { risings, horizonLabels, targetStatus, guide } = useSkyGuidance(
      scene.sky,
      guidedTarget,
      formatter,
    );
    const followsPhone = !prefersDragging && !compass.isMissing;
    // The camera's image matches the overlay only while the view follows the phone.
    const showsCamera = camera.isOn && followsPhone;

    function toggleCamera(): void {
      if (showsCamera) {
        camera.switchOff();
      } else {
        setPrefersDragging(false);
        camera.switchOn();
      }
    }

    function startGuide(target: SkyTarget): void {
      setSearching(false);
      setSheetTarget(null);
      onGuideChange(target);
    }

    if (isSearching) {
      return (
        <SkySearch
          sky={scene.sky}
          onSelect={startGuide}
          onClose={() => setSearching(false)}
        />
      );
    }
    return (
      <View style={styles.screen}>
        <SkyCanvas
          viewpoint={viewpoint}
          content={clearArea && { scene, horizonLabels, guide, clearArea }}
          showsCamera={showsCamera && isLive}
          onCameraError={camera.reportFailure}
          onDragStart={() => setPrefersDragging(true)}
          onTargetPress={setSheetTarget}
        />
        <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
          <SkyHeader
            viewpoint={viewpoint}
            showsCamera={showsCamera}
            onSearch={() => setSearching(true)}
            onToggleCamera={compass.isMissing ? undefined : toggleCamera}
          />
          <SkyNotice compass={compass} camera={camera} />
          <View
            testID="sky-clear-area"
            style={styles.clearArea}
            onLayout={({ nativeEvent }) =>
              setClearArea(toRectangle(nativeEvent.layout))
            }
          >
            {followsPhone && !guide && <GroundHint viewpoint={viewpoint} />}
          </View>
          <SkyFooter
            risings={risings}
            guidanceText={
              targetStatus &&
              describeGuidance(targetStatus, scene.sky, formatter)
            }
            placeName={fallbackPlace?.name}
            formatter={formatter}
            onTargetPress={setSheetTarget}
            onGuideEnd={() => onGuideChange(undefined)}
          >
            {!compass.isMissing && (
              <DragModeButton
                isDragMode={prefersDragging}
                onChange={setPrefersDragging}
              />
            )}
          </SkyFooter>
        </MaxFontScaleContext>
        {sheetTarget && (
          <SkyObjectSheet
            target={sheetTarget}
            sky={scene.sky}
            formatter={formatter}
            onGuide={() => startGuide(sheetTarget)}
            onClose={() => setSheetTarget(null)}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  clearArea: { flex: 1, marginBottom: SPACING.sm, pointerEvents: 'none' },
});
