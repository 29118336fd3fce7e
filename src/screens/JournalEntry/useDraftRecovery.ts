import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Reopens the editor at launch if the app ended with unsaved changes. Call it inside a screen, where navigation is ready. */
export function useDraftRecovery(): void {
  const navigation = useNavigation();
  const { drafts } = useRuntime().journal;
  useEffect(() => {
    const latestDraft = drafts.listVisibleDrafts().pop();
    if (latestDraft) {
      navigation.navigate('Tabs', { screen: 'Journal' });
      navigation.navigate('JournalEntry', { entryId: latestDraft.entryId });
    }
  }, [navigation, drafts]);
}
