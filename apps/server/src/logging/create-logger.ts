import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { serializeError } from './serialize-error.ts';

/** Writes JSON lines to `destination`, or to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
