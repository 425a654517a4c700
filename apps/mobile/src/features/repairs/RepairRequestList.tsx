import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { repairStatusSchema, type RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useRepairRequests } from '../../data/queries/repair-requests.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { REPAIR_STATUS_TONES, RepairStatusBadge } from './RepairStatusBadge.tsx';

const PAGE_SIZE = 50;

function RepairRequestRow({ request }: { request: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { users, currentUser, organisation } = useReferenceData();
  const mechanicName = users.get(request.mechanicId ?? '')?.fullName ?? t('chat.repairs.unassigned');
  const date = getLocalDate(request.completedAt ?? request.createdAt, organisation.timeZone);
  return (
    <Touchable onPress={() => navigation.navigate('RepairRequest', { requestId: request.id })}>
      <Row gap="md" align="flex-start" style={styles.row}>
        {!isCompactLayout && <IconTile icon={Wrench} tone={REPAIR_STATUS_TONES[request.status]} />}
        <Column gap="xxs" isFlexible>
          <Row justify="space-between" canWrap>
            <Text weight="semibold">{t('common.unit', { unitNumber: request.unitNumber })}</Text>
            {request.invoiceAmount === null ? (
              <RepairStatusBadge status={request.status} />
            ) : (
              <Text weight="semibold" isTabular>
                {formatter.formatMoney(request.invoiceAmount)}
              </Text>
            )}
          </Row>
          <Text variant="secondary" numberOfLines={isCompactLayout ? 4 : 2}>
            {request.description}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(currentUser.role === 'broker' ? mechanicName : request.plate, formatter.formatDate(date))}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

/** The repair requests that this user receives, grouped by status. */
export function RepairRequestList({ notice, empty }: { notice?: ReactNode; empty: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const requests = useRepairRequests(limit);
  const groups = repairStatusSchema.options.map((status) => ({
    key: status,
    title: t(`chat.repairs.statusGroup.${status}`),
    items: requests?.filter((request) => request.status === status) ?? [],
  }));
  return (
    <GroupedList
      groups={groups}
      getItemKey={(request) => request.id}
      renderItem={(request) => <RepairRequestRow request={request} />}
      header={
        <>
          <StatusBanner />
          {notice}
        </>
      }
      empty={requests === undefined ? <ListSkeleton /> : empty}
      onRefresh={() => syncEngine.synchronize()}
      onEndReached={requests?.length === limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
