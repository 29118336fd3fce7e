import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { Rising } from '@earthshine/domain/sky/riseAndSet';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { SPACING } from '../../../theme/metrics';
import { EdgePanel } from './EdgePanel';
import { RisingList } from './RisingList';

interface Props extends PropsWithChildren {
  risings: Rising[];
  /** Set while the arrow leads to a target. */
  guidanceText: string | undefined;
  /** Set when the sky is that of a chosen place, not of the phone's position. */
  placeName: string | undefined;
  formatter: Formatter;
  onTargetPress(target: SkyTarget): void;
  onGuideEnd(): void;
}

/** Says where the target is, or else lists the objects about to rise. `children` is a button above either. */
export function SkyFooter({
  risings,
  guidanceText,
  placeName,
  formatter,
  onTargetPress,
  onGuideEnd,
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
          {!guidanceText && <SectionLabel>Rising within the hour</SectionLabel>}
        </View>
        {children}
      </View>
      {guidanceText ? (
        <View style={styles.guidance}>
          <Banner
            icon="locate-outline"
            message={guidanceText}
            action={{ label: 'Done', onPress: onGuideEnd }}
          />
        </View>
      ) : (
        <RisingList
          risings={risings}
          formatter={formatter}
          onTargetPress={onTargetPress}
        />
      )}
    </EdgePanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    // With large text, the button moves above the titles. This reverses `alignItems`.
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  titles: { flexGrow: 1, flexBasis: '35%', gap: 2 },
  guidance: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
