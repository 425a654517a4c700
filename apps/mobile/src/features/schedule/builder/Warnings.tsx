import { listUniqueValues } from '@fuel-fleet/domain/collections';
import type { ScheduleWarning } from '@fuel-fleet/domain/schedule-warnings';
import type { DriverDay } from '@fuel-fleet/domain/shifts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { capitalizeFirstLetter, joinDetails } from '../../../i18n/formatter.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { GroupedList } from '../../../ui/GroupedList.tsx';
import { IconTile } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { getShiftIcon } from '../shifts/shift-icon.ts';
import { useShiftFormat } from '../shifts/use-shift-format.ts';

function buildWarningKey({ kind, ownerId }: ScheduleWarning): string {
  return `${kind}:${ownerId}`;
}

function useWarningTitle(): (warning: ScheduleWarning) => string {
  const { t } = useTranslation();
  const { users } = useReferenceData();
  const { formatTruck } = useShiftFormat();
  return ({ kind, ownerId }) =>
    t(`schedule.warnings.${kind}`, {
      name: users.get(ownerId)?.fullName ?? formatTruck(ownerId) ?? t('common.removed'),
    });
}

export function WarningBanners({ warnings }: { warnings: ScheduleWarning[] }): ReactNode {
  const formatTitle = useWarningTitle();
  return warnings.map((warning) => (
    <Banner key={buildWarningKey(warning)} tone="warning" icon={TriangleAlert} title={formatTitle(warning)} />
  ));
}

interface WeekWarningsProps {
  warnings: ScheduleWarning[];
  onEditDay: (day: DriverDay) => void;
}

/** Shows the first warning, and opens the list of all warnings with their shifts. */
export function WeekWarnings({ warnings, onEditDay }: WeekWarningsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatTitle = useWarningTitle();
  const { users } = useReferenceData();
  const { formatHours } = useShiftFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [firstWarning] = warnings;
  if (firstWarning === undefined) {
    return null;
  }

  const dates = listUniqueValues(firstWarning.shifts.map((shift) => shift.date));
  const weekdays = dates.map((date) => formatter.formatPattern(date, dates.length === 1 ? 'cccc' : 'ccc'));
  const otherCount = warnings.length - 1;
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={formatTitle(firstWarning)}
        message={joinDetails(
          formatter.formatList(weekdays),
          otherCount > 0 && t('schedule.warnings.more', { count: otherCount }),
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('schedule.warnings.title')} onClose={() => setIsOpen(false)} isFullHeight>
          <GroupedList
            groups={warnings.map((warning) => ({
              key: buildWarningKey(warning),
              title: formatTitle(warning),
              items: warning.shifts,
            }))}
            getItemKey={(shift) => shift.id}
            renderItem={(shift) => (
              <ListRow
                leading={<IconTile icon={getShiftIcon(shift)} tone="warning" />}
                title={capitalizeFirstLetter(formatter.formatWeekdayAndDate(shift.date))}
                subtitle={joinDetails(users.get(shift.driverId)?.fullName, formatHours(shift, 'short'))}
                onPress={() => {
                  setIsOpen(false);
                  onEditDay(shift);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
