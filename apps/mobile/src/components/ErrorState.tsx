import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../data/api/api-error.ts';
import { getErrorMessage } from '../i18n/error-messages.ts';
import { Banner } from '../ui/Banner.tsx';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { MAX_FOOTER_FONT_SCALE } from '../ui/tokens.ts';
import { useAnnouncement } from '../ui/use-announcement.ts';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  children?: ReactNode;
}

/** Fills a screen whose content could not be fetched. */
export function ErrorState({ error, onRetry, children }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const appearance =
    getErrorCode(error) === 'NETWORK_UNAVAILABLE'
      ? ({ icon: CloudOff, tone: 'neutral', title: t('status.offline') } as const)
      : ({ icon: CircleAlert, tone: 'danger', title: t('common.errorTitle') } as const);
  const message = getErrorMessage(t, error);
  useAnnouncement([appearance.title, message]);
  return (
    <EmptyState {...appearance} message={message}>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

/** Shows why an action failed, beside the button that retries it. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    Boolean(error) && (
      <Banner tone="danger" icon={CircleAlert} title={getErrorMessage(t, error)} maxFontScale={MAX_FOOTER_FONT_SCALE} />
    )
  );
}
