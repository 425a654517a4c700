export type DocumentRoutes = {
  Compliance: undefined;
  DocumentDetail: { documentId: string };
  OwnerDocuments: { userId: string } | { truckId: string };
};
