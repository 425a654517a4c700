import type { ReactNode } from 'react';

export function MechanicHomeScreen(): ReactNode {
  return null;
}
