import type { ReactNode } from 'react';

export function ConversationScreen(): ReactNode {
  return null;
}
