import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  children: string;
}

/** A sentence with a leading icon. */
export function IconText({
  icon,
  iconColor = 'textMuted',
  children,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <Text variant="detail" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
