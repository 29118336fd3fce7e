import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { ErrorMessage } from './ErrorText';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  errorMessage?: string | null;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="bodyStrong" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primaryButton}
        style={[styles.input, errorMessage ? styles.invalid : null, style]}
        {...inputProps}
      />
      {errorMessage ? <ErrorMessage message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  invalid: { borderColor: colors.danger },
}));
