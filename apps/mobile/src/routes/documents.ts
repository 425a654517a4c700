import type { DocumentOwner } from '@fuel-fleet/domain/documents';

type OwnerParameters = { userId: string } | { truckId: string };

export type DocumentRoutes = {
  Compliance: undefined;
  DocumentDetail: { documentId: string };
  OwnerDocuments: OwnerParameters;
};

export function toOwnerParameters({ kind, id }: DocumentOwner): OwnerParameters {
  return kind === 'driver' ? { userId: id } : { truckId: id };
}
