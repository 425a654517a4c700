import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../../components/ExportRow.tsx';
import { ListCard } from '../../ui/Card.tsx';

/** The file names have no date, so that a new export replaces the last one in the phone's storage. */
const ARCHIVE = { extension: 'zip', destination: 'share_sheet' } as const;

export function PersonalExportRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ExportRow
      icon={Download}
      title={t('privacy.exports.personal')}
      subtitle={t('privacy.exports.personalSummary')}
      request={{ ...ARCHIVE, path: '/account/export', name: t('privacy.exports.personalFileName') }}
    />
  );
}

export function OrganisationExportCard(): ReactNode {
  const { t } = useTranslation();
  const request = { ...ARCHIVE, path: '/organisation/export', name: t('privacy.exports.fleetFileName') };
  return (
    <ListCard>
      <ExportRow
        icon={FileSpreadsheet}
        title={t('privacy.exports.fleetRecords')}
        subtitle={t('privacy.exports.fleetRecordsSummary')}
        request={{ ...request, query: { includesFiles: false } }}
      />
      <ExportRow
        icon={FolderArchive}
        title={t('privacy.exports.fleetFiles')}
        subtitle={t('privacy.exports.fleetFilesSummary')}
        request={request}
      />
    </ListCard>
  );
}
