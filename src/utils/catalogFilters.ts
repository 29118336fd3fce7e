import type { PhenomenonType } from '@earthshine/domain/catalog/families';
import type { Rarity } from '@earthshine/domain/catalog/phenomenon';
import type { Territory } from '@earthshine/domain/catalog/searchApi';
import { DEFAULT_RADIUS_KM } from '@earthshine/domain/geo/radius';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import type { MonthRange } from '@earthshine/domain/time/monthRange';
import { getMonthName } from '@earthshine/domain/time/months';
import { RARITY_LABELS, TYPE_LABELS } from './catalogLabels';

/** An empty or null field allows anything. At most one of `place` and `territory` is set. */
export interface CatalogFilters {
  text: string;
  types: PhenomenonType[];
  rarities: Rarity[];
  months: MonthRange | null;
  place: NamedPlace | null;
  /** Applies to `place`. */
  radiusKm: number;
  territory: Territory | null;
}

export const NO_LOCATION_FILTER = {
  place: null,
  radiusKm: DEFAULT_RADIUS_KM,
  territory: null,
};

export const EMPTY_FILTERS: CatalogFilters = {
  text: '',
  types: [],
  rarities: [],
  months: null,
  ...NO_LOCATION_FILTER,
};

export function getShortMonthName(month: number): string {
  return getMonthName(month).slice(0, 3);
}

/** The first press selects one month, the second ends the range, and the third starts again. */
export function applyMonthPress(
  range: MonthRange | null,
  month: number,
): MonthRange | null {
  if (!range || range.fromMonth !== range.toMonth) {
    return { fromMonth: month, toMonth: month };
  }
  return month === range.fromMonth ? null : { ...range, toMonth: month };
}

// Each of these returns an empty string when its filters are not set.

export function describeLocationFilter({
  place,
  territory,
}: CatalogFilters): string {
  return place
    ? `Near ${place.name}`
    : (territory?.region ?? territory?.country ?? '');
}

export function describeMonthFilter({ months }: CatalogFilters): string {
  if (!months) {
    return '';
  }
  const { fromMonth, toMonth } = months;
  return fromMonth === toMonth
    ? getMonthName(fromMonth)
    : `${getShortMonthName(fromMonth)} – ${getShortMonthName(toMonth)}`;
}

export function describeCategoryFilters({
  types,
  rarities,
}: CatalogFilters): string {
  return [
    ...types.map((type) => TYPE_LABELS[type]),
    ...rarities.map((rarity) => RARITY_LABELS[rarity]),
  ].join(', ');
}

export function describeFilters(filters: CatalogFilters): string {
  return [
    filters.text && `“${filters.text}”`,
    describeLocationFilter(filters),
    describeMonthFilter(filters),
    describeCategoryFilters(filters),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function hasAnyFilter(filters: CatalogFilters): boolean {
  return describeFilters(filters) !== '';
}
