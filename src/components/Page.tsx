import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/AppServices';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface PageProps extends PropsWithChildren {
  /** Lets the content draw behind the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen: the gradient, the top inset and keyboard avoidance. */
export function Page({ isFullBleed = false, children }: PageProps): ReactNode {
  const { colors } = useTheme();
  const { Gradient } = useServices();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: isFullBleed ? 0 : top,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={styles.fill}>
      <Gradient colors={colors.pageGradient} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, insetStyle]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Returns the padding and gap of a page's content, which clears the home bar. */
export function usePageContentStyle(): ViewStyle {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg + (isAboveTabBar ? 0 : bottom),
  };
}

export function PageScrollView(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={usePageContentStyle()}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
