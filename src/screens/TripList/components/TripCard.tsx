import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { SeasonStrip } from '../../../components/SeasonStrip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TypeIcon } from '../../../components/TypeIcon';
import { SPACING } from '../../../theme/metrics';
import type { TripRow } from '../tripSections';

interface Props {
  row: TripRow;
  onRemove(): void;
}

export function TripCard({ row, onRemove }: Props): ReactNode {
  const navigation = useNavigation();
  const { item, timing, placeText, timingText } = row;
  const { id, name, type, family } = item.phenomenon;
  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          aria-label={`${name}, ${placeText}`}
          style={[styles.row, styles.fill]}
          onPress={() =>
            navigation.navigate('Phenomenon', {
              phenomenonId: id,
              site: item.site ?? undefined,
            })
          }
        >
          <TypeIcon type={type} family={family} />
          <View style={styles.fill}>
            <Text variant="heading">{name}</Text>
            <Text variant="detail" color="textMuted">
              {placeText}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      </View>
      <IconText icon="calendar-outline">{timingText}</IconText>
      {timing.kind === 'season' && <SeasonStrip season={timing.season} />}
      {timing.kind === 'notVisible' && (
        <Text variant="detail" color="textMuted">
          In Explore, choose another place under Where and add it there.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
