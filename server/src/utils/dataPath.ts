import path from 'node:path';

/** Returns the absolute path of a file or directory in `server/data/`. */
export function getDataPath(relativePath: string): string {
  return path.join(import.meta.dirname, '../../data', relativePath);
}
