import { MAX_PHOTOS_PER_ENTRY } from '@earthshine/domain/journal/photoApi';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorMessage } from '../../../components/ErrorText';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { describeError } from '../../../utils/describeError';
import { PhotoImage } from '../../shared/PhotoImage';
import type { DraftPhotos } from '../useDraftPhotos';
import { PhotoViewer } from './PhotoViewer';

/** They are buttons and not a sheet, because iOS cannot present the picker while a modal is closing. */
const SOURCE_BUTTONS = [
  {
    source: 'library',
    label: 'Library',
    icon: 'images-outline',
    accessibilityLabel: 'Add photos from the library',
  },
  {
    source: 'camera',
    label: 'Camera',
    icon: 'camera-outline',
    accessibilityLabel: 'Take a photo with the camera',
  },
] as const;

interface Props {
  entryId: string;
  draftPhotos: DraftPhotos;
}

export function PhotoCard({
  entryId,
  draftPhotos: { photos, picking, removePhoto },
}: Props): ReactNode {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const errors = picking.error ? [picking.error] : (picking.data?.errors ?? []);
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          Photos
        </Text>
        <Text variant="detail" color="textMuted">
          {photos.length} of {MAX_PHOTOS_PER_ENTRY}
        </Text>
      </View>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <Touchable
              aria-label={`View photo ${index + 1}`}
              onPress={() => {
                Keyboard.dismiss();
                setViewedIndex(index);
              }}
              style={styles.thumbnail}
            >
              <PhotoImage entryId={entryId} photo={photo} />
            </Touchable>
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => removePhoto(photo.id)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
      </View>
      {[...new Set(errors.map(describeError))].map((message) => (
        <ErrorMessage key={message} message={message} />
      ))}
      <View style={styles.buttons}>
        {SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            {...buttonProps}
            variant="secondary"
            isDisabled={picking.isPending}
            isBusy={picking.isPending && picking.variables === source}
            onPress={() => picking.mutate(source)}
            style={styles.button}
          />
        ))}
      </View>
      {viewedIndex !== null && (
        <PhotoViewer
          entryId={entryId}
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', maxWidth: 160, aspectRatio: 1, padding: SPACING.xs },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.button },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));
