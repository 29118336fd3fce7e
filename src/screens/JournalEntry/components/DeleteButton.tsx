import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

export function DeleteButton({ onDelete }: { onDelete(): void }): ReactNode {
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete sighting"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this sighting?"
          message="Its notes and photos will be deleted on all your phones. This can't be undone."
          confirmLabel="Delete"
          onConfirm={() => {
            setConfirming(false);
            onDelete();
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
