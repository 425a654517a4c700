import type { ReactNode } from 'react';

export function BillingScreen(): ReactNode {
  return null;
}
