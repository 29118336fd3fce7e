import { compareStructural } from 'mobx';
import { z } from 'zod';
import { type EntryDraft, entryDraftSchema, toDraft } from './entryDraft';
import { type EntryContent, listPhotos } from './journalEntry';
import { type Photo, photoSchema } from './photo';

/** Everything that the editor needs to reopen. */
export const editorStateSchema = z.object({
  entryId: z.string(),
  draft: entryDraftSchema,
  addedPhotos: z.array(photoSchema),
  removedPhotoIds: z.array(z.string()),
  /** The entry without the user's changes. It outlives a deletion by another device. */
  baseDraft: entryDraftSchema,
  basePhotos: z.array(photoSchema),
});
export type EditorState = z.infer<typeof editorStateSchema>;

/** The fields of a group depend on each other, so they come from one version. */
const FIELD_GROUPS: (keyof EntryDraft)[][] = [
  ['name', 'phenomenon', 'customType'],
  ['time', 'isNow', 'timeZoneRules', 'lat', 'lon', 'placeName'],
  ['notes'],
  ['rating'],
];

export function createEditorState(
  entryId: string,
  draft: EntryDraft,
): EditorState {
  return {
    entryId,
    draft,
    addedPhotos: [],
    removedPhotoIds: [],
    baseDraft: draft,
    basePhotos: [],
  };
}

function listEditedFields({
  draft,
  baseDraft,
}: EditorState): (keyof EntryDraft)[] {
  return FIELD_GROUPS.filter((fields) =>
    fields.some((field) => !compareStructural(draft[field], baseDraft[field])),
  ).flat();
}

export function hasUnsavedChanges(state: EditorState): boolean {
  return (
    listEditedFields(state).length > 0 ||
    state.addedPhotos.length > 0 ||
    state.basePhotos.some(({ id }) => state.removedPhotoIds.includes(id))
  );
}

/** Applies the user's changes to `content`, the entry's current version. */
export function rebaseState(
  state: EditorState,
  content: EntryContent | undefined,
): EditorState {
  if (!content) {
    return state;
  }
  const baseDraft = toDraft(content);
  const edits = listEditedFields(state).map((field) => [
    field,
    state.draft[field],
  ]);
  return {
    ...state,
    draft: { ...baseDraft, ...Object.fromEntries(edits) },
    // `content` already has them when the app ended just after a save.
    addedPhotos: state.addedPhotos.filter(
      ({ id }) => !content.photos.some((photo) => photo.id === id),
    ),
    baseDraft,
    basePhotos: listPhotos(content),
  };
}

export function listEditorPhotos({
  basePhotos,
  addedPhotos,
  removedPhotoIds,
}: EditorState): Photo[] {
  return [
    ...basePhotos.filter(({ id }) => !removedPhotoIds.includes(id)),
    ...addedPhotos,
  ];
}

export function addEditorPhotos(
  state: EditorState,
  photos: Photo[],
): EditorState {
  return { ...state, addedPhotos: [...state.addedPhotos, ...photos] };
}

export function removeEditorPhoto(
  state: EditorState,
  photoId: string,
): EditorState {
  return {
    ...state,
    addedPhotos: state.addedPhotos.filter(({ id }) => id !== photoId),
    removedPhotoIds: [...state.removedPhotoIds, photoId],
  };
}
