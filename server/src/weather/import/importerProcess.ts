import { fork } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import type { ImportRequest } from './importRun';

const IMPORT_TIMEOUT_MS = 45 * MINUTE_MS;

export interface ImporterInput {
  databaseUrl: string;
  workDirectory: string;
  request: ImportRequest;
}

export interface ImporterResult {
  summary: string;
  peakMemoryMb: number;
}

export type ImporterMessage =
  | { kind: 'progress'; line: string }
  | { kind: 'result'; result: ImporterResult }
  | { kind: 'error'; message: string };

interface ImporterOptions {
  onProgress(line: string, processId: number): void;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Settles only after the child has exited. */
function forkImporter(
  input: ImporterInput,
  { onProgress, signal, timeoutMs = IMPORT_TIMEOUT_MS }: ImporterOptions,
): Promise<ImporterResult> {
  const child = fork(path.join(import.meta.dirname, 'importerMain.ts'), {
    execArgv: ['--import', import.meta.resolve('tsx')],
    signal,
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  return new Promise((resolve, reject) => {
    let result: ImporterResult | undefined;
    let failure: Error | undefined;
    child.on('message', (message: ImporterMessage) => {
      if (message.kind === 'progress') {
        onProgress(message.line, child.pid!);
      } else if (message.kind === 'result') {
        result = message.result;
      } else {
        failure = new Error(message.message);
      }
    });
    child.on('error', (error) => {
      failure ??= error;
    });
    child.once('close', (exitCode, signalName) => {
      if (result) {
        resolve(result);
      } else if (signal?.aborted) {
        reject(new Error('interrupted by shutdown'));
      } else if (failure) {
        reject(failure);
      } else if (child.killed) {
        reject(new Error(`importer timeout after ${timeoutMs} ms`));
      } else {
        reject(
          new Error(
            `the importer process ended with ${signalName ?? `exit code ${exitCode}`}`,
          ),
        );
      }
    });
    child.send(input);
  });
}

/** Runs `importRun` in a child process, which returns its memory to the system on exit. */
export async function runImporterProcess(
  databaseUrl: string,
  request: ImportRequest,
  options: ImporterOptions,
): Promise<ImporterResult> {
  const workDirectory = await mkdtemp(
    path.join(tmpdir(), 'earthshine-weather-'),
  );
  try {
    return await forkImporter({ databaseUrl, workDirectory, request }, options);
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}
