import type { PhenomenonType } from '@earthshine/domain/catalog/families';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, SelectableChip } from '../../components/Chip';
import { ICON_BY_TYPE } from '../../components/TypeIcon';
import { TYPE_LABELS } from '../../utils/catalogLabels';

interface Props {
  label: string;
  /** The label of the chip that selects no type. */
  nullLabel: string;
  types: PhenomenonType[];
  value: PhenomenonType | null;
  onChange(type: PhenomenonType | null): void;
}

export function TypeChips({
  label,
  nullLabel,
  types,
  value,
  onChange,
}: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipGroup>
        {[null, ...types].map((type) => (
          <SelectableChip
            key={String(type)}
            role="radio"
            label={type ? TYPE_LABELS[type] : nullLabel}
            icon={type ? ICON_BY_TYPE[type] : undefined}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
