import { z } from 'zod';
import type { MessageRecord } from './chat.ts';

/** The token travels in the first message, so that it appears in no URL or access log. */
export const clientSocketMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientSocketMessage = z.infer<typeof clientSocketMessageSchema>;

export type ServerSocketMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'invalidate' }
  /** Newly received chat messages, oldest first, each in its earliest state. A pull returns them too. */
  | { type: 'messages'; records: MessageRecord[] };

export const SOCKET_CLOSE_INVALID_MESSAGE = 4400;
export const SOCKET_CLOSE_UNAUTHENTICATED = 4401;

export const SOCKET_HEARTBEAT_INTERVAL_MS = 25_000;
