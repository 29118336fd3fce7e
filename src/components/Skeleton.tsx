import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

interface Props {
  /** The height of each card that is loading. */
  cardHeights: number[];
}

export function Skeleton({ cardHeights }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md },
  card: {
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  line: {
    width: '75%',
    height: 12,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceVariant,
  },
  titleLine: { width: '45%', height: 16 },
}));
