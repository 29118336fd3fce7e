import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import { startHttpServer } from '../../../server/src/http/httpServer';
import { expandTemplate } from '../../../server/src/weather/sources/templateSource';
import {
  createInventory,
  type FixtureMessage,
  joinMessages,
} from './gribFixtures';

export const FILE_NAME_TEMPLATE =
  'gfs.{runDate}/gfs.t{runHour}z.pgrb2.f{forecastHour}';

/** A temporary directory, served on the loopback interface with Range support. */
export interface FileServer {
  url: string;
  directory: string;
  /** Handles each request before the files do. */
  middleware?: RequestHandler;
  /** Returns the file's path. */
  writeFile(fileName: string, content: Buffer | string): Promise<string>;
  /** Writes one step and its inventory, named by `FILE_NAME_TEMPLATE`. */
  publishStep(
    issuedAt: number,
    forecastHour: number,
    messages: FixtureMessage[],
  ): Promise<void>;
  stop(): Promise<void>;
}

export async function startFileServer(): Promise<FileServer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'earthshine-files-'));
  const app = express();
  const server = await startHttpServer(app, '127.0.0.1', 0);
  const fileServer: FileServer = {
    url: `http://127.0.0.1:${server.port}`,
    directory,
    async writeFile(fileName, content) {
      const filePath = path.join(directory, fileName);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
      return filePath;
    },
    async publishStep(issuedAt, forecastHour, messages) {
      const fileName = expandTemplate(
        FILE_NAME_TEMPLATE,
        issuedAt,
        forecastHour,
      );
      await this.writeFile(fileName, joinMessages(messages));
      await this.writeFile(`${fileName}.idx`, createInventory(messages));
    },
    async stop() {
      await server.close();
      await rm(directory, { recursive: true });
    },
  };
  app.use((request, response, next) =>
    fileServer.middleware
      ? fileServer.middleware(request, response, next)
      : next(),
  );
  app.use(express.static(directory));
  return fileServer;
}
