import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '../utils/describeError';
import { Text } from './Text';

/** Shows `message` and announces it, which the alert role does only on the web. */
export function ErrorMessage({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text variant="detail" color="danger" role="alert">
      {message}
    </Text>
  );
}

/** Says why an action failed. Renders nothing while `error` is null. */
export function ErrorText({ error }: { error: Error | null }): ReactNode {
  return error && <ErrorMessage message={describeError(error)} />;
}
