import { getMonthName } from '@earthshine/domain/time/months';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { RADIUS } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

const HEIGHT_PER_PCT = 0.6;

interface Props {
  /** January to December. */
  cloudCoverPct: number[];
}

export function CloudChart({ cloudCoverPct }: Props): ReactNode {
  const styles = useStyles();
  const months = cloudCoverPct.map((coverPct, index) => ({
    name: getMonthName(index + 1),
    coverPct,
  }));
  const description = months
    .map(({ name, coverPct }) => `${name} ${coverPct}%`)
    .join(', ');
  return (
    <>
      <Text variant="bodyStrong">Typical cloud cover (%)</Text>
      <View
        accessible
        role="img"
        aria-label={`Typical cloud cover. ${description}`}
        style={styles.chart}
      >
        {months.map(({ name, coverPct }) => (
          <View key={name} style={styles.column}>
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {coverPct}
            </Text>
            <View style={[styles.bar, { height: HEIGHT_PER_PCT * coverPct }]} />
            <Text
              variant="captionStrong"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
            >
              {name[0]}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        A long-term estimate for the wider area, not a forecast.
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.border,
  },
}));
