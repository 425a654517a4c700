import type { RouteRateChange } from '@fuel-fleet/domain/bulk-rate-change';
import { groupItems } from '@fuel-fleet/domain/collections';
import { RATE_PATHS } from '@fuel-fleet/domain/customer-prices';
import { isNegativeAmount, shiftDecimalPoint } from '@fuel-fleet/domain/money';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRateAmount, RateChangeFigure } from '../../components/RateChangeFigure.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TruncationNote } from '../../components/TruncationNote.tsx';
import { useCommandButton } from '../../components/use-command-button.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps, Routes } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList, type ListGroup } from '../../ui/GroupedList.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';

function ChangeSummary({ type, change, preview }: Routes['BulkRateChangePreview']): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { value, basis, effectiveFrom } = change;
  const magnitude = value.replace('-', '');
  const amount =
    change.method === 'amount' && basis !== undefined
      ? formatRateAmount(t, formatter, { basis, amount: magnitude })
      : formatter.formatPercentage(shiftDecimalPoint(magnitude, -2));
  return (
    <>
      <StatusBanner offlineMessage={t('status.offlineCommand')} />
      <HeroCard>
        <HeroFigure
          size="display"
          label={t(`fleet.rates.${type}.name`)}
          value={t(`imports.bulk.summary.${isNegativeAmount(value) ? 'lower' : 'raise'}`, { amount })}
        />
        <Row gap="xxl" canWrap>
          <HeroFigure label={t('imports.bulk.routes')} value={formatter.formatNumber(preview.changedCount)} />
          <HeroFigure label={t('imports.bulk.from')} value={formatter.formatDate(effectiveFrom)} />
        </Row>
      </HeroCard>
      {preview.laterVersionCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('imports.bulk.laterVersions', { count: preview.laterVersionCount })}
          message={t('imports.bulk.laterVersionsMessage')}
        />
      )}
    </>
  );
}

function RouteChangeRow({ change }: { change: RouteRateChange }): ReactNode {
  const { t } = useTranslation();
  const station = useReferenceData().stations.get(change.stationId);
  return (
    <ListRow
      title={station?.name ?? t('common.removed')}
      subtitle={station?.city}
      trailing={<RateChangeFigure rate={change} previous={{ ...change, amount: change.previousAmount }} />}
    />
  );
}

function useTerminalGroups(changes: RouteRateChange[]): ListGroup<RouteRateChange>[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { terminals, stations } = useReferenceData();
  return useMemo(() => {
    const groups = [...groupItems(changes, (change) => change.terminalId)].map(([terminalId, items]) => ({
      key: terminalId,
      title: t('imports.fromTerminal', { terminal: terminals.get(terminalId)?.name ?? t('common.removed') }),
      items: formatter.sortByName(items, (change) => stations.get(change.stationId)?.name ?? ''),
    }));
    return formatter.sortByName(groups, (group) => group.title);
  }, [changes, formatter, t, terminals, stations]);
}

export function BulkRateChangePreviewScreen({ navigation, route }: RouteProps<'BulkRateChangePreview'>): ReactNode {
  const { t } = useTranslation();
  const { type, change, preview } = route.params;
  const { changedCount: count, changes, previewHash } = preview;
  const groups = useTerminalGroups(changes);
  const applyButton = useCommandButton({
    sendCommand: (api) =>
      api.sendRequest('POST', `${RATE_PATHS[type]}/bulk-change`, { body: { ...change, previewHash } }),
    successMessage: t('imports.bulk.applied', { count }),
    // Closes this screen and the form.
    onSuccess: () => navigation.pop(2),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('imports.bulk.previewTitle')} />}
      footer={count > 0 && <Button label={t('imports.bulk.apply', { count })} {...applyButton} />}
    >
      <GroupedList
        groups={groups}
        getItemKey={(item) => item.stationId}
        renderItem={(item) => <RouteChangeRow change={item} />}
        header={<ChangeSummary {...route.params} />}
        footer={<TruncationNote listedCount={changes.length} totalCount={count} />}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('imports.bulk.emptyTitle')}
            message={t('imports.bulk.emptyMessage')}
          >
            <Button variant="secondary" label={t('imports.bulk.edit')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
