import { listApprovalEdits, type ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import { listScheduleWarnings } from '@fuel-fleet/domain/schedule-warnings';
import { applyShiftEdits, listDayShifts } from '@fuel-fleet/domain/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/formatter.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SkeletonBlock } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, useIsCompactLayout } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { useScheduleContext } from '../builder/use-schedule-context.ts';
import { WarningBanners } from '../builder/Warnings.tsx';
import { getShiftIcon } from '../shifts/shift-icon.ts';
import { useShiftFormat } from '../shifts/use-shift-format.ts';
import { useRequestFormat } from './use-request-format.ts';

const EFFECT_KEYS = { day_off: 'shiftRemoved', change: 'shiftEdited', swap: 'shiftReassigned' } as const;

/** What approving `request` would do to the current shifts, and the warnings that it would cause. */
export function RequestEffect({ request }: { request: ScheduleRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const { getDriverName } = useRequestFormat();
  const { formatHours, formatTruck } = useShiftFormat();
  const context = useScheduleContext(request.date, request.date);
  if (context === undefined) {
    return <SkeletonBlock height={88} borderRadius={RADIUS.field} />;
  }

  const edits = listApprovalEdits(request, context.shifts);
  const reassignedShifts = applyShiftEdits([], edits);
  const affectedShifts = request.kind === 'swap' ? reassignedShifts : listDayShifts(context.shifts, request);
  const warnings = listScheduleWarnings(reassignedShifts, {
    ...context,
    shifts: applyShiftEdits(context.shifts, edits),
  });
  return (
    <>
      <Column gap="sm" style={styles.panel}>
        <Text variant="badge" color="textSecondary">
          {t('schedule.inbox.effectTitle')}
        </Text>
        {affectedShifts.map((shift) => (
          <Row key={shift.id} gap="md" accessible>
            {!isCompactLayout && <Icon icon={getShiftIcon(shift)} color="primary" />}
            <Column isFlexible>
              <Text variant="secondary" weight="semibold">
                {t(`schedule.inbox.${EFFECT_KEYS[request.kind]}`, { name: getDriverName(shift.driverId) })}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {joinDetails(formatHours(shift), formatTruck(shift.truckId))}
              </Text>
            </Column>
          </Row>
        ))}
        {affectedShifts.length === 0 && (
          <Text variant="secondary">
            {t(request.kind === 'change' ? 'schedule.inbox.shiftAdded' : 'schedule.inbox.noEffect')}
          </Text>
        )}
      </Column>
      <WarningBanners warnings={warnings} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.background },
}));
