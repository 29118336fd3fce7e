import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../services/AppServices';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title?: string;
  /** Edge-to-edge content above the body, such as an illustration or a map. */
  media?: ReactNode;
  /** Draws the tan gradient of a screen's leading card. */
  isHero?: boolean;
}

export function Card({
  title,
  media,
  isHero = false,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { Gradient } = useServices();
  return (
    <View style={styles.card}>
      {isHero && <Gradient colors={colors.heroGradient} />}
      {media}
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="heading" role="heading">
            {title}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)',
  },
  body: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
}));
