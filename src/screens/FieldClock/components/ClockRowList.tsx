import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import type { ClockRow } from '../clockRows';

export function ClockRowList({ rows }: { rows: ClockRow[] }): ReactNode {
  return rows.map(({ label, icon, color, start, timeText }) => (
    <View
      key={`${label}:${start}`}
      accessible
      aria-label={`${label}, ${timeText}`}
      style={styles.row}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.texts}>
        <Text variant="detail">{label}</Text>
        <Text variant="detail" color="textMuted">
          {timeText}
        </Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
