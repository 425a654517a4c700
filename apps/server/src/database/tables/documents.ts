import type { Instant, LocalDate } from '@fuel-fleet/domain/calendar';
import type { DocumentInput } from '@fuel-fleet/domain/documents';

export interface DocumentTables {
  complianceDocs: DocumentInput & {
    orgId: string;
    id: string;
    uploadedBy: string;
    isCurrent: boolean;
    version: number;
    editSeriesId: string | null;
    editNumber: number;
    editedAt: Instant;
    updatedAt: Instant;
    isDeleted: boolean;
  };
  documentReminders: {
    orgId: string;
    documentId: string;
    expiresOn: LocalDate;
    thresholdDays: number;
  };
  documentRequests: {
    orgId: string;
    id: string;
    requestedAt: Instant;
  };
}
