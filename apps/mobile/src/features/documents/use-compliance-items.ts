import { listComplianceItems, type ComplianceItem } from '@fuel-fleet/domain/compliance';
import type { DocumentOwner } from '@fuel-fleet/domain/documents';
import { useToday } from '../../data/queries/current-time.ts';
import { useOwnerDocuments, type DocumentView } from '../../data/queries/documents.ts';
import { useAppNavigation } from '../../routes/routes.ts';

/** Returns undefined while reading. */
export function useComplianceItems(owner: DocumentOwner): ComplianceItem<DocumentView>[] | undefined {
  const documents = useOwnerDocuments(owner.id);
  const today = useToday();
  return documents && listComplianceItems(owner.kind, documents, today);
}

/** Returns a function that opens an item's document, or the form that adds it when it is missing. */
export function useItemNavigation(owner: DocumentOwner): (item: ComplianceItem<DocumentView>) => void {
  const navigation = useAppNavigation();
  return function openItem({ documentType, document }) {
    if (document === undefined) {
      navigation.navigate('NewDocument', { owner, documentType });
    } else {
      navigation.push('DocumentDetail', { documentId: document.id });
    }
  };
}
