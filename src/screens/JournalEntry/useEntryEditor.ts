import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { StackParams } from '../../navigation/routes';
import { useDraftZoneRules } from '../../queries/journalQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/AppServices';
import {
  createEditorState,
  type EditorState,
  hasUnsavedChanges,
  rebaseState,
} from '../../stores/journal/editorState';
import {
  createDraft,
  type EntryDraft,
  setDraftPlace,
  setDraftZoneRules,
  toSighting,
} from '../../stores/journal/entryDraft';
import { type DraftPhotos, useDraftPhotos } from './useDraftPhotos';
import { useDefaultPlace } from './useSightingPlace';

type Params = StackParams['JournalEntry'];

interface EntryEditor {
  entryId: string;
  isNew: boolean;
  /** True when it opened with the unsaved changes of a stored draft. */
  isRestored: boolean;
  /** True once its user has signed out, or another has signed in. */
  hasAccountChanged: boolean;
  draft: EntryDraft;
  setDraft(update: (current: EntryDraft) => EntryDraft): void;
  discardDraft(): void;
  draftPhotos: DraftPhotos;
  hasChanges: boolean;
  /** True once the entry is saved or deleted. */
  isFinished: boolean;
  saving: UseMutationResult<void, Error, void>;
  deletion: UseMutationResult<void, Error, void>;
}

/** Returns the entry's stored draft, or else a state without changes. */
function useInitialState(params: Params): EditorState {
  const { drafts } = useRuntime().journal;
  const { clock, locale } = useServices();
  const defaultPlace = useDefaultPlace();
  const [initialState] = useState(
    () =>
      drafts
        .listVisibleDrafts()
        .find(({ entryId }) => entryId === params?.entryId) ??
      createEditorState(
        params?.entryId ?? createUuid(),
        setDraftPlace(
          createDraft(clock.getTime(), params?.subject),
          defaultPlace,
          locale,
        ),
      ),
  );
  return initialState;
}

/** Call it in an `observer`. */
export function useEntryEditor(params: Params): EntryEditor {
  const { journal } = useRuntime();
  const { locale } = useServices();
  const initialState = useInitialState(params);
  const { entryId } = initialState;
  const content = journal.entries.find(({ id }) => id === entryId)?.content;
  const [isNew] = useState(!content);
  const [accountId] = useState(journal.accountId);
  const hasAccountChanged = accountId !== journal.accountId;

  const [state, setState] = useState(() => rebaseState(initialState, content));
  const [baseContent, setBaseContent] = useState(content);
  if (content !== baseContent) {
    setBaseContent(content);
    setState((current) => rebaseState(current, content));
  }
  const draftPhotos = useDraftPhotos(state, setState);

  const fetchedRules = useDraftZoneRules(state).data;
  const draftRules = state.draft.timeZoneRules;
  useEffect(() => {
    if (fetchedRules && fetchedRules !== draftRules) {
      setState((current) => ({
        ...current,
        draft: setDraftZoneRules(current.draft, fetchedRules, locale),
      }));
    }
  }, [fetchedRules, draftRules, locale]);

  const saving = useMutation({
    mutationFn: async () => {
      // An unchanged draft must not replace an edit from another device.
      if (hasUnsavedChanges(state) || !content) {
        await journal.saveEntry(
          entryId,
          toSighting(state.draft, locale),
          state,
        );
      }
    },
  });
  const deletion = useMutation({
    mutationFn: () => journal.deleteEntry(entryId),
  });
  const isFinished = saving.isSuccess || deletion.isSuccess;

  // An open picker counts, because Android often ends the app behind the camera.
  const hasChanges =
    !isFinished && (hasUnsavedChanges(state) || draftPhotos.picking.isPending);
  useEffect(() => {
    if (hasAccountChanged) {
      return;
    }
    if (hasChanges) {
      journal.drafts.saveDraft(state);
    } else {
      journal.drafts.removeDraft(state.entryId);
    }
  }, [journal, state, hasChanges, hasAccountChanged]);

  return {
    entryId,
    isNew,
    isRestored: hasUnsavedChanges(initialState),
    hasAccountChanged,
    draft: state.draft,
    setDraft: (update) =>
      setState((current) => ({ ...current, draft: update(current.draft) })),
    discardDraft: () => journal.drafts.removeDraft(entryId),
    draftPhotos,
    hasChanges,
    isFinished,
    saving,
    deletion,
  };
}
