import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';

interface Props {
  isDragMode: boolean;
  onChange(isDragMode: boolean): void;
}

/** Any drag starts drag mode, so the button that ends it is prominent. */
export function DragModeButton({ isDragMode, onChange }: Props): ReactNode {
  return isDragMode ? (
    <Button
      icon="compass-outline"
      label="Follow the phone"
      onPress={() => onChange(false)}
    />
  ) : (
    <IconButton
      icon="hand-left-outline"
      label="Drag to look around"
      onPress={() => onChange(true)}
    />
  );
}
