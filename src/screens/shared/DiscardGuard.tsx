import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';

interface Props {
  isEnabled: boolean;
  onDiscard?(): void;
}

/** Asks before any navigation removes the screen. */
export function DiscardGuard({ isEnabled, onDiscard }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard your changes?"
        message="What you entered hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
