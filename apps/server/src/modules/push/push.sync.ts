import type { RecordReader } from '../sync/record-reader.ts';
import { findPushSettings } from './push.repository.ts';

export const PUSH_SETTINGS_READER: RecordReader<'push_settings'> = {
  roles: ['broker', 'driver', 'mechanic'],
  async listVisibleRecords(scope, ids, caller) {
    const settings = await findPushSettings(scope, caller.userId);
    return settings !== undefined && ids.includes(settings.id) ? [settings] : [];
  },
};
