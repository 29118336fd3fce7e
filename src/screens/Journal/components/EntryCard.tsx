import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { getSceneName } from '../../../components/illustration/getSceneName';
import { Illustration } from '../../../components/illustration/Illustration';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  getBackupState,
  getSightingName,
  getSightingZone,
  type JournalEntry,
  listPhotos,
} from '../../../stores/journal/journalEntry';
import type { SyncState } from '../../../stores/sync/localRecord';
import type { ColorName } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatCount';
import { PhotoImage } from '../../shared/PhotoImage';
import { SyncFailure } from './SyncFailure';

const THUMBNAIL_SIZE = 84;

interface FactProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  accessibilityLabel?: string;
}

const FACT_BY_STATE: Record<SyncState, FactProps> = {
  local: { icon: 'phone-portrait-outline', text: 'On this phone' },
  pending: { icon: 'time-outline', text: 'Pending', color: 'possible' },
  synced: { icon: 'cloud-done-outline', text: 'Synced', color: 'worth' },
  failed: { icon: 'alert-circle-outline', text: 'Failed', color: 'danger' },
};

function Fact({
  icon,
  text,
  color = 'textMuted',
  accessibilityLabel,
}: FactProps): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant="captionStrong"
        color={color}
        aria-label={accessibilityLabel}
      >
        {text}
      </Text>
    </View>
  );
}

export const EntryCard = observer(
  ({ entry }: { entry: JournalEntry }): ReactNode => {
    const navigation = useNavigation();
    const { id: entryId, content } = entry;
    const { observedAt, placeName, phenomenon, rating } = content;
    const formatter = useFormatter(getSightingZone(content));
    const photos = listPhotos(content);
    const backupState = getBackupState(entry);
    const timeZone = formatter.formatForeignTimeZone(Date.parse(observedAt));

    return (
      <Card>
        <Touchable
          testID="journal-entry"
          onPress={() => navigation.navigate('JournalEntry', { entryId })}
          style={styles.row}
        >
          <View style={styles.thumbnail}>
            {photos.length > 0 ? (
              <PhotoImage entryId={entryId} photo={photos[0]} />
            ) : (
              <Illustration
                scene={phenomenon ? getSceneName(phenomenon) : 'journal'}
                height={THUMBNAIL_SIZE}
              />
            )}
          </View>
          <View style={styles.texts}>
            <Text variant="heading" numberOfLines={2}>
              {getSightingName(content)}
            </Text>
            <Text variant="detail">
              {formatter.formatDate(observedAt)} ·{' '}
              {formatter.formatTime(observedAt)}
              {timeZone !== null && ` ${timeZone}`}
            </Text>
            {placeName !== null && (
              <Text variant="detail" color="textMuted" numberOfLines={1}>
                {placeName}
              </Text>
            )}
            <View style={styles.facts}>
              {rating !== null && (
                <Fact
                  icon="star-outline"
                  text={String(rating)}
                  accessibilityLabel={formatCount(rating, 'star')}
                />
              )}
              {photos.length > 1 && (
                <Fact
                  icon="images-outline"
                  text={String(photos.length)}
                  accessibilityLabel={formatCount(photos.length, 'photo')}
                />
              )}
              <Fact {...FACT_BY_STATE[backupState]} />
            </View>
          </View>
        </Touchable>
        {backupState === 'failed' && <SyncFailure entry={entry} />}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.button,
  },
  texts: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
