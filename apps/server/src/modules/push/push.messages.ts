import type { PushEvent } from './enqueue-push.ts';

/** Push services run outside Canada, so no text here names a person or holds anything that a user typed. */
export const PUSH_MESSAGES: Record<PushEvent, { title: string; body: string }> = {
  alert_published: { title: 'New alert', body: 'Your fleet posted an alert. Tap to read it.' },
  alert_updated: { title: 'Alert updated', body: 'An alert has changed. Tap for the latest.' },
  rack_down_reported: { title: 'Rack down', body: 'A terminal rack is down. Check before you load.' },
  arm_issue_reported: { title: 'Loading arm issue', body: 'A loading arm has a problem. Check before you load.' },
  road_closure_reported: { title: 'Road closure', body: 'A road is closed. Check before you head out.' },
  document_expiring: { title: 'Document expiring', body: 'A document expires soon. Tap to see which.' },
  document_expired: { title: 'Document expired', body: 'A document has expired. Tap to see which.' },
  document_requested: { title: 'Document needed', body: 'Your broker needs an up-to-date document from you.' },
  request_created: { title: 'New schedule request', body: 'A driver is waiting for your decision.' },
  request_answered: { title: 'Swap answered', body: 'A driver answered a shift swap request.' },
  request_decided: { title: 'Request decided', body: 'Your broker decided on a schedule request.' },
  swap_requested: { title: 'Shift swap request', body: 'A colleague asked to swap shifts with you.' },
  message_received: { title: 'New message', body: 'Tap to read it.' },
  load_rejected: { title: 'Load rejected', body: 'A load needs fixing. Tap to see why.' },
  statement_issued: { title: 'Statement ready', body: 'Your weekly statement is ready to view.' },
  schedule_changed: { title: 'Schedule updated', body: 'Tap to see your shifts for the week.' },
};
