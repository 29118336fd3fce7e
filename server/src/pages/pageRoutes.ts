import {
  codeSchema,
  DELETION_CONFIRMATION,
  emailSchema,
  isDeletionConfirmed,
} from '@earthshine/domain/account/accountApi';
import {
  CODE_ERROR_MESSAGES,
  INVALID_CODE_MESSAGE,
  INVALID_EMAIL_MESSAGE,
} from '@earthshine/domain/account/codeMessages';
import express, { type ErrorRequestHandler, Router } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { deleteUser } from '../account/deleteUser';
import { consumeEmailCode, sendEmailCode } from '../auth/emailCodes';
import { lockUserByEmail } from '../auth/userQueries';
import { runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { toApiError } from '../http/errorHandler';
import { createSignInLimit } from '../http/rateLimits';
import {
  renderConfirmationPage,
  renderEmailPage,
  renderResultPage,
} from './deletionPages';
import { renderPrivacyPage } from './privacyPage';

const SERVER_ERROR_MESSAGE =
  'Something went wrong on our side. Try again in a few minutes.';

const confirmationSchema = z.string().refine(isDeletionConfirmed);

function parseField(
  schema: z.ZodType<string>,
  value: unknown,
  errorMessage: string,
): string {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ApiError(400, 'invalid_parameter', errorMessage);
  }
  return result.data;
}

/** Shows a refused form again, with the reason and the address that was typed. */
function createFormErrorHandler(
  renderForm: (email: string, errorMessage: string) => string,
  logger: Logger,
): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, message, headers } = toApiError(error, logger);
    const email = z.string().catch('').parse(request.body?.email);
    const defaultMessage = status >= 500 ? SERVER_ERROR_MESSAGE : message;
    response
      .status(status)
      .set(headers)
      .send(renderForm(email, CODE_ERROR_MESSAGES[code] ?? defaultMessage));
  };
}

export function createPageRouter(dependencies: AppDependencies): Router {
  const { pool, settings, logger } = dependencies;
  const router = Router();

  router.get('/privacy', (_request, response) => {
    response.send(renderPrivacyPage(settings.MAIL_FROM));
  });

  router.get('/delete-account', (_request, response) => {
    response.send(renderEmailPage('', null));
  });

  router.use(
    '/delete-account',
    express.urlencoded({ limit: '4kb' }),
    createSignInLimit(dependencies),
  );

  router.post('/delete-account', async ({ body = {} }, response) => {
    const email = parseField(emailSchema, body.email, INVALID_EMAIL_MESSAGE);
    await sendEmailCode(dependencies, email, 'deletion');
    response.send(renderConfirmationPage(email, null));
  });

  router.post('/delete-account/confirm', async ({ body = {} }, response) => {
    const email = parseField(emailSchema, body.email, INVALID_EMAIL_MESSAGE);
    const code = parseField(codeSchema, body.code, INVALID_CODE_MESSAGE);
    parseField(
      confirmationSchema,
      body.confirmation,
      `Type ${DELETION_CONFIRMATION} to confirm.`,
    );
    await consumeEmailCode(dependencies, { email, code }, 'deletion');
    const hadAccount = await runTransaction(pool, async (client) => {
      const user = await lockUserByEmail(client, email);
      if (user) {
        await deleteUser(dependencies, client, user);
      }
      return user !== undefined;
    });
    response.send(renderResultPage(email, hadAccount));
  });

  // A browser that restores the tab sends a GET.
  router.use('/delete-account/confirm', (_request, response) =>
    response.redirect(303, '/delete-account'),
  );

  router.use(
    '/delete-account/confirm',
    createFormErrorHandler(renderConfirmationPage, logger),
  );
  router.use(
    '/delete-account',
    createFormErrorHandler(renderEmailPage, logger),
  );
  return router;
}
