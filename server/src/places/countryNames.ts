import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { normalizeText } from '../utils/normalizeText';

const displayNames = new Intl.DisplayNames('en', { type: 'region' });

/** Common names that are neither the display name nor the ISO code. */
const ALIASES_BY_COUNTRY_CODE: Record<string, string[]> = {
  AE: ['uae'],
  CI: ['ivory coast'],
  CZ: ['czech republic'],
  GB: ['uk', 'britain', 'great britain'],
  NL: ['holland'],
  NZ: ['nz'],
  TR: ['turkey'],
  US: ['usa', 'united states of america'],
};

export function getCountryName(countryCode: string): string {
  return displayNames.of(countryCode) ?? countryCode;
}

/** Returns the normalized names that people type for a country. */
export const listCountrySearchNames = memoizeFunction(
  300,
  (countryCode: string): string[] => [
    normalizeText(getCountryName(countryCode).replace('&', 'and')),
    ...(ALIASES_BY_COUNTRY_CODE[countryCode] ?? []),
  ],
);
