import type { ReactNode } from 'react';

export function BrokerAlertsScreen(): ReactNode {
  return null;
}
