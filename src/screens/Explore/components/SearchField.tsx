import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';

interface Props {
  text: string;
  onChangeText(text: string): void;
  onFinish(): void;
  onClear(): void;
}

export function SearchField({
  text,
  onChangeText,
  onFinish,
  onClear,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        aria-label="Search phenomena"
        placeholder="Whales, or Kenya in July"
        value={text}
        onChangeText={onChangeText}
        onBlur={onFinish}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primaryButton}
        style={styles.input}
      />
      {text !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon name="close-circle-outline" color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
    fontSize: 16,
  },
  clearButton: { padding: SPACING.md },
}));
