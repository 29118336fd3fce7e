import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Shown when above 0. `label` must mention it. */
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  isSelected,
  badgeCount = 0,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon
        name={icon}
        size={22}
        color={isSelected ? 'primaryButtonText' : 'text'}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionStrong"
            color="primaryButtonText"
            maxFontSizeMultiplier={1}
          >
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.secondaryButton,
  },
  selected: { backgroundColor: colors.primaryButton },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryButton,
  },
}));
