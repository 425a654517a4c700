import { addDays, type LocalDate } from '@fuel-fleet/domain/calendar';
import { groupItems, listUniqueValues } from '@fuel-fleet/domain/collections';
import type { Shift } from '@fuel-fleet/domain/shifts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useDatedRecords } from '../../data/queries/dated-records.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, TextButton } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { MAX_FOOTER_FONT_SCALE } from '../../ui/tokens.ts';
import { RecipientRow } from './builder/RecipientRow.tsx';
import { useActiveDrivers } from './builder/use-active-drivers.ts';
import { useScheduleEmail } from './builder/use-schedule-email.ts';

function EmailForm({ weekStart, shifts }: { weekStart: LocalDate; shifts: Shift[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const drivers = useActiveDrivers();
  const driverIds = drivers.map((driver) => driver.id);
  const shiftsByDriverId = groupItems(shifts, (shift) => shift.driverId);
  const [selectedIds, setSelectedIds] = useState(() => driverIds.filter((id) => shiftsByDriverId.has(id)));
  const { statuses, error, sendEmails } = useScheduleEmail(weekStart);

  const selectedCount = selectedIds.length;
  const isSending = Object.values(statuses).includes('sending');
  const failedDrivers = drivers.filter((driver) => statuses[driver.id] === 'failed');
  const failedCount = failedDrivers.length;
  const isRetry = selectedCount > 0 && selectedIds.every((id) => statuses[id] === 'failed');
  const isDone = selectedCount === 0 && Object.keys(statuses).length > 0;
  const isAllSelected = selectedCount >= drivers.length;

  function toggleDriver(driverId: string): void {
    setSelectedIds((ids) => (ids.includes(driverId) ? ids.filter((id) => id !== driverId) : [...ids, driverId]));
  }

  async function emailSelectedDrivers(): Promise<void> {
    if (selectedCount === 0) {
      showToast(t('schedule.email.noSelection'), 'error');
      return;
    }
    const failedIds = await sendEmails(selectedIds);
    setSelectedIds(failedIds);
    // The toast also reaches a broker who left the screen while it was sending.
    if (failedIds.length === 0) {
      showToast(t('schedule.email.sent', { count: selectedCount }));
    } else {
      showToast(t('schedule.email.failed', { count: failedIds.length }), 'error');
    }
  }

  const selectAllButton = (
    <TextButton
      isCompact
      label={t(isAllSelected ? 'schedule.email.selectNone' : 'schedule.email.selectAll')}
      onPress={() => setSelectedIds(isAllSelected ? [] : driverIds)}
    />
  );
  const selectionTitle = t('schedule.email.selectedCount', { selected: selectedCount, total: drivers.length });
  return (
    <Screen
      header={<ScreenHeader title={t('schedule.email.title')} />}
      footer={
        <>
          {error ? (
            <ErrorBanner error={error} />
          ) : (
            failedCount > 0 && (
              <Banner
                tone="danger"
                icon={MailX}
                title={t('schedule.email.failed', { count: failedCount })}
                maxFontScale={MAX_FOOTER_FONT_SCALE}
              />
            )
          )}
          {isDone && !isSending ? (
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          ) : (
            <Button
              icon={Mail}
              label={isRetry ? t('common.retry') : t('schedule.email.send', { count: selectedCount })}
              isBusy={isSending}
              onPress={() => void emailSelectedDrivers()}
            />
          )}
        </>
      }
    >
      <GroupedList
        groups={[
          {
            key: 'drivers',
            title: selectionTitle,
            action: selectAllButton,
            items: listUniqueValues([...failedDrivers, ...drivers]),
          },
        ]}
        getItemKey={(driver) => driver.id}
        renderItem={(driver) => (
          <RecipientRow
            driver={driver}
            shiftCount={shiftsByDriverId.get(driver.id)?.length ?? 0}
            status={statuses[driver.id]}
            isSelected={selectedIds.includes(driver.id)}
            onToggle={() => toggleDriver(driver.id)}
          />
        )}
        header={
          <>
            <StatusBanner offlineMessage={t('status.offlineCommand')} />
            <ListCard>
              <ListRow
                leading={<IconTile icon={CalendarDays} />}
                title={formatter.formatWeek(weekStart)}
                subtitle={t('schedule.email.explanation')}
              />
            </ListCard>
          </>
        }
      />
    </Screen>
  );
}

export function EmailScheduleScreen({ route }: RouteProps<'EmailSchedule'>): ReactNode {
  const { t } = useTranslation();
  const { weekStart } = route.params;
  const shifts = useDatedRecords('shift', weekStart, addDays(weekStart, 6));
  if (shifts === undefined) {
    return <SkeletonScreen title={t('schedule.email.title')} />;
  }
  return <EmailForm weekStart={weekStart} shifts={shifts} />;
}
