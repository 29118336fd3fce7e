import { HOUR_MS } from '@earthshine/domain/time/durations';
import { Router } from 'express';
import { requireSession, runUserTransaction } from '../auth/sessions';
import type { AppDependencies } from '../dependencies';
import { consumeSharedLimit, type RateLimit } from '../http/rateLimits';
import { selectPasskeySummaries } from '../passkeys/passkeyQueries';
import { deleteUser } from './deleteUser';
import { ExportArchive } from './ExportArchive';
import { listUserDataHandlers } from './userDataHandlers';

const EXPORT_LIMIT: RateLimit = {
  name: 'export',
  maxCount: 20,
  durationMs: HOUR_MS,
};

export function createAccountRouter(dependencies: AppDependencies): Router {
  const { pool, logger } = dependencies;
  const router = Router();

  router.get('/account', async (request, response) => {
    const { userId, email } = await requireSession(dependencies, request);
    const passkeys = await selectPasskeySummaries(pool, userId);
    response.json({ id: userId, email, passkeys });
  });

  router.get('/account/export', async (request, response) => {
    const { userId } = await requireSession(dependencies, request);
    await consumeSharedLimit(dependencies, EXPORT_LIMIT, userId);
    const archive = new ExportArchive();
    for (const handler of listUserDataHandlers(dependencies)) {
      await handler.exportData(archive, userId);
    }
    await archive.writeTo(response.attachment('earthshine-export.zip'));
    const missingCount = archive.missingPaths.length;
    if (missingCount > 0) {
      logger.error(
        { missingCount },
        'PHOTO_DIRECTORY lacks files of an export',
      );
    }
  });

  router.delete('/account', async (request, response) => {
    const session = await requireSession(dependencies, request);
    const user = { id: session.userId, email: session.email };
    await runUserTransaction(pool, session, (client) =>
      deleteUser(dependencies, client, user),
    );
    response.sendStatus(204);
  });

  return router;
}
