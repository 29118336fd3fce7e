import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, SelectableChip } from './Chip';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A labelled choice of exactly one option. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="bodyStrong">{label}</Text>
      <ChipGroup>
        {options.map((option) => (
          <SelectableChip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
