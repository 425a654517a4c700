import type { ReactNode } from 'react';

export function MessageBrokerButton(_props: { load: { id: string; bolNumber: string } }): ReactNode {
  return null;
}
