import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.85;

interface Props extends PropsWithChildren {
  title: string;
  /** Stays in view below `children`, which scroll. */
  footer?: ReactNode;
  onClose(): void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

/** The library's background is announced as a slider named "Bottom Sheet". */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

/** The library's handle is announced as a slider, though it has no value to adjust. */
function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** A modal bottom sheet that is open while it is mounted. It does not avoid the keyboard, so keep text inputs out of it. */
export function Sheet({ title, footer, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const insetStyle = { paddingBottom: bottom + SPACING.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // Sliders and wheels inside the sheet need the pan gesture.
          enableContentPanningGesture={false}
          enablePanDownToClose
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          backgroundStyle={styles.background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetView>
            <View style={{ maxHeight: MAX_HEIGHT_FRACTION * height }}>
              <ScrollView
                contentContainerStyle={[styles.content, !footer && insetStyle]}
              >
                <View style={styles.header}>
                  <Text variant="title" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
                {children}
              </ScrollView>
              {footer && (
                <View style={[styles.footer, insetStyle]}>{footer}</View>
              )}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  footer: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
