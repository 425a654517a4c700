import type { RecordType } from '@fuel-fleet/domain/records';
import { LOAD_WRITERS } from '../loads/loads.sync.ts';
import type { RecordWriter } from './record-writer.ts';
import { DOCUMENT_WRITERS } from '../documents/documents.sync.ts';
import { SCHEDULE_WRITERS } from '../schedule/schedule.sync.ts';
import { CHAT_WRITERS } from '../chat/chat.sync.ts';

/** The record types that `POST /sync/push` accepts. Every other type changes through a REST command. */
export const RECORD_WRITERS: Partial<Record<RecordType, RecordWriter>> = {
  ...LOAD_WRITERS,
  ...DOCUMENT_WRITERS,
  ...SCHEDULE_WRITERS,
  ...CHAT_WRITERS,
};
