import type { Readable, Writable } from 'node:stream';
import { ZipFile } from 'yazl';

/** The ZIP file of a user's export. */
export class ExportArchive {
  private readonly zipFile = new ZipFile();
  private readonly files: { path: string; openStream(): Readable }[] = [];

  addJson(path: string, value: unknown): void {
    this.zipFile.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), path);
  }

  /** Stores a file uncompressed. Files are opened one at a time, while the archive is written. */
  addFile(path: string, openStream: () => Readable): void {
    this.files.push({ path, openStream });
  }

  /** Resolves when `destination` closes, and rejects when a file cannot be read. */
  writeTo(destination: Writable): Promise<void> {
    return new Promise((resolve, reject) => {
      let fileStream: Readable | undefined;
      destination.on('close', () => {
        fileStream?.destroy();
        resolve();
      });
      this.zipFile.on('error', reject);
      for (const { path, openStream } of this.files) {
        this.zipFile.addReadStreamLazy(
          path,
          { compress: false },
          (callback) => {
            fileStream = openStream().on('error', reject);
            callback(null, fileStream);
          },
        );
      }
      this.zipFile.outputStream.pipe(destination);
      this.zipFile.end();
    });
  }
}
