import type { ReactNode } from 'react';

export function DriverDocumentsScreen(): ReactNode {
  return null;
}
