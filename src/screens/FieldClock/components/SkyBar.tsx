import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import {
  listMoonUpIntervals,
  type SkyState,
} from '@earthshine/domain/fieldClock/skySpans';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { getIntervalStyle, getTimeStyle } from '../timelineLayout';

export const SKY_SHADES = {
  daylight: { label: 'Daylight', color: '#C9E1EC' },
  goldenHour: { label: 'Golden hour', color: '#F0A546' },
  blueHour: { label: 'Blue hour', color: '#5B7FC7' },
  twilight: { label: 'Twilight', color: '#2F3673' },
  moonlit: { label: 'Moonlit', color: '#474A5F' },
  darkness: { label: 'Dark sky', color: '#11112E' },
};
const MIN_LABELLED_DURATION_MS = 5 * HOUR_MS;

function getShade({ lightPhase, isMoonUp }: SkyState): {
  label: string;
  color: string;
} {
  return SKY_SHADES[
    lightPhase === 'darkness' && isMoonUp ? 'moonlit' : lightPhase
  ];
}

/** The light through one day, above a line for the hours in which the moon is up. */
export function SkyBar({ day }: { day: ClockDay }): ReactNode {
  const styles = useStyles();
  const { adaptColor, isDark } = useTheme();
  const labelledSpans = day.spans.filter(
    ({ lightPhase, start, end }) =>
      lightPhase === 'darkness' && end - start >= MIN_LABELLED_DURATION_MS,
  );
  return (
    <>
      <View style={styles.bar}>
        {day.spans.map((span) => (
          <View
            key={span.start}
            style={[
              styles.shade,
              getTimeStyle(day, span.start),
              { backgroundColor: adaptColor(getShade(span).color) },
            ]}
          />
        ))}
        {labelledSpans.map((span) => (
          <Text
            key={span.start}
            variant="caption"
            color={isDark ? 'text' : 'surface'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={[styles.label, getIntervalStyle(day, span)]}
          >
            {getShade(span).label}
          </Text>
        ))}
      </View>
      <View style={styles.moonTrack}>
        {listMoonUpIntervals(day.spans).map((interval) => (
          <View
            key={interval.start}
            style={[styles.moonLine, getIntervalStyle(day, interval)]}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // In red light, only the border separates the dark sky from the card.
  bar: {
    height: 30,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.badge,
  },
  // Each shade extends under the following ones, so rounding leaves no gap between them.
  shade: { position: 'absolute', top: 0, bottom: 0, right: 0 },
  label: { position: 'absolute', top: 6, textAlign: 'center' },
  moonTrack: { height: 5, marginVertical: SPACING.xs },
  moonLine: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
}));
