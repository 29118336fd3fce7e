import type { Territory } from '@earthshine/domain/catalog/searchApi';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { MAX_SEARCH_LENGTH } from '@earthshine/domain/places/placesApi';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { PageScrollView } from '../../../components/Page';
import { TextField } from '../../../components/TextField';
import { PlaceResults } from './PlaceResults';
import { SavedPlacesCard } from './SavedPlacesCard';

const SEARCH_DELAY_MS = 200;

interface Props {
  notice?: string | null;
  searchText: string;
  onSearchTextChange(searchText: string): void;
  onSelect(place: NamedPlace): void;
  onSelectTerritory?(territory: Territory): void;
  onOpenMap(): void;
}

export function PlaceSearch({
  notice,
  searchText,
  onSearchTextChange,
  onSelect,
  onSelectTerritory,
  onOpenMap,
}: Props): ReactNode {
  const [submittedText] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const isTooLong = submittedText.length > MAX_SEARCH_LENGTH;
  return (
    <PageScrollView>
      {notice ? <Banner icon="location-outline" message={notice} /> : null}
      <TextField
        label={onSelectTerritory ? 'Country, region or town' : 'Town or city'}
        placeholder={
          onSelectTerritory
            ? 'Kenya, Alaska or Tromsø'
            : 'Tromsø, or Portland, Maine'
        }
        value={searchText}
        onChangeText={onSearchTextChange}
        errorMessage={
          isTooLong ? `Use at most ${MAX_SEARCH_LENGTH} characters.` : null
        }
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
      />
      {submittedText !== '' && !isTooLong && (
        <PlaceResults
          searchText={submittedText}
          onSelect={onSelect}
          onSelectTerritory={onSelectTerritory}
        />
      )}
      <Button
        variant="secondary"
        label="Pick a point on the map"
        icon="map-outline"
        onPress={onOpenMap}
      />
      {submittedText === '' && <SavedPlacesCard onSelect={onSelect} />}
    </PageScrollView>
  );
}
