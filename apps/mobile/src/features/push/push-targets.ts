import type { PushPayload } from '@fuel-fleet/domain/push';
import type { Routes } from '../../routes/routes.ts';

export type PushTarget = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

/** The screen that a tap on the push opens. */
export function getPushTarget({ type, id }: PushPayload): PushTarget {
  switch (type) {
    case 'alert':
      return { name: 'AlertDetail', params: { alertId: id } };
    case 'doc_expiry':
      return { name: 'DocumentDetail', params: { documentId: id } };
    case 'request':
      return { name: 'ScheduleRequest', params: { requestId: id } };
    case 'chat':
      return { name: 'Conversation', params: { conversationId: id } };
    case 'load':
      return { name: 'LoadDetail', params: { loadId: id } };
    case 'statement':
      return { name: 'Statement', params: { statementId: id } };
    case 'schedule':
      return { name: 'Tabs', params: { screen: 'Schedule', params: { weekStart: id } } };
  }
}
