import { compareUrgency } from '@fuel-fleet/domain/compliance';
import { filterBySearch } from '@fuel-fleet/domain/text-search';
import BellRing from 'lucide-react-native/icons/bell-ring';
import IdCard from 'lucide-react-native/icons/id-card';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOwnerName } from '../../components/document-names.ts';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { countDocumentStates } from '../../data/queries/compliance-counts.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useFleetCompliance, type OwnerCompliance } from '../../data/queries/fleet-compliance.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { AuditExportButton } from './AuditExportButton.tsx';
import { ComplianceRow, type NamedCompliance } from './ComplianceRow.tsx';
import { useReminder } from './use-reminder.ts';

const FILTERS = ['all', 'driver', 'truck', 'expired', 'expiring', 'missing'] as const;
type Filter = (typeof FILTERS)[number];

function matchesFilter({ owner, items }: OwnerCompliance, filter: Filter): boolean {
  return filter === 'all' || filter === owner.kind || items.some((item) => item.state === filter);
}

function listUrgentRows(rows: NamedCompliance[]): NamedCompliance[] {
  return rows
    .flatMap(({ mostUrgentItem, ...row }) => (mostUrgentItem === undefined ? [] : { ...row, mostUrgentItem }))
    .sort((first, second) => compareUrgency(first.mostUrgentItem, second.mostUrgentItem));
}

/** Names the owners, and sorts by those names. */
function useNamedRows(fleetCompliance: OwnerCompliance[]): NamedCompliance[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const referenceData = useReferenceData();
  return useMemo(() => {
    const rows = fleetCompliance.map((row) => ({ ...row, name: getOwnerName(t, referenceData, row.owner) }));
    return formatter.sortByName(rows, (row) => `${row.owner.kind} ${row.name}`);
  }, [fleetCompliance, formatter, referenceData, t]);
}

function ComplianceSummary({ fleetCompliance }: { fleetCompliance: OwnerCompliance[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { expiredCount, expiringCount, missingCount } = countDocumentStates(fleetCompliance);
  return (
    <HeroCard>
      <Row gap="md" justify="space-between" canWrap>
        <HeroFigure
          label={t('documents.compliance.filter.expired')}
          value={formatter.formatNumber(expiredCount)}
          isNegative={expiredCount > 0}
        />
        <HeroFigure label={t('documents.compliance.filter.expiring')} value={formatter.formatNumber(expiringCount)} />
        <HeroFigure label={t('documents.compliance.filter.missing')} value={formatter.formatNumber(missingCount)} />
      </Row>
    </HeroCard>
  );
}

function RemindDriversButton({ driverIds }: { driverIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { sendReminder, isSending } = useReminder();
  const count = driverIds.length;

  async function confirmReminder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: BellRing,
      title: t('documents.reminder.confirmTitle', { count }),
      message: t('documents.reminder.confirmMessage'),
      confirmLabel: t('documents.reminder.send'),
    });
    if (isConfirmed) {
      sendReminder(driverIds);
    }
  }

  return (
    <Button
      icon={BellRing}
      label={t('documents.reminder.remindAll', { count })}
      isBusy={isSending}
      onPress={() => void confirmReminder()}
    />
  );
}

function ComplianceGrid({ fleetCompliance }: { fleetCompliance: OwnerCompliance[] }): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const { organisation } = useReferenceData();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const allRows = useNamedRows(fleetCompliance);
  const rows = filterBySearch(allRows, query, (row) => row.name).filter((row) => matchesFilter(row, filter));
  const isOwnerFilter = filter === 'driver' || filter === 'truck';
  const urgentRows = listUrgentRows(rows);
  const validRows = rows.filter((row) => row.mostUrgentItem === undefined);
  const urgentDriverIds = urgentRows.filter((row) => row.owner.kind === 'driver').map((row) => row.owner.id);
  const formatCount = (count: number): string => t('documents.countOfTotal', { count, total: rows.length });

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('documents.compliance.title')}
          action={<AuditExportButton subjectName={organisation.name} />}
        />
      }
      toolbar={
        <>
          <SearchField placeholder={t('common.search')} value={query} onChangeText={setQuery} />
          <ChipRow>
            {FILTERS.map((option) => (
              <Chip
                key={option}
                label={t(`documents.compliance.filter.${option}`)}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        </>
      }
      footer={urgentDriverIds.length > 0 && <RemindDriversButton driverIds={urgentDriverIds} />}
    >
      <GroupedList
        groups={[
          {
            key: 'urgent',
            title: t('documents.needsAttention'),
            detail: formatCount(urgentRows.length),
            items: urgentRows,
          },
          { key: 'valid', title: t('documents.upToDate'), detail: formatCount(validRows.length), items: validRows },
        ]}
        getItemKey={(row) => row.owner.id}
        renderItem={(row) => <ComplianceRow compliance={row} today={today} />}
        header={
          <>
            <StatusBanner offlineMessage={t('documents.reminder.offline')} />
            {query === '' && <ComplianceSummary fleetCompliance={isOwnerFilter ? rows : allRows} />}
          </>
        }
        empty={<NoResults onClear={clearFilters} />}
        onRefresh={() => syncEngine.synchronize()}
      />
    </Screen>
  );
}

export function ComplianceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fleetCompliance = useFleetCompliance();
  if (fleetCompliance !== undefined && fleetCompliance.length > 0) {
    return <ComplianceGrid fleetCompliance={fleetCompliance} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('documents.compliance.title')} />}>
      <ScrollContent>
        <StatusBanner />
        {fleetCompliance === undefined ? (
          <ListSkeleton heroHeight={80} />
        ) : (
          <EmptyState
            icon={IdCard}
            title={t('documents.compliance.emptyTitle')}
            message={t('documents.compliance.emptyMessage')}
          >
            <Button
              label={t('documents.compliance.invite')}
              onPress={() => navigation.navigate('Invite', { role: 'driver' })}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
