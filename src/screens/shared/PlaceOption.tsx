import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/metrics';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle?: string;
  isCurrent: boolean;
  onPress(): void;
}

/** A row that sets the current place. `children` are buttons beside it. */
export function PlaceOption({
  isCurrent,
  onPress,
  children,
  ...rowProps
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[rowProps.title, rowProps.subtitle]
          .filter(Boolean)
          .join(', ')}
        aria-selected={isCurrent}
        onPress={() => onPress()}
        style={styles.option}
      >
        <ListRow {...rowProps}>
          {isCurrent && <Icon name="checkmark-circle" size={22} color="link" />}
        </ListRow>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  option: { flex: 1 },
});
