import { phenomenonTypeSchema } from '@earthshine/domain/catalog/families';
import { raritySchema } from '@earthshine/domain/catalog/phenomenon';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipGroup, SelectableChip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { RadiusSlider } from '../../../components/RadiusSlider';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { ICON_BY_TYPE } from '../../../components/TypeIcon';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  type CatalogFilters,
  describeLocationFilter,
} from '../../../utils/catalogFilters';
import { RARITY_LABELS, TYPE_LABELS } from '../../../utils/catalogLabels';
import { MonthRangePicker } from './MonthRangePicker';

interface Props {
  initialFilters: CatalogFilters;
  onClose(changes: Partial<CatalogFilters>): void;
  onOpenPlacePicker(changes: Partial<CatalogFilters>): void;
}

/** The result is sorted, so that equal selections share a cached search. */
function toggleValue<Value extends string>(
  values: Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value].sort();
}

/** Reports its changes when it closes, so that only the final choice is searched and cached. */
export const FilterSheet = observer(
  ({ initialFilters, onClose, onOpenPlacePicker }: Props): ReactNode => {
    const formatter = useFormatter();
    const [changes, setChanges] = useState<Partial<CatalogFilters>>({});
    const filters = { ...initialFilters, ...changes };
    const closeSheet = (): void => onClose(changes);
    return (
      <Sheet
        title="Filters"
        footer={<Button label="Show results" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <ListRow
          title="Place"
          value={describeLocationFilter(filters) || 'Anywhere'}
          onPress={() => onOpenPlacePicker(changes)}
        />
        {filters.place && (
          <RadiusSlider
            label="Within"
            radiusKm={filters.radiusKm}
            formatter={formatter}
            onChange={(radiusKm) => setChanges({ ...changes, radiusKm })}
          />
        )}
        <MonthRangePicker
          range={filters.months}
          onChange={(months) => setChanges({ ...changes, months })}
        />
        <View>
          <Text variant="bodyStrong">Type</Text>
          <ChipGroup>
            {phenomenonTypeSchema.options.map((type) => (
              <SelectableChip
                key={type}
                role="checkbox"
                label={TYPE_LABELS[type]}
                icon={ICON_BY_TYPE[type]}
                isSelected={filters.types.includes(type)}
                onPress={() =>
                  setChanges({
                    ...changes,
                    types: toggleValue(filters.types, type),
                  })
                }
              />
            ))}
          </ChipGroup>
        </View>
        <View>
          <Text variant="bodyStrong">How rare</Text>
          <ChipGroup>
            {raritySchema.options.map((rarity) => (
              <SelectableChip
                key={rarity}
                role="checkbox"
                label={RARITY_LABELS[rarity]}
                isSelected={filters.rarities.includes(rarity)}
                onPress={() =>
                  setChanges({
                    ...changes,
                    rarities: toggleValue(filters.rarities, rarity),
                  })
                }
              />
            ))}
          </ChipGroup>
        </View>
      </Sheet>
    );
  },
);
