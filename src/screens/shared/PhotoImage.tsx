import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Icon } from '../../components/Icon';
import { RedLightFilter } from '../../components/RedLightFilter';
import { usePhotoDownload } from '../../queries/journalQueries';
import { useServices } from '../../services/AppServices';
import type { Photo } from '../../stores/journal/photo';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';

interface Props {
  entryId: string;
  photo: Photo;
  /** `cover` for a thumbnail, `contain` for the full screen. */
  resizeMode?: 'cover' | 'contain';
}

function PhotoDownload({ entryId, photo, resizeMode }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isError, error, refetch } = usePhotoDownload(entryId, photo);
  if (isError && resizeMode === 'contain') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.failure]}>
        <ErrorState
          title="Couldn't download this photo"
          error={error}
          onRetry={refetch}
        />
      </View>
    );
  }
  return (
    <View
      role="img"
      aria-label={
        isError ? "Photo couldn't be downloaded" : 'Downloading photo'
      }
      style={[StyleSheet.absoluteFill, styles.placeholder]}
    >
      {isError ? (
        <Icon name="cloud-offline-outline" size={24} color="textMuted" />
      ) : (
        <ActivityIndicator color={colors.textMuted} />
      )}
    </View>
  );
}

/** Fills its parent with a journal photo, which it downloads first if another device added it. */
export function PhotoImage({
  entryId,
  photo,
  resizeMode = 'cover',
}: Props): ReactNode {
  const styles = useStyles();
  const { photoFiles } = useServices();
  if (photo.localUri === null) {
    return (
      <PhotoDownload entryId={entryId} photo={photo} resizeMode={resizeMode} />
    );
  }
  return (
    <>
      <Image
        testID="photo"
        // A local file enters no disk cache, and `reload` keeps it out of the memory cache on iOS.
        source={{ uri: photoFiles.getFileUri(photo.localUri), cache: 'reload' }}
        resizeMode={resizeMode}
        // Android decodes a thumbnail at its shown size, and the viewer's photo in full, for zooming.
        resizeMethod={resizeMode === 'cover' ? 'resize' : 'scale'}
        accessibilityIgnoresInvertColors
        style={[StyleSheet.absoluteFill, styles.image]}
      />
      <RedLightFilter />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Over a transparent area, `RedLightFilter` would show its own bright red.
  image: { backgroundColor: 'black' },
  failure: { justifyContent: 'center', padding: SPACING.lg },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
