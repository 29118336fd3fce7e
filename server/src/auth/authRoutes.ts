import {
  emailCodeRequestSchema,
  type SignInResponse,
  verifyRequestSchema,
} from '@earthshine/domain/account/accountApi';
import { Router } from 'express';
import { runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { createSignInLimit } from '../http/rateLimits';
import { consumeEmailCode, sendEmailCode } from './emailCodes';
import { deleteSession } from './sessionQueries';
import { findSession, requireSession, type Session } from './sessions';
import { signInUser } from './signIn';
import { upsertUser } from './userQueries';

export function createAuthRouter(dependencies: AppDependencies): Router {
  const { pool, clock } = dependencies;
  const router = Router();
  const signInLimit = createSignInLimit(dependencies);

  function signInAs(
    email: string | null,
    previousSession: Session | null,
  ): Promise<SignInResponse> {
    return runTransaction(pool, async (client) => {
      const user = await upsertUser(client, email, clock.getTime());
      return signInUser(dependencies, client, user, previousSession);
    });
  }

  router.post('/auth/guest', signInLimit, async (_request, response) => {
    response.json(await signInAs(null, null));
  });

  router.post('/auth/email-code', signInLimit, async (request, response) => {
    const { email } = parseInput(emailCodeRequestSchema, request.body);
    await sendEmailCode(dependencies, email, 'signIn');
    response.sendStatus(204);
  });

  router.post('/auth/verify', signInLimit, async (request, response) => {
    const body = parseInput(verifyRequestSchema, request.body);
    await consumeEmailCode(dependencies, body, 'signIn');
    const previousSession = await findSession(dependencies, request);
    response.json(await signInAs(body.email, previousSession));
  });

  router.post('/auth/logout', async (request, response) => {
    const { tokenHash } = await requireSession(dependencies, request);
    await deleteSession(pool, tokenHash);
    response.sendStatus(204);
  });

  return router;
}
