import type { ReactNode } from 'react';

export function LoadSearchScreen(): ReactNode {
  return null;
}
