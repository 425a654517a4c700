import { isWeekClosed } from '@fuel-fleet/domain/pay';
import type { PayrollQuery, WeekExportQuery } from '@fuel-fleet/domain/payroll';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import type { DocumentExport } from '../../components/use-document-export.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ExportRow } from '../../components/ExportRow.tsx';
import { SupplierCreditBanner } from './SupplierCreditBanner.tsx';

function WeekExports({ query, driverName }: { query: PayrollQuery; driverName: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const date = query.weekStart;
  const isClosed = isWeekClosed(date, useReferenceData().organisation.firstOpenWeekStart);
  const pdfDetail = t(driverName === undefined ? 'payroll.export.fleetPdfDetail' : 'payroll.export.driverPdfDetail');

  function buildRequest(format: WeekExportQuery['format']): DocumentExport {
    return {
      path: '/payroll/export',
      query: { ...query, format },
      name:
        driverName === undefined
          ? t('payroll.fileName.week', { date })
          : t('payroll.fileName.driverWeek', { date, driver: driverName }),
      extension: format === 'pdf' ? 'pdf' : 'csv',
      destination: 'share_sheet',
    };
  }

  return (
    <ListCard>
      <ExportRow
        icon={FileText}
        title={t('payroll.export.viewPdf')}
        subtitle={pdfDetail}
        request={{ ...buildRequest('pdf'), destination: 'viewer' }}
      />
      <ExportRow
        icon={Share}
        title={t('payroll.export.sharePdf')}
        subtitle={t(isClosed ? 'payroll.export.sharePdfDetail' : 'payroll.export.draftDetail')}
        request={buildRequest('pdf')}
      />
      <ExportRow
        icon={FileSpreadsheet}
        title={t('payroll.export.csv')}
        subtitle={t('payroll.export.csvDetail')}
        request={buildRequest('csv')}
      />
      {isClosed ? (
        <ExportRow
          icon={BookOpen}
          title={t('payroll.export.quickbooks')}
          subtitle={t('payroll.export.quickbooksDetail')}
          request={{ ...buildRequest('quickbooks'), name: t('payroll.fileName.bills', { date }) }}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={BookOpen} tone="neutral" />}
          color="textSecondary"
          title={t('payroll.export.quickbooks')}
          subtitle={t('payroll.export.quickbooksUnavailable')}
        />
      )}
    </ListCard>
  );
}

export function PayrollExportScreen({ route, navigation }: RouteProps<'PayrollExport'>): ReactNode {
  const { weekStart, driverId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { users } = useReferenceData();
  const driverName = driverId && users.get(driverId)?.fullName;
  return (
    <Screen header={<ScreenHeader title={t('payroll.export.title')} />}>
      <ScrollContent>
        <StatusBanner offlineMessage={t('payroll.export.offline')} worksReadOnly />
        <SectionHeader title={formatter.formatWeek(weekStart)} detail={driverName ?? t('payroll.export.allDrivers')} />
        <WeekExports query={route.params} driverName={driverName} />
        <SupplierCreditBanner query={route.params} />
        <SectionHeader title={t('payroll.export.otherPeriods')} />
        <ListCard>
          <ListRow
            leading={<IconTile icon={CalendarRange} />}
            title={t('payroll.export.range')}
            subtitle={t('payroll.export.rangeDetail')}
            onPress={() => navigation.navigate('RangeExport', { driverId })}
          />
          {driverId === undefined && (
            <ListRow
              leading={<IconTile icon={Landmark} />}
              title={t('payroll.yearly.title')}
              subtitle={t('payroll.yearly.detail')}
              onPress={() => navigation.navigate('YearlyTotals')}
            />
          )}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
