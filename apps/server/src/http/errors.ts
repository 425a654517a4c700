import type { ErrorCode, ErrorResponse, FieldErrors } from '@fuel-fleet/domain/errors';
import type { z } from 'zod';

/** `message` is technical; the app maps `code` to the user's words. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: ErrorCode;
  readonly fieldErrors: FieldErrors | undefined;

  constructor(statusCode: number, code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, fieldErrors: this.fieldErrors };
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: ErrorCode, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string) {
    super(403, 'NOT_PERMITTED', message);
  }
}

export class NotFoundError extends HttpError {
  constructor(message: string) {
    super(404, 'NOT_FOUND', message);
  }
}

export class ConflictError extends HttpError {
  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(409, code, message, fieldErrors);
  }
}

export class UnprocessableError extends HttpError {
  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(422, code, message, fieldErrors);
  }
}

export class ValidationError extends UnprocessableError {
  constructor(fieldErrors: FieldErrors) {
    const details = Object.entries(fieldErrors).map(([path, code]) => `${path || 'body'}: ${code}`);
    super('VALIDATION_FAILED', `Invalid input (${details.join('; ')})`, fieldErrors);
  }
}

/** Validates a value that a route schema did not, such as one record of a batch. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ValidationError(
      Object.fromEntries(result.error.issues.map((issue) => [issue.path.join('.'), issue.message])),
    );
  }
  return result.data;
}
