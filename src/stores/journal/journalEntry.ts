import type { PhenomenonType } from '@earthshine/domain/catalog/families';
import {
  remoteEntrySchema,
  savedEntryFieldsSchema,
} from '@earthshine/domain/journal/journalApi';
import type { TimeZoneRules } from '@earthshine/domain/time/timeZone';
import { z } from 'zod';
import type {
  LiveRecord,
  LocalRecord,
  RecordFormat,
  SyncState,
} from '../sync/localRecord';
import type { SyncedCollection } from '../sync/SyncedCollection';
import {
  hasFailed,
  mergePhotos,
  needsDeletion,
  needsUpload,
  type Photo,
  photoSchema,
} from './photo';

const sightingSchema = remoteEntrySchema.omit({
  photos: true,
  removedPhotoIds: true,
});
/** The part of an entry that one version replaces as a whole. */
export type Sighting = z.infer<typeof sightingSchema>;

const entryContentSchema = sightingSchema.extend({
  photos: z.array(photoSchema),
});
export type EntryContent = z.infer<typeof entryContentSchema>;

export type JournalEntry = LiveRecord<EntryContent>;
export type EntryCollection = SyncedCollection<EntryContent>;

export const JOURNAL_FORMAT: RecordFormat<EntryContent> = {
  name: 'journal',
  version: 1,
  contentSchema: entryContentSchema,
  toRequestFields: (content) => savedEntryFieldsSchema.parse(content),
  fromRemoteRecord: (remote, localContent) => {
    const sighting = sightingSchema.parse(remote);
    // The server cannot name a phenomenon that was removed from the catalog.
    const localPhenomenon =
      localContent?.phenomenonId === sighting.phenomenonId
        ? localContent.phenomenon
        : null;
    return {
      ...sighting,
      phenomenon: sighting.phenomenon ?? localPhenomenon,
      photos: mergePhotos(
        localContent?.photos ?? [],
        remoteEntrySchema.parse(remote),
      ),
    };
  },
  mergeEarlierVersion: (localContent, remote) => ({
    ...localContent,
    photos: mergePhotos(
      localContent.photos,
      remote.deleted
        ? { photos: [], removedPhotoIds: [] }
        : remoteEntrySchema.parse(remote),
    ),
  }),
};

export function getSightingName({ phenomenon, customName }: Sighting): string {
  return phenomenon?.name ?? (customName || 'Sighting');
}

export function getSightingType({
  phenomenon,
  customType,
}: Sighting): PhenomenonType | null {
  return phenomenon?.type ?? customType;
}

/** Returns the fixed offset at which it was observed, or null for the phone's zone. */
export function getSightingZone({
  utcOffsetMinutes: offsetMinutes,
}: Sighting): TimeZoneRules | null {
  return offsetMinutes === null
    ? null
    : { timeZone: '', utcOffsets: [{ startsAt: 0, offsetMinutes }] };
}

export function listPhotos({ photos }: EntryContent): Photo[] {
  return photos.filter(({ isRemoved }) => !isRemoved);
}

/** Returns the state of an entry and its photos together. */
export function getBackupState({
  syncState,
  content,
}: LocalRecord<EntryContent>): SyncState {
  const photos = content?.photos ?? [];
  if (photos.some(hasFailed)) {
    return 'failed';
  }
  const hasTransfers = photos.some(needsUpload) || photos.some(needsDeletion);
  return syncState === 'synced' && hasTransfers ? 'pending' : syncState;
}

/** Does nothing when the photo or its entry is gone. */
export function updatePhoto(
  collection: EntryCollection,
  entryId: string,
  photoId: string,
  changes: Partial<Photo>,
): Promise<void> {
  return collection.updateDeviceFields(entryId, ({ content }) => ({
    content: content && {
      ...content,
      photos: content.photos.map((photo) =>
        photo.id === photoId ? { ...photo, ...changes } : photo,
      ),
    },
  }));
}
