import type { ReactNode } from 'react';

export function ScheduleRequestScreen(): ReactNode {
  return null;
}
