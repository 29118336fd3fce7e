import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import type { IconName } from './Icon';
import { IconText } from './IconText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View aria-live="polite" style={styles.message}>
        <IconText icon={icon} iconColor="text">
          {message}
        </IconText>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.secondaryButton,
  },
  // With large text, the action wraps below the message.
  message: { flexGrow: 1, flexBasis: '68%', paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
