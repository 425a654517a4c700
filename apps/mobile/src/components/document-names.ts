import type { DocumentOwner, DocumentType } from '@fuel-fleet/domain/documents';
import type { TFunction } from 'i18next';
import type { ReferenceData } from '../data/queries/reference-data.ts';

export function getDocumentTitle(t: TFunction, source: { documentType: DocumentType; name?: string | null }): string {
  const { documentType, name } = source;
  return documentType === 'other' && name ? name : t(`documents.type.${documentType}`);
}

export function getOwnerName(t: TFunction, { users, trucks }: ReferenceData, owner: DocumentOwner): string {
  if (owner.kind === 'driver') {
    return users.get(owner.id)?.fullName ?? t('common.removed');
  }
  const truck = trucks.get(owner.id);
  return truck ? t('common.unit', { unitNumber: truck.unitNumber }) : t('common.removed');
}
