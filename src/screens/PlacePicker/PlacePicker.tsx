import type { Territory } from '@earthshine/domain/catalog/searchApi';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { type ReactNode, useState } from 'react';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { useBackButton } from '../../hooks/useBackButton';
import { MapPointPicker } from './components/MapPointPicker';
import { PlaceSearch } from './components/PlaceSearch';

interface Props {
  /** Says why a place is needed. */
  notice?: string | null;
  onSelect(place: NamedPlace): void;
  /** When set, the search also offers countries and regions. */
  onSelectTerritory?(territory: Territory): void;
  onBack(): void;
}

/** A full page that picks a place by search or on the map. */
export function PlacePicker({
  notice,
  onSelect,
  onSelectTerritory,
  onBack,
}: Props): ReactNode {
  const [isMapShown, setMapShown] = useState(false);
  const [searchText, setSearchText] = useState('');
  const goBack = (): void => (isMapShown ? setMapShown(false) : onBack());
  useBackButton(goBack);

  return (
    <Page>
      <PageHeader
        title={isMapShown ? 'Pick a point' : 'Choose a place'}
        onBack={goBack}
      />
      {isMapShown ? (
        <MapPointPicker onSelect={onSelect} />
      ) : (
        <PlaceSearch
          notice={notice}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onSelect={onSelect}
          onSelectTerritory={onSelectTerritory}
          onOpenMap={() => setMapShown(true)}
        />
      )}
    </Page>
  );
}
