import type { LoadHistoryEntry } from '@fuel-fleet/domain/audit';
import type { LoadInput } from '@fuel-fleet/domain/loads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { LOAD_FIELD_NAMES, useLoadFields } from '../../components/use-load-fields.ts';
import { useLoadHistory } from '../../data/queries/load-reports.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { ChangeRow } from './ChangeRow.tsx';
import { listDecisionLines, LOAD_ACTION_APPEARANCES } from './load-actions.ts';

interface HistoryItem extends LoadHistoryEntry {
  /** The entered fields before this entry. */
  previousInput: LoadInput | undefined;
}

function listItemsNewestFirst(entries: LoadHistoryEntry[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousInput: LoadInput | undefined;
  for (const entry of entries) {
    items.unshift({ ...entry, previousInput });
    previousInput = entry.input ?? previousInput;
  }
  return items;
}

/** Summarizes a new load, or lists the fields that an edit changed. */
function useInputLines({ input, previousInput }: HistoryItem): string[] {
  const { t } = useTranslation();
  const formatLoadFields = useLoadFields();
  if (input === undefined) {
    return [];
  }
  const fields = formatLoadFields(input);
  if (previousInput === undefined) {
    return [joinDetails(fields.bolNumber, fields.litres), t('common.route', fields)];
  }
  const previousFields = formatLoadFields(previousInput);
  const lines = LOAD_FIELD_NAMES.filter((name) => fields[name] !== previousFields[name]).map((name) =>
    t('approvals.history.change', {
      label: t(`loads.${name}`),
      previous: previousFields[name] || t('loads.blankField'),
      next: fields[name] || t('loads.blankField'),
    }),
  );
  const havePhotosChanged = input.photoPaths.join() !== previousInput.photoPaths.join();
  return havePhotosChanged ? [...lines, t('approvals.history.photosChanged')] : lines;
}

function HistoryRow({ item }: { item: HistoryItem }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const inputLines = useInputLines(item);
  return (
    <ChangeRow
      {...LOAD_ACTION_APPEARANCES[item.action]}
      title={t(`approvals.history.action.${item.action}`, { name: item.actorName ?? t('common.removed') })}
      lines={[...inputLines, ...listDecisionLines(t, formatter, item)]}
      caption={formatter.formatDateTime(item.createdAt)}
    />
  );
}

export function LoadHistoryScreen({ route }: RouteProps<'LoadHistory'>): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useLoadHistory(route.params.loadId);
  return (
    <Screen header={<ScreenHeader title={t('approvals.history.title')} />}>
      <GroupedList
        groups={[{ key: 'history', items: listItemsNewestFirst(data?.result.entries ?? []) }]}
        getItemKey={(item) => item.id}
        renderItem={(item) => <HistoryRow item={item} />}
        header={data && <StatusBanner />}
        empty={error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ListSkeleton rowCount={3} />}
        onRefresh={() => refetch()}
      />
    </Screen>
  );
}
