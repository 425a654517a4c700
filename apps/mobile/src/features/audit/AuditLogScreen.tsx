import { auditRecordTypeSchema, type AuditEntry, type AuditRecordType } from '@fuel-fleet/domain/audit';
import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { groupItems } from '@fuel-fleet/domain/collections';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstPageState, NextPageState } from '../../components/PagedReportStates.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { usePagedReport } from '../../data/api/use-paged-report.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { describeAuditEntry } from './audit-descriptions.ts';
import { ChangeRow } from './ChangeRow.tsx';

function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const referenceData = useReferenceData();
  const openLoad = (): void => navigation.navigate('LoadReview', { loadId: entry.recordId });
  return (
    <ChangeRow
      {...describeAuditEntry({ ...referenceData, t, formatter }, entry)}
      caption={joinDetails(entry.actorName, formatter.formatTime(entry.createdAt))}
      onPress={entry.recordType === 'load' ? openLoad : undefined}
    />
  );
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useReferenceData().organisation;
  const [recordType, setRecordType] = useState<AuditRecordType>();
  const report = usePagedReport<AuditEntry>('/audit-entries', { recordType });
  const entriesByDate = groupItems(report.items ?? [], (entry) => getLocalDate(entry.createdAt, timeZone));
  const clearFilter = (): void => setRecordType(undefined);

  return (
    <Screen
      header={<ScreenHeader title={t('approvals.audit.title')} />}
      toolbar={
        <ChipRow>
          <Chip label={t('approvals.audit.all')} isSelected={recordType === undefined} onPress={clearFilter} />
          {auditRecordTypeSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`approvals.audit.recordType.${option}`)}
              isSelected={option === recordType}
              onPress={() => setRecordType(option)}
            />
          ))}
        </ChipRow>
      }
    >
      <GroupedList
        groups={[...entriesByDate].map(([date, items]) => ({
          key: date,
          title: formatter.formatRelativeDay(date),
          items,
        }))}
        getItemKey={(entry) => entry.id}
        renderItem={(entry) => <AuditRow entry={entry} />}
        header={report.items && <StatusBanner />}
        footer={<NextPageState report={report} />}
        empty={
          <FirstPageState report={report}>
            {recordType === undefined ? (
              <EmptyState
                icon={ScrollText}
                title={t('approvals.audit.emptyTitle')}
                message={t('approvals.audit.emptyMessage')}
              />
            ) : (
              <NoResults onClear={clearFilter} />
            )}
          </FirstPageState>
        }
        onRefresh={report.refetchPages}
        onEndReached={report.fetchNextPage}
      />
    </Screen>
  );
}
