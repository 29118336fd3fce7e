import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { sendStream } from '../http/sendStream';
import type { OpenedFile } from '../photos/photoStorage';

const MISSING_FILES_PATH = 'missing-photos.txt';
const MISSING_FILES_NOTICE =
  "Sorry, these photos are no longer on our server, so they aren't in this export. To find a photo's sighting, search journal.json for its name without .jpg.";

/** Resolves to null when the file is missing. */
type FileOpener = () => Promise<OpenedFile | null>;

/** The ZIP file of a user's export. */
export class ExportArchive {
  /** The files that `writeTo` found missing. The archive lists them in a text file. */
  readonly missingPaths: string[] = [];

  private readonly zipFile = new ZipFile();
  private readonly files: { path: string; openFile: FileOpener }[] = [];

  addJson(path: string, value: unknown): void {
    this.zipFile.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), path);
  }

  /** Stores a file uncompressed. Files are opened one at a time, while the archive is written. */
  addFile(path: string, openFile: FileOpener): void {
    this.files.push({ path, openFile });
  }

  /** Resolves when `destination` finishes or closes, and rejects when a file cannot be read. */
  async writeTo(destination: Writable): Promise<void> {
    // An unusable storage fails here, while the response can still get an error status.
    (await this.files[0]?.openFile())?.stream.destroy();

    const transfer = sendStream(this.zipFile.outputStream, destination);
    for (const { path, openFile } of this.files) {
      if (destination.destroyed) {
        return transfer;
      }
      const stream = (await openFile())?.stream;
      if (stream) {
        this.zipFile.addReadStream(stream, path, { compress: false });
        await Promise.race([finished(stream), transfer]).finally(() =>
          stream.destroy(),
        );
      } else {
        this.missingPaths.push(path);
      }
    }
    this.addMissingFileList();
    this.zipFile.end();
    return transfer;
  }

  private addMissingFileList(): void {
    if (this.missingPaths.length > 0) {
      const text = `${MISSING_FILES_NOTICE}\n\n${this.missingPaths.join('\n')}\n`;
      this.zipFile.addBuffer(Buffer.from(text), MISSING_FILES_PATH);
    }
  }
}
