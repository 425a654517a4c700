import type { ReactNode } from 'react';

export function DeactivatedScreen(): ReactNode {
  return null;
}
