import {
  MAX_PLACE_COUNT,
  type SavedPlaceFields,
  savedPlaceFieldsSchema,
} from '@earthshine/domain/places/savedPlaceApi';
import type { SyncedResource } from '../sync/syncedResource';

export const SAVED_PLACE_RESOURCE: SyncedResource<SavedPlaceFields> = {
  path: '/saved-places',
  table: 'saved_places',
  contentSchema: savedPlaceFieldsSchema,
  ignoredFields: ['isCurrent'],
  maxCount: MAX_PLACE_COUNT,
  limitErrorCode: 'place_limit',
};
