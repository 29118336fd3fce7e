import { MAX_SEARCH_LENGTH } from '@earthshine/domain/places/placesApi';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ErrorMessage } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { SPACING } from '../../theme/metrics';
import {
  type CatalogFilters,
  EMPTY_FILTERS,
  hasAnyFilter,
  NO_LOCATION_FILTER,
} from '../../utils/catalogFilters';
import { PlacePicker } from '../PlacePicker/PlacePicker';
import { HeaderActions } from '../shared/HeaderActions';
import { FilterBar } from './components/FilterBar';
import { FilterSheet } from './components/FilterSheet';
import { HighlightList } from './components/HighlightList';
import { ResultList } from './components/ResultList';
import { ResultMap } from './components/ResultMap';
import { SavePlaceButton } from './components/SavePlaceButton';
import { SearchField } from './components/SearchField';
import { useCatalogFilters } from './useCatalogFilters';

type Editor = 'sheet' | 'placePicker';

export const ExploreScreen = observer((): ReactNode => {
  const {
    filters,
    inputText,
    isTyping,
    typeText,
    finishTyping,
    updateFilters,
  } = useCatalogFilters();
  const navigation = useNavigation();
  const [editor, setEditor] = useState<Editor | null>(null);
  const [isMapShown, setMapShown] = useState(false);

  const clearFilters = (): void => updateFilters(EMPTY_FILTERS);
  const openEditor = (name: Editor): void => {
    Keyboard.dismiss();
    setEditor(name);
  };
  const closeEditor = (changes: Partial<CatalogFilters>): void => {
    updateFilters(changes);
    setEditor(null);
  };

  if (editor === 'placePicker') {
    return (
      <PlacePicker
        onSelect={(place) => closeEditor({ place, territory: null })}
        onSelectTerritory={(territory) =>
          closeEditor({ ...NO_LOCATION_FILTER, territory })
        }
        onBack={() => setEditor(null)}
      />
    );
  }
  const list = hasAnyFilter(filters) ? (
    <ResultList
      filters={filters}
      isTyping={isTyping}
      onOpenItem={finishTyping}
      onClearFilters={clearFilters}
    />
  ) : (
    <HighlightList onSearch={updateFilters} />
  );
  return (
    <Page>
      <PageHeader title="Explore">
        <IconButton
          icon="bookmark-outline"
          label="Trip list"
          onPress={() => navigation.navigate('TripList')}
        />
        <HeaderActions />
      </PageHeader>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField
            text={inputText}
            onChangeText={typeText}
            onFinish={finishTyping}
            onClear={() => updateFilters({ text: '' })}
          />
          <IconButton
            icon={isMapShown ? 'list-outline' : 'map-outline'}
            label={isMapShown ? 'Show list' : 'Show map'}
            onPress={() => setMapShown(!isMapShown)}
          />
        </View>
        {inputText.trim().length > MAX_SEARCH_LENGTH && (
          <ErrorMessage
            message={`Use at most ${MAX_SEARCH_LENGTH} characters.`}
          />
        )}
        <FilterBar
          filters={filters}
          onChange={updateFilters}
          onOpenSheet={() => openEditor('sheet')}
          onOpenPlacePicker={() => openEditor('placePicker')}
        />
        {filters.place && <SavePlaceButton place={filters.place} />}
      </View>
      {isMapShown ? (
        <ResultMap
          filters={filters}
          onClearFilters={clearFilters}
          onShowList={() => setMapShown(false)}
        />
      ) : (
        list
      )}
      {editor === 'sheet' && (
        <FilterSheet
          initialFilters={filters}
          onClose={closeEditor}
          onOpenPlacePicker={(changes) => {
            updateFilters(changes);
            openEditor('placePicker');
          }}
        />
      )}
    </Page>
  );
});

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
