import { E_TIMEOUT } from 'async-mutex';
import type { FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isForeignKeyViolation } from '../database/database-errors.ts';
import type { App } from './app-type.ts';
import { HttpError, NotFoundError, UnprocessableError, ValidationError } from './errors.ts';

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const entries = error.validation.map(
      (issue) => [issue.instancePath.slice(1).replaceAll('/', '.'), issue.message ?? issue.keyword] as const,
    );
    return new ValidationError(Object.fromEntries(entries));
  }
  if (isForeignKeyViolation(error)) {
    return new UnprocessableError('REFERENCE_NOT_FOUND', `A referenced record does not exist (${error.constraint})`);
  }
  if (error === E_TIMEOUT) {
    return new HttpError(503, 'INTERNAL_ERROR', "The request timed out behind the organisation's other requests");
  }
  const { statusCode = 500, message } = error;
  if (statusCode < 500) {
    return new HttpError(statusCode, statusCode === 413 ? 'PAYLOAD_TOO_LARGE' : 'BAD_REQUEST', message);
  }
  return new HttpError(500, 'INTERNAL_ERROR', 'Internal server error');
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const httpError = toHttpError(error);
    if (httpError.statusCode >= 500) {
      request.log.error({ err: error }, 'Request failed');
    }
    return reply.status(httpError.statusCode).type('application/json').send(httpError.toResponse());
  });

  app.setNotFoundHandler((request) => {
    throw new NotFoundError(`No ${request.method} route matches the path`);
  });
}
