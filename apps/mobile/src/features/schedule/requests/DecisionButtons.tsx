import type { ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandButton } from '../../../components/use-command-button.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonPair } from '../../../ui/ButtonPair.tsx';
import type { Confirmation } from '../../../ui/ConfirmDialog.tsx';
import { sendRequestAction } from './send-request-action.ts';
import { useRequestFormat } from './use-request-format.ts';

interface DecisionButtonsProps {
  request: ScheduleRequestRecord;
  isInCard?: boolean;
}

export function DecisionButtons({ request, isInCard }: DecisionButtonsProps): ReactNode {
  const { id, version, reason, driverId, date, swapWithId } = request;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { getDriverName } = useRequestFormat();

  function findApprovalConfirmation(): Confirmation | undefined {
    if (swapWithId === null || request.swapAnswer !== 'declined') {
      return undefined;
    }
    return {
      title: t('schedule.inbox.declinedTitle', { name: getDriverName(swapWithId) }),
      message: t('schedule.inbox.declinedMessage'),
      confirmLabel: t('schedule.inbox.declinedConfirm'),
    };
  }

  function openEditor(): void {
    navigation.navigate('ShiftEditor', { driverId, date, changeRequest: { id, version, reason } });
  }

  const approveButton = useCommandButton({
    confirmation: findApprovalConfirmation(),
    sendCommand: (api) => sendRequestAction(api, request, 'approve'),
    successMessage: t('schedule.inbox.approved'),
  });
  const denyButton = useCommandButton({
    confirmation: {
      title: t('schedule.inbox.denyTitle', { name: getDriverName(driverId) }),
      message: t('schedule.inbox.denyMessage', { date: formatter.formatWeekdayAndDate(date) }),
      confirmLabel: t('schedule.inbox.denyConfirm'),
      isDestructive: true,
    },
    sendCommand: (api) => sendRequestAction(api, request, 'deny'),
    successMessage: t('schedule.inbox.denied'),
  });

  return (
    <ButtonPair
      secondary={
        <Button
          {...denyButton}
          variant="danger"
          label={t('schedule.inbox.deny')}
          isCompact={isInCard}
          isDisabled={approveButton.isBusy}
        />
      }
      primary={
        <Button
          variant={isInCard ? 'secondary' : 'primary'}
          icon={Check}
          label={t('schedule.inbox.approve')}
          isCompact={isInCard}
          isBusy={approveButton.isBusy}
          isDisabled={denyButton.isBusy}
          onPress={request.kind === 'change' ? openEditor : approveButton.onPress}
        />
      }
    />
  );
}
