import { STATUS_CODES } from 'node:http';
import type { ErrorResponse } from '@earthshine/domain/api/errorResponse';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isConnectionError } from '../database/connectionErrors';
import { PhotoStorageError } from '../photos/photoStorage';
import { ApiError } from './ApiError';

/** The errors of Express and its body parser. Their messages can quote the request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** Logs an error that is not the client's fault. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === 413) {
    return new ApiError(
      status,
      'body_too_large',
      'body: exceeds the size limit',
    );
  }
  if (status) {
    return new ApiError(
      status,
      'malformed_request',
      `${STATUS_CODES[status]}: the path or body cannot be decoded`,
    );
  }
  logger.error({ err: error }, 'Request failed');
  if (error instanceof PhotoStorageError) {
    return new ApiError(
      503,
      'storage_failed',
      'The photo storage is unavailable',
    );
  }
  if (isConnectionError(error)) {
    return new ApiError(
      503,
      'database_unavailable',
      'The database does not respond',
    );
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, headers } = toApiError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const body: ErrorResponse = { error: { code, message } };
    // `json` alone would keep the type and file name that the route had set.
    response.removeHeader('Content-Disposition');
    response.status(status).set(headers).type('json').json(body);
  };
}
