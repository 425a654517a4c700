import type { ReactNode } from 'react';

export function ExpiredDocumentsBanner(_props: { driverId: string; truckId: string | null; date: string }): ReactNode {
  return null;
}
