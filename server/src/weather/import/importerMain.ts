// The entry point of the child process that `runImporterProcess` starts.
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { createPool } from '../../database/pool';
import { createLogger } from '../../logger';
import type { ImporterInput, ImporterMessage } from './importerProcess';
import { importRun } from './importRun';

function sendMessage(message: ImporterMessage): Promise<unknown> {
  return new Promise((resolve) => process.send!(message, resolve));
}

process.once('disconnect', () => process.exit(1));
// A higher number is a lower priority, and a process may not raise its own.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const [input] = await once(process, 'message');
const { databaseUrl, workDirectory, request } = input as ImporterInput;
try {
  const summary = await importRun(
    {
      pool: createPool(databaseUrl, createLogger('silent')),
      workDirectory,
      onProgress: (line) => sendMessage({ kind: 'progress', line }),
    },
    request,
  );
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  await sendMessage({ kind: 'result', result: { summary, peakMemoryMb } });
} catch (error) {
  await sendMessage({ kind: 'error', message: (error as Error).message });
}
process.exit();
