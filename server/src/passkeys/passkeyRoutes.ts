import {
  credentialIdSchema,
  passkeyAssertionSchema,
  passkeyRegistrationSchema,
} from '@earthshine/domain/account/passkeyApi';
import { Router } from 'express';
import { z } from 'zod';
import { findSession, requireAccountSession } from '../auth/sessions';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { createSignInLimit } from '../http/rateLimits';
import { createAssertionOptions, signInWithPasskey } from './assertion';
import { deletePasskey } from './passkeyQueries';
import { createRegistrationOptions, registerPasskey } from './registration';
import {
  createAndroidAssociation,
  createAppleAssociation,
} from './relyingParty';

const passkeyPathSchema = z.object({ id: credentialIdSchema });

export function createPasskeyRouter(dependencies: AppDependencies): Router {
  const { pool, settings } = dependencies;
  const router = Router();
  router.use('/auth/passkey', createSignInLimit(dependencies));

  router.post('/auth/passkey/register/options', async (request, response) => {
    const session = await requireAccountSession(dependencies, request);
    response.json(await createRegistrationOptions(dependencies, session));
  });

  router.post('/auth/passkey/register', async (request, response) => {
    const session = await requireAccountSession(dependencies, request);
    const registration = parseInput(passkeyRegistrationSchema, request.body);
    await registerPasskey(dependencies, session, registration);
    response.sendStatus(204);
  });

  router.post('/auth/passkey/assert/options', async (_request, response) => {
    response.json(await createAssertionOptions(dependencies));
  });

  router.post('/auth/passkey/assert', async (request, response) => {
    const assertion = parseInput(passkeyAssertionSchema, request.body);
    const previousSession = await findSession(dependencies, request);
    response.json(
      await signInWithPasskey(dependencies, assertion, previousSession),
    );
  });

  router.delete('/auth/passkey/:id', async (request, response) => {
    const { userId } = await requireAccountSession(dependencies, request);
    const { id } = parseInput(passkeyPathSchema, request.params);
    if (!(await deletePasskey(pool, userId, id))) {
      throw new ApiError(404, 'not_found', 'id: no such passkey');
    }
    response.sendStatus(204);
  });

  router.get(
    '/.well-known/apple-app-site-association',
    (_request, response) => {
      response.json(createAppleAssociation(settings));
    },
  );

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(createAndroidAssociation(settings));
  });

  return router;
}
