import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { JournalEntry } from '../../../stores/journal/journalEntry';
import { SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatCount';
import { countDistinctPhenomena } from '../journalRows';

/** `children` is the screen's main button. */
export function SummaryCard({
  entries,
  children,
}: PropsWithChildren<{ entries: JournalEntry[] }>): ReactNode {
  const phenomenonCount = countDistinctPhenomena(entries);
  return (
    <Card isHero>
      <View style={styles.row}>
        <View style={styles.cell}>
          <Text variant="title">
            {formatCount(phenomenonCount, 'phenomenon', 'phenomena')}
          </Text>
          <Text variant="detail">
            in {formatCount(entries.length, 'sighting')}
          </Text>
        </View>
        <View style={styles.cell}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  cell: { flexGrow: 1 },
});
