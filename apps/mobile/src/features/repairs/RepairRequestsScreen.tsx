import type { ReactNode } from 'react';

export function RepairRequestsScreen(): ReactNode {
  return null;
}
