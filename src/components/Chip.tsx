import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
}

export function Chip({ label, icon }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      {icon && <Icon name={icon} size={14} />}
      <Text variant="captionStrong">{label}</Text>
    </View>
  );
}

interface SelectableChipProps extends ChipProps {
  /** `radio` for one of several choices, `checkbox` for an independent one. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function SelectableChip({
  label,
  icon,
  role,
  isSelected,
  onPress,
}: SelectableChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primaryButtonText' : 'text';
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[styles.chip, styles.selectable, isSelected && styles.selected]}
      >
        {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
        <Text variant="detail" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays out selectable chips, wrapping as needed. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  selectable: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  selected: {
    backgroundColor: colors.primaryButton,
    borderColor: colors.primaryButton,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
