import { roundRadiusKm } from '@earthshine/domain/geo/radius';
import { MAX_SEARCH_LENGTH } from '@earthshine/domain/places/placesApi';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useRuntime } from '../../runtime/RuntimeContext';
import { type CatalogFilters, EMPTY_FILTERS } from '../../utils/catalogFilters';

const SEARCH_DELAY_MS = 250;

interface CatalogFilterState {
  filters: CatalogFilters;
  /** The content of the search field. `filters.text` follows it after a delay, unless it is too long. */
  inputText: string;
  /** True from a keystroke until `finishTyping` or `updateFilters`. */
  isTyping: boolean;
  typeText(text: string): void;
  finishTyping(): void;
  updateFilters(changes: Partial<CatalogFilters>): void;
}

/** Call it in an `observer`. */
export function useCatalogFilters(): CatalogFilterState {
  const { preferences } = useRuntime();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [inputText, setInputText] = useState('');
  const [isTyping, setTyping] = useState(false);
  const submitText = useDebouncedCallback((text: string) => {
    if (text.length <= MAX_SEARCH_LENGTH) {
      setFilters((current) => ({ ...current, text }));
    }
  }, SEARCH_DELAY_MS);

  const finishTyping = (): void => {
    submitText.flush();
    setTyping(false);
  };
  return {
    filters: {
      ...filters,
      radiusKm: roundRadiusKm(filters.radiusKm, preferences.units),
    },
    inputText,
    isTyping,
    typeText: (text) => {
      setInputText(text);
      setTyping(true);
      submitText(text.trim());
    },
    finishTyping,
    updateFilters: (changes) => {
      finishTyping();
      setInputText(changes.text ?? inputText);
      setFilters((current) => ({ ...current, ...changes }));
    },
  };
}
