import type { Interval } from '@earthshine/domain/time/interval';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { getIntervalStyle, splitDay, toPercentage } from '../timelineLayout';

interface Props {
  day: Interval;
  interval: Interval;
  title: string;
  details: string[];
  color: ColorName;
  onPress(): void;
}

interface LabelLayout {
  side: 'before' | 'inside' | 'after';
  style: ViewStyle;
}

/** Puts the label where there is most room, so that the block's width can show its true duration. */
function getLabelLayout(day: Interval, interval: Interval): LabelLayout {
  const { before, inside, after } = splitDay(day, interval);
  if (inside >= Math.max(before, after)) {
    return { side: 'inside', style: getIntervalStyle(day, interval) };
  }
  return before > after
    ? { side: 'before', style: { width: toPercentage(before) } }
    : {
        side: 'after',
        style: { width: toPercentage(after), alignSelf: 'flex-end' },
      };
}

/** One row under the time axis, with a block that covers `interval`. */
export function TimelineBlock({
  day,
  interval,
  title,
  details,
  color,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { side, style } = getLabelLayout(day, interval);
  const textStyle = side === 'before' && styles.textBefore;
  return (
    <Touchable
      aria-label={[title, ...details].join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View
        style={[
          styles.block,
          getIntervalStyle(day, interval),
          { backgroundColor: colors[color] },
        ]}
      />
      <View style={[styles.label, style]}>
        <Text
          variant="captionStrong"
          color={side === 'inside' ? 'surface' : 'text'}
          style={[styles.title, textStyle]}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color={side === 'inside' ? 'surface' : 'textMuted'}
          style={textStyle}
        >
          {details.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  label: { paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  title: { fontWeight: '700' },
  textBefore: { textAlign: 'right' },
}));
