import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  /** Adds a back button, and makes the title smaller. */
  onBack?(): void;
}

/** `children` are the buttons on the right. */
export function PageHeader({
  title,
  subtitle,
  onBack,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      )}
      <View style={styles.titles}>
        <Text
          variant={onBack ? 'title' : 'display'}
          role="heading"
          numberOfLines={2}
          // At a larger scale, "Explore" breaks within the word on a 320 pt screen.
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        {subtitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
