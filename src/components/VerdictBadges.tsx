import type { ForecastWindow } from '@earthshine/domain/forecast/forecastApi';
import { VERDICT_LABELS } from '@earthshine/domain/forecast/score';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { listQualifications } from '../utils/forecastText/caveatText';
import { Chip } from './Chip';
import { Text } from './Text';

interface Props {
  window: ForecastWindow;
  formatter: Formatter;
}

/** The only component that shows a verdict, so that none appears without its caveats. */
export function VerdictBadges({ window, formatter }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { borderColor: colors[window.verdict] }]}>
        <Text variant="overline" color={window.verdict}>
          {VERDICT_LABELS[window.verdict]}
        </Text>
      </View>
      {listQualifications(window, formatter).map(({ icon, label }) => (
        <Chip key={label} icon={icon} label={label} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surface,
  },
}));
