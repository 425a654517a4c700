import type { ReactNode } from 'react';

export function OwnerDocumentsScreen(): ReactNode {
  return null;
}
