import { MINUTE_MS } from '@earthshine/domain/time/durations';
import type { PoolClient } from 'pg';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { enqueueJob } from '../jobs/enqueueJob';
import type { JobDefinition } from '../jobs/runJobs';
import { selectOrphanKeys } from './photoQueries';

const DELETION_JOB_NAME = 'deletePhotoFiles';
/** A younger file can belong to an upload whose row is not committed yet. */
const MIN_ORPHAN_AGE_MS = 10 * MINUTE_MS;

const deletionPayloadSchema = z.object({ keys: z.array(z.uuid()) });

export async function enqueueFileDeletion(
  client: PoolClient,
  keys: string[],
): Promise<void> {
  if (keys.length > 0) {
    await enqueueJob(client, DELETION_JOB_NAME, { keys });
  }
}

export async function deleteOrphanFiles({
  pool,
  photoStorage,
}: AppDependencies): Promise<void> {
  // File times come from the system clock.
  const maxWriteTime = Date.now() - MIN_ORPHAN_AGE_MS;
  const keys = await photoStorage.listKeys();
  for (const key of await selectOrphanKeys(pool, keys)) {
    await photoStorage.removeFileOlderThan(key, maxWriteTime);
  }
}

export function listPhotoJobs(dependencies: AppDependencies): JobDefinition[] {
  return [
    {
      name: DELETION_JOB_NAME,
      task: async (payload) => {
        for (const key of deletionPayloadSchema.parse(payload).keys) {
          await dependencies.photoStorage.removeFile(key);
        }
      },
    },
    {
      name: 'deleteOrphanPhotoFiles',
      schedule: '41 * * * *',
      task: () => deleteOrphanFiles(dependencies),
    },
  ];
}
