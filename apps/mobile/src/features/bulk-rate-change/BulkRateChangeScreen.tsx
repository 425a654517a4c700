import type { ReactNode } from 'react';

export function BulkRateChangeScreen(): ReactNode {
  return null;
}
