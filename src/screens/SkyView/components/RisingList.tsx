import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { Rising } from '@earthshine/domain/sky/riseAndSet';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

interface Props {
  risings: Rising[];
  formatter: Formatter;
  onTargetPress(target: SkyTarget): void;
}

export function RisingList({
  risings,
  formatter,
  onTargetPress,
}: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {risings.map(({ target, time }) => (
        <Touchable
          key={target.id}
          aria-label={`${target.name} rises at ${formatter.formatTime(time)}`}
          onPress={() => onTargetPress(target)}
          style={styles.item}
        >
          <Chip
            icon="arrow-up"
            label={`${target.name} · ${formatter.formatTime(time)}`}
          />
        </Touchable>
      ))}
      {risings.length === 0 && (
        <View style={styles.item}>
          <Text variant="detail" color="textMuted">
            Nothing bright.
          </Text>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  item: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
