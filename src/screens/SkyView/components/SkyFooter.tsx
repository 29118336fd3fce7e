import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { Rising } from '@earthshine/domain/sky/riseAndSet';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { EdgePanel } from './EdgePanel';

interface Props extends PropsWithChildren {
  risings: Rising[];
  /** Set when the sky is that of a chosen place, not of the phone's position. */
  placeName: string | undefined;
  formatter: Formatter;
  onTargetPress(target: SkyTarget): void;
}

/** Lists the objects about to rise. `children` is a button above the list. */
export function SkyFooter({
  risings,
  placeName,
  formatter,
  onTargetPress,
  children,
}: Props): ReactNode {
  return (
    <EdgePanel edge="bottom">
      <View style={styles.header}>
        <View style={styles.titles}>
          {placeName !== undefined && (
            <>
              <Text variant="caption" color="textMuted">
                Sky over {placeName}
              </Text>
              <TimeZoneNote placeName={placeName} formatter={formatter} />
            </>
          )}
          <SectionLabel>Rising within the hour</SectionLabel>
        </View>
        {children}
      </View>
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
    </EdgePanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    // With large text, the button moves above the titles. This reverses `alignItems`.
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  titles: { flexGrow: 1, flexBasis: '35%', gap: 2 },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  item: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
