import { listComplianceItems, listUrgentItems, type ComplianceItem } from '@fuel-fleet/domain/compliance';
import type { DocumentOwner } from '@fuel-fleet/domain/documents';
import { useMemo } from 'react';
import { useToday } from './current-time.ts';
import { useDocumentsByOwnerId, type DocumentView } from './documents.ts';
import { useReferenceData } from './reference-data.ts';

export interface OwnerCompliance {
  owner: DocumentOwner;
  items: ComplianceItem<DocumentView>[];
  /** Undefined when every item is valid. */
  mostUrgentItem: ComplianceItem<DocumentView> | undefined;
}

/** The checklist of every active driver and truck, for a broker. Returns undefined while reading. */
export function useFleetCompliance(): OwnerCompliance[] | undefined {
  const { users, trucks } = useReferenceData();
  const documentsByOwnerId = useDocumentsByOwnerId();
  const today = useToday();

  return useMemo(() => {
    if (documentsByOwnerId === undefined) {
      return undefined;
    }
    const activeDrivers = [...users.values()].filter((user) => user.active && user.role === 'driver');
    const activeTrucks = [...trucks.values()].filter((truck) => truck.active);
    const owners = [
      ...activeDrivers.map(({ id }): DocumentOwner => ({ kind: 'driver', id })),
      ...activeTrucks.map(({ id }): DocumentOwner => ({ kind: 'truck', id })),
    ];
    return owners.map((owner) => {
      const items = listComplianceItems(owner.kind, documentsByOwnerId.get(owner.id) ?? [], today);
      return { owner, items, mostUrgentItem: listUrgentItems(items)[0] };
    });
  }, [documentsByOwnerId, users, trucks, today]);
}
