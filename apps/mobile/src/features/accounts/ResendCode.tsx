import type { MagicLinkRequest } from '@fuel-fleet/domain/auth';
import { countMillisecondsBetween } from '@fuel-fleet/domain/calendar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useServices } from '../../services/services-context.ts';
import { TextButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { useAuthentication } from './use-authentication.ts';

const RESEND_DELAY_SECONDS = 30;
const SECOND_MS = 1000;

/** Reads the clock on each tick, because timers pause while the user is in their mail app. */
function useResendCountdown(): { remainingSeconds: number; restartCountdown: () => void } {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(() => clock.getNow());
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const elapsedSeconds = Math.max(Math.floor(countMillisecondsBetween(startedAt, now) / SECOND_MS), 0);
  return {
    remainingSeconds: RESEND_DELAY_SECONDS - elapsedSeconds,
    restartCountdown: () => setStartedAt(clock.getNow()),
  };
}

export function ResendCode({ email, purpose }: MagicLinkRequest): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { requestMagicLink } = useAuthentication();
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await requestMagicLink({ email, purpose });
      restartCountdown();
      showToast(t('accounts.emailCode.resent'));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSending(false);
    }
  }

  return (
    <Card gap="xs">
      <Text variant="secondary" weight="semibold" align="center">
        {t('accounts.emailCode.resendHint')}
      </Text>
      {remainingSeconds > 0 ? (
        <Text variant="secondary" color="textSecondary" align="center" isTabular>
          {t('accounts.emailCode.resendCountdown', { secondCount: remainingSeconds })}
        </Text>
      ) : (
        <TextButton
          isCompact
          label={t(isSending ? 'accounts.emailCode.resending' : 'accounts.emailCode.resend')}
          isDisabled={isSending}
          onPress={() => void resendCode()}
        />
      )}
    </Card>
  );
}
