import { createHash } from 'node:crypto';
import type { PoolClient } from 'pg';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { enqueueJob } from '../jobs/enqueueJob';
import type { JobDefinition } from '../jobs/runJobs';

const JOB_NAME = 'addUserTombstone';

const payloadSchema = z.object({ userIdHash: z.hash('sha256') });

export function enqueueTombstone(
  client: PoolClient,
  userId: string,
): Promise<void> {
  // The id is random, so its hash needs no key. A new SECRET_KEY would void every keyed tombstone.
  const userIdHash = createHash('sha256').update(userId).digest('hex');
  return enqueueJob(client, JOB_NAME, { userIdHash });
}

export function createTombstoneJob({
  userTombstones,
}: AppDependencies): JobDefinition {
  return {
    name: JOB_NAME,
    task: (payload) =>
      userTombstones.addHash(payloadSchema.parse(payload).userIdHash),
  };
}
