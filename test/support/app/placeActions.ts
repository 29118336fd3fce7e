import { BRISTOL } from '../positions';
import { loadHeadlessRuntime } from './accountActions';
import { queryDatabase } from './testServer';

export const CABIN = { ...BRISTOL, name: 'Cabin', timeZoneRules: null };

export const JUPITER_TRIP_ITEM = {
  phenomenon: {
    id: 'jupiter',
    name: 'Jupiter',
    type: 'sky',
    family: 'planet',
    rarity: 'annual',
  },
  site: null,
  detail: null,
  outlook: null,
  refreshedAt: 0,
};

/** Calls `applyChange` with the phone's places store, without React, and waits for the sync. */
export async function changePlaces(phone, applyChange) {
  const { places } = await loadHeadlessRuntime(phone);
  await places.load();
  await applyChange(places);
  await places.saved.syncPlaces();
}

export function selectPlace(phone, place = CABIN) {
  return changePlaces(phone, (places) => places.selectPlace(place));
}

export function addPlace(phone, place = CABIN) {
  return changePlaces(phone, ({ saved }) => saved.addPlace(place));
}

export async function addTripItem(phone, item = JUPITER_TRIP_ITEM) {
  const { trip } = await loadHeadlessRuntime(phone);
  await trip.load();
  await trip.addItem(item);
}

export async function listServerPlaceNames() {
  const rows = await queryDatabase(
    'SELECT content FROM saved_places WHERE content IS NOT NULL',
  );
  return rows.map(({ content }) => content.name);
}
