import type { PoolClient } from 'pg';

/** The job commits with the transaction of `client`, so a crash cannot separate the two. It is retried when it fails. */
export async function enqueueJob(
  client: PoolClient,
  name: string,
  payload: object,
): Promise<void> {
  await client.query('SELECT graphile_worker.add_job($1, $2)', [name, payload]);
}
