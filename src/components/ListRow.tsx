import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

/** One row of a card. `children` is a control on the right. */
export function ListRow({
  title,
  subtitle,
  icon,
  value,
  onPress,
  children,
}: Props): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color="textMuted" />}
      <View style={styles.titles}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text variant="detail" color="textMuted" style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
