import type { ReactNode } from 'react';

export function ScheduleBuilderScreen(): ReactNode {
  return null;
}
