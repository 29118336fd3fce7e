import {
  type PhenomenonType,
  phenomenonTypeSchema,
} from '@earthshine/domain/catalog/families';
import { groupItems } from '@earthshine/domain/utils/groupItems';
import { useScrollToTop } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useRef,
  useState,
} from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { usePageContentStyle } from '../../../components/Page';
import { SectionLabel } from '../../../components/SectionLabel';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/AppServices';
import {
  getSightingType,
  type JournalEntry,
} from '../../../stores/journal/journalEntry';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { TypeChips } from '../../shared/TypeChips';
import { type JournalRow, listJournalRows } from '../journalRows';
import { EntryCard } from './EntryCard';

function renderRow({ item }: { item: JournalRow }): ReactElement {
  return typeof item === 'string' ? (
    <SectionLabel>{item}</SectionLabel>
  ) : (
    <EntryCard entry={item} />
  );
}

/** `children` head the list. */
export function EntryList({
  entries,
  children,
}: PropsWithChildren<{ entries: JournalEntry[] }>): ReactNode {
  const { journal } = useRuntime();
  const { locale } = useServices();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<JournalRow>>(null);
  useScrollToTop(listRef);
  const refresh = useMutation({ mutationFn: () => journal.syncEntries() });

  const [selectedType, setSelectedType] = useState<PhenomenonType | null>(null);
  // The filter must not hide a sighting that was just saved.
  const [entryCount, setEntryCount] = useState(entries.length);
  if (entries.length !== entryCount) {
    setEntryCount(entries.length);
    if (entries.length > entryCount) {
      setSelectedType(null);
    }
  }
  const entriesByType = groupItems(entries, ({ content }) =>
    getSightingType(content),
  );
  // The filter has no effect once the last entry of its type is deleted.
  const filteredEntries = selectedType && entriesByType.get(selectedType);

  return (
    <FlatList
      ref={listRef}
      testID="journal-list"
      data={listJournalRows(filteredEntries ?? entries, locale)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={renderRow}
      contentContainerStyle={usePageContentStyle()}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.mutate}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {entriesByType.size > 1 && (
            <TypeChips
              label="Filter by type"
              nullLabel="All"
              types={phenomenonTypeSchema.options.filter((type) =>
                entriesByType.has(type),
              )}
              value={filteredEntries ? selectedType : null}
              onChange={setSelectedType}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
