import { downloadFile } from '@dr.pogodin/react-native-fs';

/** Resolves to the HTTP status, and rejects when the connection fails. */
export function downloadToPath(
  url: string,
  headers: Record<string, string>,
  outputPath: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      headers,
      toFile: outputPath,
      // After an interruption that iOS could resume, the library calls this and never settles its promise.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}
