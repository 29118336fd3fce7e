import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function MapPin({ icon = 'location' }: { icon?: IconName }): ReactNode {
  const styles = useStyles();
  return (
    // A flattened view would not count toward the native marker's size.
    <View collapsable={false} style={styles.touchTarget}>
      <View style={styles.pin}>
        <Icon name={icon} size={18} color="primaryButtonText" />
      </View>
    </View>
  );
}

/** Stands for `siteCount` sites that are too close together for separate pins. */
export function ClusterPin({ siteCount }: { siteCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles.cluster]}>
      <Text variant="captionStrong" maxFontSizeMultiplier={1}>
        {siteCount}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryButton,
  },
  cluster: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 3,
    borderColor: colors.primaryButton,
    backgroundColor: colors.surface,
  },
}));
