import type { ChatSyncRecord } from '@fuel-fleet/domain/chat';
import type { RecordReaders } from '../sync/record-reader.ts';

export const CHAT_READERS: RecordReaders<ChatSyncRecord['type']> = {};

export const CHAT_WRITERS = {};
