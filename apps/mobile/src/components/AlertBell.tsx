import type { ReactNode } from 'react';

export function AlertBell(): ReactNode {
  return null;
}
