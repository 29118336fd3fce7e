import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { describeError } from '../utils/describeError';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows `message` and announces it, which the alert role does only on the web. */
export function ErrorMessage({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={styles.row}>
      {/* In red light, only the icon distinguishes an error from other text. */}
      <Icon name="alert-circle-outline" color="danger" />
      <Text variant="detail" color="danger" role="alert" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

/** Says why an action failed. Renders nothing while `error` is null. */
export function ErrorText({ error }: { error: Error | null }): ReactNode {
  return error && <ErrorMessage message={describeError(error)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
