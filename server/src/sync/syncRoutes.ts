import {
  type ChangesPage,
  changesQuerySchema,
  deletionQuerySchema,
  recordIdSchema,
  recordVersionSchema,
} from '@earthshine/domain/sync/syncApi';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { Router } from 'express';
import { z } from 'zod';
import { requireAccountSession, runUserTransaction } from '../auth/sessions';
import type { Database } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import {
  type RecordKey,
  type RecordTableName,
  type RecordVersion,
  selectChanges,
  selectRecord,
} from './recordQueries';
import { hasCheckpoint, selectLatestCheckpoint } from './revisionQueries';
import {
  saveLatestVersion,
  type SyncedResource,
  toRemoteRecords,
} from './syncedResource';

const PAGE_SIZE = 100;
/** A body's `id` and `userId` are ignored: the path and the token decide them. */
const METADATA_FIELDS = ['id', 'userId', 'syncState', 'updatedAt', 'deleted'];

const pathSchema = z.object({ id: recordIdSchema });

function parseVersion<Content>(
  { contentSchema, ignoredFields }: SyncedResource<Content>,
  body: object,
): RecordVersion<Content> {
  const { updatedAt, deleted } = parseInput(recordVersionSchema, body);
  const contentFields = Object.entries(body).filter(
    ([name]) => ![...METADATA_FIELDS, ...ignoredFields].includes(name),
  );
  return {
    updatedAt: new Date(updatedAt),
    content: deleted
      ? null
      : parseInput(contentSchema, Object.fromEntries(contentFields)),
  };
}

/** Resolves to a time that supersedes the stored version. Throws a 404 without one. */
async function getDeletionTime(
  database: Database,
  table: RecordTableName,
  key: RecordKey,
  now: number,
): Promise<number> {
  const row = await selectRecord(database, table, key);
  if (!row) {
    throw new ApiError(404, 'not_found', 'id: no such record');
  }
  return Math.max(now, row.updatedAt.getTime() + 1);
}

export function createSyncRouter<Content>(
  dependencies: AppDependencies,
  resource: SyncedResource<Content>,
): Router {
  const { pool, clock } = dependencies;
  const { path, table } = resource;
  const router = Router();

  router.get(path, async (request, response) => {
    const { userId } = await requireAccountSession(dependencies, request);
    const { since, cursor, checkpoint } = parseInput(
      changesQuerySchema,
      request.query,
    );
    if (checkpoint && !(await hasCheckpoint(pool, userId, checkpoint))) {
      throw new ApiError(
        410,
        'checkpoint_unknown',
        'checkpoint: unknown, so download again with since=0',
      );
    }
    const afterRevision = cursor ?? since ?? 0;
    const rows = await selectChanges<Content>(pool, table, {
      userId,
      afterRevision,
      includesTombstones: since !== undefined,
      maxCount: PAGE_SIZE + 1,
    });
    const pageRows = rows.slice(0, PAGE_SIZE);
    const revision = pageRows.at(-1)?.revision ?? afterRevision;
    const page: ChangesPage = {
      items: await toRemoteRecords(pool, resource, userId, pageRows),
      revision,
      // Read after `items`, so that any backup that has it also has them.
      checkpoint: await selectLatestCheckpoint(pool, userId),
      nextCursor: rows.length > PAGE_SIZE ? String(revision) : undefined,
      serverTime: toIsoTime(clock.getTime()),
    };
    response.json(page);
  });

  router.put(`${path}/:id`, async (request, response) => {
    const session = await requireAccountSession(dependencies, request);
    const { id } = parseInput(pathSchema, request.params);
    const key = { userId: session.userId, id };
    const version = parseVersion(resource, request.body);
    const record = await runUserTransaction(pool, session, (client) =>
      saveLatestVersion(client, resource, key, version),
    );
    response.json(record);
  });

  router.delete(`${path}/:id`, async (request, response) => {
    const session = await requireAccountSession(dependencies, request);
    const { id } = parseInput(pathSchema, request.params);
    const key = { userId: session.userId, id };
    const { updatedAt } = parseInput(deletionQuerySchema, request.query);
    const record = await runUserTransaction(pool, session, async (client) => {
      const deletedAt =
        updatedAt ??
        (await getDeletionTime(client, table, key, clock.getTime()));
      return saveLatestVersion(client, resource, key, {
        updatedAt: new Date(deletedAt),
        content: null,
      });
    });
    response.json(record);
  });

  return router;
}
