import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

/** Opens the schedule builder, where the edits can be changed, retried or discarded. */
export function UnsentShiftEditsRow({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon={CalendarDays} tone="warning" />}
      title={t('status.waitingCount.shift_edit', { count })}
      subtitle={t('sync.openSchedule')}
      onPress={() => navigation.navigate('ScheduleBuilder', undefined, { pop: true })}
    />
  );
}
