import type { ReactNode } from 'react';

export function DriverScheduleScreen(): ReactNode {
  return null;
}
