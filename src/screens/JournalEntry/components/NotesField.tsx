import { MAX_NOTES_LENGTH } from '@earthshine/domain/journal/journalApi';
import { countCharacters } from '@earthshine/domain/sync/userText';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../theme/metrics';

interface Props {
  notes: string;
  errorMessage: string | null;
  onChange(notes: string): void;
}

/** It has no `maxLength`, which would silently cut off pasted text. */
export function NotesField({
  notes,
  errorMessage,
  onChange,
}: Props): ReactNode {
  return (
    <View>
      <TextField
        label="Notes"
        placeholder="What was it like?"
        multiline
        // iOS then scrolls the page to keep the caret above the keyboard.
        scrollEnabled={false}
        value={notes}
        errorMessage={errorMessage}
        onChangeText={onChange}
        style={styles.input}
      />
      <Text variant="caption" color="textMuted" style={styles.count}>
        {countCharacters(notes).toLocaleString('en-US')} of{' '}
        {MAX_NOTES_LENGTH.toLocaleString('en-US')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 112, verticalAlign: 'top' },
  count: { marginTop: SPACING.xs, textAlign: 'right' },
});
