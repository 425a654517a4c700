import type { ReactNode } from 'react';

export function RequestInboxScreen(): ReactNode {
  return null;
}
