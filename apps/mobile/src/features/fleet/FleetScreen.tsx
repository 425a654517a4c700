import type { ReactNode } from 'react';

export function FleetScreen(): ReactNode {
  return null;
}
