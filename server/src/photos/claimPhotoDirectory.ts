import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ID_FILE_NAME = 'database-id';

/**
 * Records which database the directory belongs to, and resolves to the path of that file.
 * Throws when the directory is not writable, is not the one that holds the database's
 * photos, or belongs to another database, all of whose photos `deleteOrphanFiles` would delete.
 */
export async function claimPhotoDirectory(
  directory: string,
  database: { id: string; hasPhotos: boolean },
): Promise<string> {
  const idPath = path.join(directory, ID_FILE_NAME);
  try {
    if (database.hasPhotos && !existsSync(idPath)) {
      throw new Error(
        `the database lists photos, but ${idPath} is missing. Mount or restore the directory, or create that file empty to start without the photos.`,
      );
    }
    await mkdir(directory, { recursive: true, mode: 0o700 });
    // The flag creates an absent file.
    const ownerId = await readFile(idPath, { encoding: 'utf8', flag: 'a+' });
    if (ownerId !== '' && ownerId !== database.id) {
      throw new Error(
        `it belongs to another database. Check DATABASE_URL, or empty ${idPath} to let the server delete every photo that this database does not list.`,
      );
    }
    await writeFile(idPath, database.id, { flag: 'r+', flush: true });
    return idPath;
  } catch (error) {
    throw new Error(`Cannot use PHOTO_DIRECTORY: ${(error as Error).message}`);
  }
}
