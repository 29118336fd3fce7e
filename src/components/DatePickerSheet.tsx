import { type ReactNode, useState } from 'react';
import type { DatePickerProps } from '../services/nativeViews';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { ThemedDatePicker } from './ThemedDatePicker';

interface Props extends Omit<DatePickerProps, 'isDark' | 'onChange'> {
  onConfirm(time: number): void;
  onClose(): void;
}

export function DatePickerSheet({
  time,
  onConfirm,
  onClose,
  ...pickerProps
}: Props): ReactNode {
  const [draftTime, setDraftTime] = useState(time);
  return (
    <Sheet title={pickerProps.label} onClose={onClose}>
      <ThemedDatePicker
        {...pickerProps}
        time={draftTime}
        onChange={setDraftTime}
      />
      <Button
        label="Done"
        onPress={() => {
          onConfirm(draftTime);
          onClose();
        }}
      />
    </Sheet>
  );
}
