import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ID_FILE_NAME = 'database-id';

/**
 * Records which database the directory belongs to. Throws when it is not writable, or
 * belongs to another database, all of whose photos `deleteOrphanFiles` would delete.
 */
export async function claimPhotoDirectory(
  directory: string,
  databaseId: string,
): Promise<void> {
  const idPath = path.join(directory, ID_FILE_NAME);
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    // The flag creates an absent file.
    const ownerId = await readFile(idPath, { encoding: 'utf8', flag: 'a+' });
    if (ownerId !== '' && ownerId !== databaseId) {
      throw new Error(
        `it belongs to another database. Check DATABASE_URL, or remove ${idPath} to let the server delete every photo that this database does not list.`,
      );
    }
    await writeFile(idPath, databaseId, { flag: 'r+', flush: true });
  } catch (error) {
    throw new Error(`Cannot use PHOTO_DIRECTORY: ${(error as Error).message}`);
  }
}
