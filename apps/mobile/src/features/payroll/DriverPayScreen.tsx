import type { ReactNode } from 'react';

export function DriverPayScreen(): ReactNode {
  return null;
}
