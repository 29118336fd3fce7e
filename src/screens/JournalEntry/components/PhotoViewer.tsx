import { type ReactNode, useState } from 'react';
import {
  FlatList,
  Modal,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { Photo } from '../../../stores/journal/photo';
import { SPACING } from '../../../theme/metrics';
import { ThemeContext, THEMES, useTheme } from '../../../theme/theme';
import { PhotoImage } from '../../shared/PhotoImage';
import { ZoomableView } from './ZoomableView';

interface Props {
  entryId: string;
  photos: Photo[];
  initialIndex: number;
  onClose(): void;
}

/** Shows one photo at a time on a dark full screen, while it is mounted. */
export function PhotoViewer({
  entryId,
  photos,
  initialIndex,
  onClose,
}: Props): ReactNode {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [shownIndex, setShownIndex] = useState(initialIndex);
  const [isZoomed, setZoomed] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeContext value={theme.isDark ? theme : THEMES.dark}>
        <StatusBar barStyle="light-content" />
        {/* On Android, a modal is outside the app's gesture root. */}
        <GestureHandlerRootView>
          <FlatList
            testID="photo-pages"
            scrollEnabled={!isZoomed}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            windowSize={3}
            initialNumToRender={1}
            data={photos}
            initialScrollIndex={initialIndex}
            getItemLayout={(_, index) => ({
              index,
              length: width,
              offset: index * width,
            })}
            onScroll={({ nativeEvent }) =>
              setShownIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
            renderItem={({ item }) => (
              <ZoomableView
                layout={{
                  viewport: { width, height },
                  image: { width: item.width, height: item.height },
                }}
                isZoomed={isZoomed}
                onZoomChange={setZoomed}
              >
                <PhotoImage
                  entryId={entryId}
                  photo={item}
                  resizeMode="contain"
                />
              </ZoomableView>
            )}
            style={styles.list}
          />
        </GestureHandlerRootView>
        <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <Text variant="bodyStrong" aria-live="polite">
            Photo {shownIndex + 1} of {photos.length}
          </Text>
        </View>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: 'black' },
  header: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    width: '100%',
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
});
