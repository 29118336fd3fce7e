import type { Season } from '@earthshine/domain/forecast/factors';
import { getMonthName, MONTHS } from '@earthshine/domain/time/months';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { describeSeason } from '../utils/seasonText';
import { Text } from './Text';

/** Peak months are filled, and the other months of the season are outlined. */
export function SeasonStrip({ season }: { season: Season }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={describeSeason(season)}
      style={styles.strip}
    >
      {MONTHS.map((month) => {
        const isPeak = season.peakMonths.includes(month);
        const isInSeason = season.seasonMonths.includes(month);
        return (
          <View
            key={month}
            style={[
              styles.month,
              isInSeason && styles.shoulder,
              isPeak && styles.peak,
            ]}
          >
            <Text
              variant="captionStrong"
              color={isPeak ? 'primaryButtonText' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {getMonthName(month)[0]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 3 },
  month: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceVariant,
  },
  shoulder: { borderColor: colors.primaryButton },
  peak: { backgroundColor: colors.primaryButton },
}));
