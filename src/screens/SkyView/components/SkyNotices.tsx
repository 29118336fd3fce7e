import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../services/AppServices';
import { SPACING } from '../../../theme/metrics';
import type { Compass } from '../useCompass';
import type { SkyCamera } from '../useSkyCamera';

interface Props extends PropsWithChildren {
  compass: Compass;
  camera: SkyCamera;
}

/** The banners about the compass and the camera. `children` are further banners. */
export function SkyNotices({ compass, camera, children }: Props): ReactNode {
  const { system } = useServices();
  const [isCalibrationHidden, setCalibrationHidden] = useState(false);
  return (
    <View style={styles.notices}>
      {compass.isMissing && (
        <Banner
          icon="hand-left-outline"
          message="This device lacks a compass. Drag to look around."
        />
      )}
      {compass.isUnreliable && !isCalibrationHidden && (
        <Banner
          icon="infinite-outline"
          message="Calibrate: move phone in a figure eight"
          action={{ label: 'Hide', onPress: () => setCalibrationHidden(true) }}
        />
      )}
      {camera.problem === 'denied' && (
        <Banner
          icon="camera-outline"
          message="The camera is off for Earthshine."
          action={{ label: 'Open Settings', onPress: system.openSettings }}
        />
      )}
      {camera.problem === 'failed' && (
        <Banner
          icon="camera-outline"
          message="The camera isn't available."
          action={{ label: 'Try again', onPress: camera.switchOn }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
