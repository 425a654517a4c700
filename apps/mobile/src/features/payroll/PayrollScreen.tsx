import type { ReactNode } from 'react';

export function PayrollScreen(): ReactNode {
  return null;
}
