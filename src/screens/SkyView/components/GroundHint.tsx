import { fromLocalDirection } from '@earthshine/domain/sky/localDirection';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import type { Viewpoint } from '../Viewpoint';

/** Below this, the ground fills nearly all of the screen. */
const MIN_SKY_ALTITUDE_DEG = -20;

/** Explains the blank view of a phone held for reading, whose camera faces the ground. */
export function GroundHint({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const isFacingGround = useSyncExternalStore(
    viewpoint.subscribe,
    () =>
      fromLocalDirection(viewpoint.getState().axes.forward).altitudeDeg <
      MIN_SKY_ALTITUDE_DEG,
  );
  return (
    isFacingGround && (
      <View style={styles.hint}>
        <Icon name="arrow-up-outline" size={32} color="link" />
        <Text variant="heading" style={styles.text}>
          Point your phone at the sky
        </Text>
        <Text variant="detail" color="textMuted" style={styles.text}>
          Hold it up as if to take a photo.
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  hint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  text: { textAlign: 'center' },
});
