import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import {
  type CatalogFilters,
  describeCategoryFilters,
  describeLocationFilter,
  describeMonthFilter,
  NO_LOCATION_FILTER,
} from '../../../utils/catalogFilters';

interface FilterButtonProps {
  name: string;
  icon: IconName;
  /** Empty while the filter is not set. */
  value: string;
  onPress(): void;
  onClear(): void;
}

function FilterButton({
  name,
  icon,
  value,
  onPress,
  onClear,
}: FilterButtonProps): ReactNode {
  const styles = useStyles();
  if (value === '') {
    return (
      <Touchable
        aria-label={name}
        onPress={onPress}
        style={[styles.button, styles.inactive]}
      >
        <Icon name={icon} size={18} />
        <Text variant="bodyStrong">{name}</Text>
      </Touchable>
    );
  }
  return (
    <View style={[styles.button, styles.active]}>
      <Touchable
        aria-label={`${name}: ${value}`}
        onPress={onPress}
        style={styles.value}
      >
        <Text variant="bodyStrong" color="primaryButtonText">
          {value}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Remove ${value}`}
        onPress={onClear}
        style={styles.clearButton}
      >
        <Icon name="close" color="primaryButtonText" />
      </Touchable>
    </View>
  );
}

interface Props {
  filters: CatalogFilters;
  onChange(changes: Partial<CatalogFilters>): void;
  onOpenSheet(): void;
  onOpenPlacePicker(): void;
}

export function FilterBar({
  filters,
  onChange,
  onOpenSheet,
  onOpenPlacePicker,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <FilterButton
        name="Where"
        icon="location-outline"
        value={describeLocationFilter(filters)}
        onPress={onOpenPlacePicker}
        onClear={() => onChange(NO_LOCATION_FILTER)}
      />
      <FilterButton
        name="When"
        icon="calendar-outline"
        value={describeMonthFilter(filters)}
        onPress={onOpenSheet}
        onClear={() => onChange({ months: null })}
      />
      <FilterButton
        name="What"
        icon="options-outline"
        value={describeCategoryFilters(filters)}
        onPress={onOpenSheet}
        onClear={() => onChange({ types: [], rarities: [] })}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  inactive: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.secondaryButton,
  },
  active: { backgroundColor: colors.primaryButton },
  value: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
  },
  clearButton: { padding: SPACING.md },
}));
