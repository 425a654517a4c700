import type { DocumentOwner, DocumentType } from '@fuel-fleet/domain/documents';

type OwnerParameters = { userId: string } | { truckId: string };

export type DocumentRoutes = {
  Compliance: undefined;
  /** A reminder about a missing document passes the driver's id. */
  DocumentDetail: { documentId: string };
  OwnerDocuments: OwnerParameters;
  NewDocument: {
    owner: DocumentOwner;
    documentType: DocumentType;
    replacedId?: string;
    /** Returns to `DocumentDetail` with the saved document in place of the replaced one. */
    opensDetail?: boolean;
  };
  EditDocument: { documentId: string };
};

export function toOwnerParameters({ kind, id }: DocumentOwner): OwnerParameters {
  return kind === 'driver' ? { userId: id } : { truckId: id };
}
