import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/**
 * A switch beside `children`, or else beside `label` and `hint`, as one touch target.
 * Unlike the system switch, it follows the red light theme.
 */
export function SwitchRow({
  label,
  hint,
  isOn,
  onChange,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
      ],
    }),
    [isOn],
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.content}>
        {children ?? <ListRow title={label} subtitle={hint} />}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  content: { flex: 1 },
  track: {
    padding: 1,
    paddingRight: 1 + THUMB_TRAVEL,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: {
    borderColor: colors.primaryButton,
    backgroundColor: colors.primaryButton,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  },
}));
