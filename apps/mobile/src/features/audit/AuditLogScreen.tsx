import type { ReactNode } from 'react';

export function AuditLogScreen(): ReactNode {
  return null;
}
