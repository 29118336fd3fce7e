import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import type { Rectangle } from '@earthshine/domain/sky/frame/frameTypes';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeGuidance } from '../skyText';
import { useCompass } from '../useCompass';
import { useSkyCamera } from '../useSkyCamera';
import { useSkyGuidance } from '../useSkyGuidance';
import { useSkyScene } from '../useSkyScene';
import { Viewpoint } from '../Viewpoint';
import { DragModeButton } from './DragModeButton';
import { SkyCanvas } from './SkyCanvas';
import { SkyFooter } from './SkyFooter';
import { SkyHeader } from './SkyHeader';
import { SkyNotices } from './SkyNotices';
import { SkyObjectSheet } from './SkyObjectSheet';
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
    // The camera's image matches the overlay only while the view follows the phone.
    const showsCamera = camera.isOn && !prefersDragging && !compass.isMissing;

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
        <SkyHeader
          viewpoint={viewpoint}
          showsCamera={showsCamera}
          onSearch={() => setSearching(true)}
          onToggleCamera={compass.isMissing ? undefined : toggleCamera}
        />
        <SkyNotices compass={compass} camera={camera}>
          {targetStatus && (
            <Banner
              icon="locate-outline"
              message={describeGuidance(targetStatus, formatter)}
              action={{
                label: 'Done',
                onPress: () => onGuideChange(undefined),
              }}
            />
          )}
        </SkyNotices>
        <View
          testID="sky-clear-area"
          style={styles.clearArea}
          onLayout={({ nativeEvent }) =>
            setClearArea(toRectangle(nativeEvent.layout))
          }
        />
        <SkyFooter
          risings={risings}
          placeName={fallbackPlace?.name}
          formatter={formatter}
          onTargetPress={setSheetTarget}
        >
          {!compass.isMissing && (
            <DragModeButton
              isDragMode={prefersDragging}
              onChange={setPrefersDragging}
            />
          )}
        </SkyFooter>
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
  clearArea: { flex: 1, pointerEvents: 'none' },
});
