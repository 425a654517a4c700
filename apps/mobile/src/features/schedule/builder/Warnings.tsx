import { listUniqueValues } from '@fuel-fleet/domain/collections';
import type { ScheduleWarning } from '@fuel-fleet/domain/schedule-warnings';
import type { DriverDay } from '@fuel-fleet/domain/shifts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { capitalizeFirstLetter, joinDetails } from '../../../i18n/formatter.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { GroupedList } from '../../../ui/GroupedList.tsx';
import { Icon, IconTile } from '../../../ui/Icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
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

/** One running text, because a `Banner` with a title and a message would cover a row of the grid. */
function WarningSummary({
  title,
  message,
  onPress,
}: {
  title: string;
  message: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  useAnnouncement([title, message]);
  return (
    <Touchable onPress={() => onPress()}>
      <Row style={styles.summary}>
        <Icon icon={TriangleAlert} color="warning" />
        <Text variant="secondary" color="warning" isFlexible maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          <Text variant="secondary" color="warning" weight="semibold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </Text>
          {` · ${message}`}
        </Text>
        <Icon icon={ChevronRight} color="warning" />
      </Row>
    </Touchable>
  );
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
  const weekdays = dates.map((date) => formatter.formatPattern(date, 'cccc'));
  const otherCount = warnings.length - 1;
  return (
    <>
      <WarningSummary
        title={formatTitle(firstWarning)}
        message={joinDetails(
          weekdays.length === 1 ? weekdays[0] : t('schedule.shiftCount', { count: firstWarning.shifts.length }),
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
                subtitle={joinDetails(formatHours(shift, 'short'), users.get(shift.driverId)?.fullName)}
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

const useStyles = createStyles((colors) => ({
  summary: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.warningSoft,
  },
}));
