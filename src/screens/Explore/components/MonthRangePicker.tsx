import {
  listMonthsInRange,
  type MonthRange,
} from '@earthshine/domain/time/monthRange';
import { getMonthName, MONTHS } from '@earthshine/domain/time/months';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import {
  applyMonthPress,
  getShortMonthName,
} from '../../../utils/catalogFilters';

interface Props {
  range: MonthRange | null;
  onChange(range: MonthRange | null): void;
}

function describeSelection(range: MonthRange | null): string {
  if (!range) {
    return 'Any time of year';
  }
  const firstName = getMonthName(range.fromMonth);
  return range.fromMonth === range.toMonth
    ? `${firstName}. Tap an end month for a range.`
    : `${firstName} to ${getMonthName(range.toMonth)}`;
}

export function MonthRangePicker({ range, onChange }: Props): ReactNode {
  const styles = useStyles();
  const selectedMonths = range ? listMonthsInRange(range) : [];
  return (
    <View>
      <Text variant="bodyStrong">Months</Text>
      <Text variant="detail" color="textMuted" aria-live="polite">
        {describeSelection(range)}
      </Text>
      <View style={styles.grid}>
        {MONTHS.map((month) => {
          const isSelected = selectedMonths.includes(month);
          return (
            <Touchable
              key={month}
              role="checkbox"
              aria-label={getMonthName(month)}
              aria-checked={isSelected}
              onPress={() => onChange(applyMonthPress(range, month))}
              style={[styles.month, isSelected && styles.selected]}
            >
              <Text
                variant={isSelected ? 'bodyStrong' : 'detail'}
                color={isSelected ? 'primaryButtonText' : 'text'}
                maxFontSizeMultiplier={1.4}
              >
                {getShortMonthName(month)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginVertical: SPACING.sm,
  },
  month: {
    flexGrow: 1,
    flexBasis: '15%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primaryButton },
}));
