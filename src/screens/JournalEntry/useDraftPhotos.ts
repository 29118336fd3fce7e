import { MAX_PHOTOS_PER_ENTRY } from '@earthshine/domain/journal/photoApi';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { PhotoSource } from '../../services/journalServices';
import {
  addEditorPhotos,
  type EditorState,
  listEditorPhotos,
  removeEditorPhoto,
} from '../../stores/journal/editorState';
import type { PhotoImport } from '../../stores/journal/LocalPhotos';
import type { Photo } from '../../stores/journal/photo';

export interface DraftPhotos {
  photos: Photo[];
  picking: UseMutationResult<PhotoImport, Error, PhotoSource>;
  removePhoto(photoId: string): void;
}

/** Edits the photos of `state`, and keeps their files until unmount. */
export function useDraftPhotos(
  state: EditorState,
  updateState: (update: (current: EditorState) => EditorState) => void,
): DraftPhotos {
  const localPhotos = useRuntime().journal.photos;
  const [draftKey] = useState(() => Symbol('draft'));
  useEffect(
    () =>
      state.basePhotos.forEach(({ id }) =>
        localPhotos.retainFile(draftKey, id),
      ),
    [localPhotos, draftKey, state.basePhotos],
  );
  useEffect(
    () => () => localPhotos.releaseDraft(draftKey),
    [localPhotos, draftKey],
  );

  const photos = listEditorPhotos(state);
  const picking = useMutation({
    mutationFn: (source: PhotoSource) =>
      localPhotos.pickPhotos(
        draftKey,
        source,
        MAX_PHOTOS_PER_ENTRY - photos.length,
      ),
    onSuccess: (result) =>
      updateState((current) => addEditorPhotos(current, result.photos)),
  });

  return {
    photos,
    picking,
    removePhoto: (photoId) => {
      updateState((current) => removeEditorPhoto(current, photoId));
      // Clears the message about the limit of photos.
      if (!picking.isPending) {
        picking.reset();
      }
    },
  };
}
