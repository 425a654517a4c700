import { buildConversationId } from '@fuel-fleet/domain/chat';
import type { PushPayload } from '@fuel-fleet/domain/push';
import { deepEqual } from 'rxdb/plugins/core';
import type { Routes } from '../../routes/routes.ts';

type PushTarget = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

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

/** True when `route` already shows the push's record to the user with `userId`. */
export function isPushTarget(route: { name: string; params?: object }, payload: PushPayload, userId: string): boolean {
  const { name, params } = getPushTarget(payload);
  // The parameters of 'Tabs' stay after the user moves to another tab or week.
  if (route.name !== name || name === 'Tabs') {
    return false;
  }
  if (name === 'Conversation') {
    const openParams = route.params as Routes['Conversation'];
    const openId = 'userId' in openParams ? buildConversationId(userId, openParams.userId) : openParams.conversationId;
    return openId === payload.id;
  }
  return deepEqual(route.params, params);
}
