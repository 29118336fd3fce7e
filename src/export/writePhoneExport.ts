import { toIsoTime } from '@earthshine/domain/time/isoTime';
import type { Runtime } from '../runtime/runtime';
import type { AppServices } from '../services/AppServices';
import { getBackupState, listPhotos } from '../stores/journal/journalEntry';

const PHONE_DATA_FILE_NAME = 'earthshine-phone.json';

function collectPhoneData({
  preferences,
  places,
  trip,
  journal,
}: Runtime): object {
  return {
    preferences: preferences.values,
    lastPosition: places.devicePosition,
    savedPlaces: places.saved.items.map((place) => ({
      name: place.name,
      lat: place.lat,
      lon: place.lon,
      isCurrent: place === places.selectedPlace,
    })),
    tripList: trip.items.map(({ phenomenon, site }) => ({ phenomenon, site })),
    journal: journal.entries.map((entry) => ({
      id: entry.id,
      ...entry.content,
      photos: listPhotos(entry.content),
      updatedAt: toIsoTime(entry.updatedAt),
      syncState: getBackupState(entry),
    })),
    journalDrafts: journal.drafts.listVisibleDrafts(),
  };
}

/** Adds the phone's records to the export, and the photos that the server's archive will lack. */
export async function writePhoneExport(
  runtime: Runtime,
  { exportFile, photoFiles }: Pick<AppServices, 'exportFile' | 'photoFiles'>,
): Promise<void> {
  const isSignedIn = runtime.session.accountId !== null;
  const { entries, drafts } = runtime.journal;
  const photos = [
    ...entries.flatMap(({ content }) => listPhotos(content)),
    ...drafts.listVisibleDrafts().flatMap(({ addedPhotos }) => addedPhotos),
  ];
  const photoFileNames = photos
    .filter(({ uploadState }) => !isSignedIn || uploadState !== 'uploaded')
    .flatMap(({ localUri }) => localUri ?? []);

  await exportFile.writeFile(
    PHONE_DATA_FILE_NAME,
    JSON.stringify(collectPhoneData(runtime), null, 2),
  );
  for (const fileName of new Set(photoFileNames)) {
    await exportFile.copyFile(photoFiles.getFileUri(fileName), fileName);
  }
}
