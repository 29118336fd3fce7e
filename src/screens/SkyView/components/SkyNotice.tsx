import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../services/AppServices';
import { SPACING } from '../../../theme/metrics';
import type { Compass } from '../useCompass';
import type { SkyCamera } from '../useSkyCamera';

interface Props {
  compass: Compass;
  camera: SkyCamera;
}

/** Shows at most one banner, since each covers sky: about the compass, or else the camera. */
export function SkyNotice({ compass, camera }: Props): ReactNode {
  const { system } = useServices();
  const [isCompassHidden, setCompassHidden] = useState(false);
  const hideAction = { label: 'Hide', onPress: () => setCompassHidden(true) };

  function renderBanner(): ReactNode {
    if (compass.isMissing && !isCompassHidden) {
      return (
        <Banner
          icon="hand-left-outline"
          message="This device lacks a compass. Drag to look around."
          action={hideAction}
        />
      );
    }
    if (compass.isUnreliable && !isCompassHidden) {
      return (
        <Banner
          icon="infinite-outline"
          message="Calibrate: move phone in a figure eight"
          action={hideAction}
        />
      );
    }
    if (camera.problem === 'denied') {
      return (
        <Banner
          icon="camera-outline"
          message="The camera is off for Earthshine."
          action={{ label: 'Settings', onPress: system.openSettings }}
        />
      );
    }
    if (camera.problem === 'failed') {
      return (
        <Banner
          icon="camera-outline"
          message="The camera isn't available."
          action={{ label: 'Try again', onPress: camera.switchOn }}
        />
      );
    }
    return null;
  }

  return <View style={styles.notice}>{renderBanner()}</View>;
}

const styles = StyleSheet.create({
  notice: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
