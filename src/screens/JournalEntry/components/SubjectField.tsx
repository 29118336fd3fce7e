import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import { phenomenonTypeSchema } from '@earthshine/domain/catalog/families';
import { MAX_SEARCH_LENGTH } from '@earthshine/domain/places/placesApi';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { TextField } from '../../../components/TextField';
import { ICON_BY_TYPE } from '../../../components/TypeIcon';
import { usePhenomenonSuggestions } from '../../../queries/journalQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';
import type { Subject } from '../../../stores/journal/entryDraft';
import { SPACING } from '../../../theme/metrics';
import { TYPE_LABELS } from '../../../utils/catalogLabels';
import { TypeChips } from '../../shared/TypeChips';

const SEARCH_DELAY_MS = 250;
const MAX_SUGGESTION_COUNT = 4;

interface SuggestionsProps {
  text: string;
  onSelect(phenomenon: PhenomenonSummary): void;
}

const Suggestions = observer(
  ({ text, onSelect }: SuggestionsProps): ReactNode => {
    const { isOnline } = useRuntime().deviceStatus;
    const [searchText] = useDebounce(text, SEARCH_DELAY_MS);
    const { phenomena, hasSearchFailed } = usePhenomenonSuggestions(searchText);
    return (
      <>
        {phenomena.length > 0 && (
          <Card>
            <SectionLabel>From the catalog</SectionLabel>
            {phenomena.slice(0, MAX_SUGGESTION_COUNT).map((phenomenon) => (
              <ListRow
                key={phenomenon.id}
                icon={ICON_BY_TYPE[phenomenon.type]}
                title={phenomenon.name}
                onPress={() => onSelect(phenomenon)}
              />
            ))}
          </Card>
        )}
        {(!isOnline || hasSearchFailed) && (
          <Banner
            icon="cloud-offline-outline"
            message="Can't search the whole catalog right now. You can save any name."
          />
        )}
      </>
    );
  },
);

interface Props {
  subject: Subject;
  errorMessage: string | null;
  onChange(changes: Partial<Subject>): void;
}

/** A name that is picked from the catalog or typed freely. */
export function SubjectField({
  subject: { name, phenomenon, customType },
  errorMessage,
  onChange,
}: Props): ReactNode {
  const [isSuggesting, setSuggesting] = useState(false);
  const text = name.trim();
  const finishTyping = (changes: Partial<Subject>): void => {
    Keyboard.dismiss();
    setSuggesting(false);
    onChange(changes);
  };
  return (
    <View style={styles.field}>
      <TextField
        label="What did you see?"
        placeholder="Search, or type any name"
        value={name}
        errorMessage={errorMessage}
        enterKeyHint="done"
        onChangeText={(newName) => {
          setSuggesting(true);
          onChange({ name: newName, phenomenon: null });
        }}
      />
      {phenomenon && (
        <IconText
          icon={ICON_BY_TYPE[phenomenon.type]}
          iconColor={phenomenon.type}
        >
          {`${TYPE_LABELS[phenomenon.type]} · from the catalog`}
        </IconText>
      )}
      {!phenomenon && text !== '' && (
        <>
          {isSuggesting && text.length <= MAX_SEARCH_LENGTH && (
            <Suggestions
              text={text}
              onSelect={(selection) =>
                finishTyping({ name: selection.name, phenomenon: selection })
              }
            />
          )}
          <TypeChips
            label="Type"
            nullLabel="No type"
            types={phenomenonTypeSchema.options}
            value={customType}
            onChange={(type) => finishTyping({ customType: type })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
