import { formatCoordinates } from '@earthshine/domain/geo/coordinates';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import {
  MAX_PLACE_NAME_LENGTH,
  placeNameSchema,
} from '@earthshine/domain/places/savedPlaceApi';
import {
  isBlankText,
  removeInvalidCharacters,
} from '@earthshine/domain/sync/userText';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconText } from '../../../components/IconText';
import { Page, PageScrollView } from '../../../components/Page';
import { PageHeader } from '../../../components/PageHeader';
import { TextField } from '../../../components/TextField';
import { useStorageWrite } from '../../../hooks/useStorageWrite';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { DiscardGuard } from '../../shared/DiscardGuard';
import { FailureBanner } from '../../shared/FailureBanner';

interface Props {
  place: NamedPlace;
  onClose(): void;
}

function describeNameError(name: string): string | null {
  if (isBlankText(name)) {
    return 'Give this place a name.';
  }
  return placeNameSchema.safeParse(name).success
    ? null
    : `Use at most ${MAX_PLACE_NAME_LENGTH} characters.`;
}

/** Names a new place, or renames or deletes a saved one. */
export function PlaceForm({ place, onClose }: Props): ReactNode {
  const { saved } = useRuntime().places;
  const { runWrite, errorMessage } = useStorageWrite();
  const [isNew] = useState(() => !saved.findPlace(place));
  const [nameText, setNameText] = useState(place.name);
  const [hasSubmitted, setSubmitted] = useState(false);
  const [isConfirming, setConfirming] = useState(false);
  const [isFinished, setFinished] = useState(false);
  const name = removeInvalidCharacters(nameText).replace(/\s+/g, ' ').trim();
  const nameError = describeNameError(name);

  // An effect, so that `DiscardGuard` is disabled first.
  useEffect(() => {
    if (isFinished) {
      onClose();
    }
  }, [isFinished, onClose]);

  const finishEditing = (): void => setFinished(true);
  const savePlace = (): void => {
    setSubmitted(true);
    if (nameError === null) {
      runWrite(() => saved.savePlace(place, name), finishEditing);
    }
  };
  const deletePlace = (): void => {
    setConfirming(false);
    runWrite(() => saved.deletePlace(place), finishEditing);
  };

  return (
    <Page>
      <PageHeader title={isNew ? 'New place' : 'Edit place'}>
        <Button variant="link" label="Cancel" onPress={onClose} />
      </PageHeader>
      <PageScrollView>
        <TextField
          label="Name"
          value={nameText}
          onChangeText={setNameText}
          onSubmitEditing={savePlace}
          errorMessage={hasSubmitted || name !== '' ? nameError : null}
          autoFocus={isNew}
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="done"
        />
        <IconText icon="location-outline">{formatCoordinates(place)}</IconText>
        <FailureBanner message={errorMessage} />
        <Button label="Save" onPress={savePlace} />
        {!isNew && (
          <Button
            variant="danger"
            label="Delete place"
            icon="trash-outline"
            onPress={() => setConfirming(true)}
          />
        )}
      </PageScrollView>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${place.name}?`}
          message="Sightings you logged there stay in your journal."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={deletePlace}
          onCancel={() => setConfirming(false)}
        />
      )}
      <DiscardGuard isEnabled={!isFinished && nameText !== place.name} />
    </Page>
  );
}
