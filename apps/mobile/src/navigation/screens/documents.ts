import { ComplianceScreen } from '../../features/documents/ComplianceScreen.tsx';
import { DocumentDetailScreen } from '../../features/documents/DocumentDetailScreen.tsx';
import { EditDocumentScreen } from '../../features/documents/EditDocumentScreen.tsx';
import { NewDocumentScreen } from '../../features/documents/NewDocumentScreen.tsx';
import { OwnerDocumentsScreen } from '../../features/documents/OwnerDocumentsScreen.tsx';
import type { DocumentRoutes } from '../../routes/documents.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const DOCUMENT_SCREENS: ScreenDefinitions<DocumentRoutes> = {
  Compliance: { component: ComplianceScreen, audience: ['broker'] },
  DocumentDetail: { component: DocumentDetailScreen, audience: ['broker', 'driver'] },
  OwnerDocuments: { component: OwnerDocumentsScreen, audience: ['broker'] },
  NewDocument: { component: NewDocumentScreen, audience: ['broker', 'driver'], isSheet: true },
  EditDocument: { component: EditDocumentScreen, audience: ['broker', 'driver'], isSheet: true },
};
