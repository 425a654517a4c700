import { pickRequestInput, type ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/session/session-context.ts';
import { getErrorMessage } from '../../../i18n/error-messages.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonPair } from '../../../ui/ButtonPair.tsx';
import { useConfirm } from '../../../ui/ConfirmDialog.tsx';
import { useToast } from '../../../ui/Toast.tsx';
import { useRequestCommand } from './use-request-command.ts';

/** For the driver who made the request. Both actions work offline. */
export function AuthorButtons({ request }: { request: ScheduleRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('schedule.request.withdrawTitle', { date: formatter.formatWeekdayAndDate(request.date) }),
      message: t('schedule.request.withdrawMessage'),
      confirmLabel: t('schedule.request.withdrawConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await outbox.deleteRecord('schedule_request', request.id, pickRequestInput(request));
      showToast(t('schedule.request.withdrawn'));
      navigation.goBack();
    } catch (error) {
      showToast(getErrorMessage(t, error), 'error');
    }
  }

  return (
    <ButtonPair
      secondary={
        <Button variant="danger" label={t('schedule.request.withdraw')} onPress={() => void withdrawRequest()} />
      }
      primary={
        <Button
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditScheduleRequest', { requestId: request.id })}
        />
      }
    />
  );
}

/** For the colleague named in a swap. */
export function SwapAnswerButtons({ request }: { request: ScheduleRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const acceptCommand = useRequestCommand(request, 'answer', t('schedule.request.answerSent'));
  const declineCommand = useRequestCommand(request, 'answer', t('schedule.request.answerSent'));
  return (
    <ButtonPair
      secondary={
        <Button
          variant="danger"
          label={t('schedule.request.decline')}
          isBusy={declineCommand.isPending}
          isDisabled={request.swapAnswer === 'declined' || acceptCommand.isPending}
          onPress={() => void declineCommand.runCommand({ swapAnswer: 'declined' })}
        />
      }
      primary={
        <Button
          icon={Check}
          label={t('schedule.request.accept')}
          isBusy={acceptCommand.isPending}
          isDisabled={request.swapAnswer === 'accepted' || declineCommand.isPending}
          onPress={() => void acceptCommand.runCommand({ swapAnswer: 'accepted' })}
        />
      }
    />
  );
}
