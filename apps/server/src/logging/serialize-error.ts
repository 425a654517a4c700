import pg from 'pg';

/** A list of what to keep, because other properties hold rows, recipients or request bytes. */
const LOGGED_PROPERTIES = [
  'code',
  'statusCode',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
  'command',
  'responseCode',
];
/** Data exceptions and raised exceptions. */
const VALUE_QUOTING_SQL_STATE_PATTERN = /^(22|P0)/;
const EMAIL_PATTERN = /[\w.+'-]+@[\w.-]+/g;
const STACK_FRAME_PATTERN = /^ {4}at .+$/gm;

function canMessageQuoteInput(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) {
    return VALUE_QUOTING_SQL_STATE_PATTERN.test(error.code ?? '');
  }
  const isSmtpReply = 'responseCode' in error;
  return isSmtpReply || error instanceof SyntaxError || String(error.code).startsWith('ERR_INVALID_');
}

/** Keeps what locates a failure, and drops whatever can hold a secret or a user's text. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    ...Object.fromEntries(Object.entries(error).filter(([name]) => LOGGED_PROPERTIES.includes(name))),
    type: error.constructor.name,
    message: canMessageQuoteInput(error) ? '[redacted]' : error.message.replace(EMAIL_PATTERN, '[redacted]'),
    stack: error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN)?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
