import type { ReactNode } from 'react';

export function RateFormScreen(): ReactNode {
  return null;
}
