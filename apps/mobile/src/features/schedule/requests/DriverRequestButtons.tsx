import { pickRequestInput, type ScheduleRequestRecord, type SwapAnswer } from '@fuel-fleet/domain/schedule-requests';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandButton } from '../../../components/use-command-button.ts';
import { useAccount } from '../../../data/session/session-context.ts';
import { getErrorMessage } from '../../../i18n/error-messages.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Button, type ButtonProps } from '../../../ui/Button.tsx';
import { ButtonPair } from '../../../ui/ButtonPair.tsx';
import { useConfirm } from '../../../ui/ConfirmDialog.tsx';
import { useToast } from '../../../ui/Toast.tsx';
import { sendRequestAction } from './send-request-action.ts';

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

function useAnswerButton(request: ScheduleRequestRecord, swapAnswer: SwapAnswer): Omit<ButtonProps, 'label'> {
  const { t } = useTranslation();
  const button = useCommandButton({
    sendCommand: (api) => sendRequestAction(api, request, 'answer', { swapAnswer }),
    successMessage: t('schedule.request.answerSent'),
  });
  return { ...button, isDisabled: request.swapAnswer === swapAnswer };
}

/** For the colleague named in a swap. */
export function SwapAnswerButtons({ request }: { request: ScheduleRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const acceptButton = useAnswerButton(request, 'accepted');
  const declineButton = useAnswerButton(request, 'declined');
  return (
    <ButtonPair
      secondary={<Button {...declineButton} variant="danger" label={t('schedule.request.decline')} />}
      primary={<Button {...acceptButton} icon={Check} label={t('schedule.request.accept')} />}
    />
  );
}
