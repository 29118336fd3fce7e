import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import type { TideEvent } from '@earthshine/domain/fieldClock/fieldClockApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { containsTime } from '@earthshine/domain/time/interval';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { createTidePath, getTimeStyle, TIDE_PLOT } from '../timelineLayout';
import { SkyBar } from './SkyBar';

const TICK_WIDTH = 48;
const AXIS_HEIGHT = 16;

interface Props {
  day: ClockDay;
  tides: TideEvent[];
  /** What a screen reader says in place of the drawing. */
  description: string;
  formatter: Formatter;
}

export function DayTimeline({
  day,
  tides,
  description,
  formatter,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={description}>
      <SkyBar day={day} />
      {tides.length > 0 && (
        <Svg
          width="100%"
          height={TIDE_PLOT.height}
          viewBox={`0 0 ${TIDE_PLOT.width} ${TIDE_PLOT.height}`}
          preserveAspectRatio="none"
        >
          <Path
            d={createTidePath(day, tides)}
            fill="none"
            stroke={colors.sea}
            strokeWidth={1.75}
          />
        </Svg>
      )}
      <View style={styles.axis}>
        {day.tickTimes.map((time) => (
          <Text
            key={time}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1}
            style={[styles.tick, getTimeStyle(day, time)]}
          >
            {formatter.formatHour(time)}
          </Text>
        ))}
      </View>
      {containsTime(day, formatter.now) && (
        <View
          testID="now-marker"
          style={[styles.nowMarker, getTimeStyle(day, formatter.now)]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  axis: { height: AXIS_HEIGHT },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    fontSize: 11,
    textAlign: 'center',
  },
  // The border separates the marker from the golden hour's similar color.
  nowMarker: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: AXIS_HEIGHT,
    width: 5,
    marginLeft: -2.5,
    borderWidth: 1,
    borderRadius: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.primaryButton,
  },
}));
