import type { ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonPair } from '../../../ui/ButtonPair.tsx';
import { useConfirm } from '../../../ui/ConfirmDialog.tsx';
import { useRequestCommand } from './use-request-command.ts';
import { useRequestFormat } from './use-request-format.ts';

export function DecisionButtons({
  request,
  isInCard,
}: {
  request: ScheduleRequestRecord;
  isInCard?: boolean;
}): ReactNode {
  const { id, version, reason, driverId, date, swapWithId } = request;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { getDriverName } = useRequestFormat();
  const approval = useRequestCommand(request, 'approve', t('schedule.inbox.approved'));
  const denial = useRequestCommand(request, 'deny', t('schedule.inbox.denied'));

  async function approveRequest(): Promise<void> {
    if (request.kind === 'change') {
      navigation.navigate('ShiftEditor', { driverId, date, changeRequest: { id, version, reason } });
      return;
    }
    if (swapWithId !== null && request.swapAnswer === 'declined') {
      const isConfirmed = await requestConfirmation({
        title: t('schedule.inbox.declinedTitle', { name: getDriverName(swapWithId) }),
        message: t('schedule.inbox.declinedMessage'),
        confirmLabel: t('schedule.inbox.declinedConfirm'),
      });
      if (!isConfirmed) {
        return;
      }
    }
    await approval.runCommand();
  }

  async function denyRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('schedule.inbox.denyTitle', { name: getDriverName(driverId) }),
      message: t('schedule.inbox.denyMessage', { date: formatter.formatWeekdayAndDate(date) }),
      confirmLabel: t('schedule.inbox.denyConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await denial.runCommand();
    }
  }

  return (
    <ButtonPair
      secondary={
        <Button
          variant="danger"
          label={t('schedule.inbox.deny')}
          isCompact={isInCard}
          isBusy={denial.isPending}
          isDisabled={approval.isPending}
          onPress={() => void denyRequest()}
        />
      }
      primary={
        <Button
          variant={isInCard ? 'secondary' : 'primary'}
          icon={Check}
          label={t('schedule.inbox.approve')}
          isCompact={isInCard}
          isBusy={approval.isPending}
          isDisabled={denial.isPending}
          onPress={() => void approveRequest()}
        />
      }
    />
  );
}
