import type { ImportKind } from '@fuel-fleet/domain/imports';
import { useTranslation } from 'react-i18next';
import { useToday } from '../data/queries/current-time.ts';
import { useDocumentExport } from './use-document-export.ts';

/** Shares a list as a CSV file in the form that it imports. */
export function useListExport(kind: ImportKind): { exportList: () => void; isExporting: boolean } {
  const { t } = useTranslation();
  const name = `${t(`imports.kind.${kind}.name`)} ${useToday()}`;
  const { mutate, isPending } = useDocumentExport();
  return {
    exportList: () => mutate({ path: `/exports/${kind}`, name, extension: 'csv', destination: 'share_sheet' }),
    isExporting: isPending,
  };
}
