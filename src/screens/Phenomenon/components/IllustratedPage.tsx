import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import {
  Illustration,
  type SceneName,
} from '../../../components/illustration/Illustration';
import { Page, usePageContentStyle } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

const ILLUSTRATION_HEIGHT = 130;
/** The scroll offset at which the content reaches the back button. */
const COLLAPSE_OFFSET = 70;

interface Props extends PropsWithChildren {
  title: string;
  scene: SceneName;
  onBack(): void;
}

/** A page headed by an illustration, which gives way to a title bar on scrolling. */
export function IllustratedPage({
  title,
  scene,
  onBack,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setCollapsed] = useState(false);
  return (
    <Page isFullBleed>
      {isFocused && !isCollapsed && <StatusBar barStyle="light-content" />}
      <View
        style={[
          styles.bar,
          { paddingTop: top + SPACING.sm },
          isCollapsed && styles.collapsedBar,
        ]}
      >
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        {isCollapsed && (
          <Text variant="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      >
        <Illustration scene={scene} height={top + ILLUSTRATION_HEIGHT} />
        <View style={[usePageContentStyle(), styles.content]}>{children}</View>
      </ScrollView>
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  collapsedBar: {
    pointerEvents: 'auto',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.pageGradient[0],
  },
  title: { flex: 1 },
  content: { paddingTop: SPACING.md },
}));
