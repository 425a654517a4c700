import type { ReactNode } from 'react';

export function ConversationListScreen(): ReactNode {
  return null;
}
