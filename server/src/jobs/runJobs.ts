import { parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createJobLogger } from './jobLogger';

export interface JobDefinition {
  name: string;
  task: Task;
  /** A cron pattern in UTC. Without one, the job runs only when it is enqueued. */
  schedule?: string;
  runsAtStartup?: boolean;
}

export async function runJobs(
  pool: Pool,
  logger: Logger,
  jobs: JobDefinition[],
): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [
          {
            task: name,
            match: schedule,
            options: { jobKey: name, maxAttempts: 1 },
          },
        ]
      : [],
  );
  const runner = await run({
    pgPool: pool,
    logger: createJobLogger(logger),
    concurrency: 3,
    noHandleSignals: true,
    // An import takes minutes, so `stop` aborts it at once.
    gracefulShutdownAbortTimeout: 0,
    taskList: Object.fromEntries(jobs.map(({ name, task }) => [name, task])),
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { name } of jobs.filter((job) => job.runsAtStartup)) {
    await runner.addJob(name, {}, { jobKey: name, maxAttempts: 1 });
  }
  return runner;
}
