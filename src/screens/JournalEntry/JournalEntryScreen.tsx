import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage, ErrorText } from '../../components/ErrorText';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/AppServices';
import {
  type EntryDraft,
  setDraftPlace,
  setDraftTime,
} from '../../stores/journal/entryDraft';
import {
  findInvalidField,
  validateDraft,
} from '../../stores/journal/validateDraft';
import { SPACING } from '../../theme/metrics';
import { PlacePicker } from '../PlacePicker/PlacePicker';
import { DiscardGuard } from '../shared/DiscardGuard';
import { DateTimeRows } from './components/DateTimeRows';
import { DeleteButton } from './components/DeleteButton';
import { NotesField } from './components/NotesField';
import { PhotoCard } from './components/PhotoCard';
import { PlaceRow } from './components/PlaceRow';
import { RatingRow } from './components/RatingRow';
import { SubjectField } from './components/SubjectField';
import { useEntryEditor } from './useEntryEditor';

export const JournalEntryScreen = observer(
  ({ navigation, route }: StackScreenProps<'JournalEntry'>): ReactNode => {
    const { clock, locale } = useServices();
    const {
      entryId,
      isNew,
      isRestored,
      hasAccountChanged,
      draft,
      setDraft,
      discardDraft,
      draftPhotos,
      hasChanges,
      isFinished,
      saving,
      deletion,
    } = useEntryEditor(route.params);
    const [isPlacePickerShown, setPlacePickerShown] = useState(false);
    const [hasPressedSave, setPressedSave] = useState(false);
    const errors = validateDraft(draft, clock.getTime());
    const invalidField = findInvalidField(errors);
    const writeError = saving.error ?? deletion.error;
    const isRefused = hasPressedSave && invalidField !== undefined;

    // An effect, so that `DiscardGuard` is disabled first. Without focus, `goBack` would close the screen above.
    const shouldClose = useIsFocused() && (isFinished || hasAccountChanged);
    useEffect(() => {
      if (shouldClose) {
        navigation.goBack();
      }
    }, [shouldClose, navigation]);
    // On iOS, the edge swipe would close the editor instead of the picker.
    useEffect(
      () => navigation.setOptions({ gestureEnabled: !isPlacePickerShown }),
      [navigation, isPlacePickerShown],
    );
    if (hasAccountChanged) {
      return null;
    }

    const updateDraft = (changes: Partial<EntryDraft>): void =>
      setDraft((current) => ({ ...current, ...changes }));
    const selectPlace = (place: NamedPlace | null): void => {
      setDraft((current) => setDraftPlace(current, place, locale));
      setPlacePickerShown(false);
    };
    const saveDraft = (): void => {
      Keyboard.dismiss();
      setPressedSave(true);
      if (!invalidField) {
        saving.mutate();
      }
    };

    const form = (
      <Page>
        <PageHeader
          title={isNew ? 'New sighting' : 'Sighting'}
          onBack={navigation.goBack}
        >
          <Button
            label="Save"
            isDisabled={draftPhotos.picking.isPending || isFinished}
            isBusy={saving.isPending}
            onPress={saveDraft}
          />
        </PageHeader>
        {(writeError || isRefused) && (
          <View style={styles.error}>
            <ErrorText error={writeError} />
            {isRefused && (
              <ErrorMessage
                message={`Not saved yet. Check the ${invalidField}.`}
              />
            )}
          </View>
        )}
        <PageScrollView>
          {isRestored && (
            <Banner
              icon="create-outline"
              message="You hadn't saved this yet, so here's what you entered."
            />
          )}
          <SubjectField
            subject={draft}
            errorMessage={hasPressedSave ? errors.name : null}
            onChange={updateDraft}
          />
          <Card>
            <DateTimeRows
              draft={draft}
              errorMessage={errors.time}
              onChange={(time) =>
                setDraft((current) => setDraftTime(current, time, locale))
              }
            />
            <PlaceRow
              placeName={draft.placeName}
              onChange={selectPlace}
              onOpenPicker={() => setPlacePickerShown(true)}
            />
            <RatingRow
              rating={draft.rating}
              onChange={(rating) => updateDraft({ rating })}
            />
          </Card>
          <PhotoCard entryId={entryId} draftPhotos={draftPhotos} />
          <NotesField
            notes={draft.notes}
            errorMessage={errors.notes}
            onChange={(notes) => updateDraft({ notes })}
          />
          {!isNew && <DeleteButton onDelete={deletion.mutate} />}
        </PageScrollView>
      </Page>
    );
    return (
      <>
        {isPlacePickerShown ? (
          <PlacePicker
            onSelect={selectPlace}
            onBack={() => setPlacePickerShown(false)}
          />
        ) : (
          form
        )}
        <DiscardGuard isEnabled={hasChanges} onDiscard={discardDraft} />
      </>
    );
  },
);

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
