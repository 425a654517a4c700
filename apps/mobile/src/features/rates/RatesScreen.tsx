import type { ReactNode } from 'react';

export function RatesScreen(): ReactNode {
  return null;
}
