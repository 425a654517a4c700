import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { MAX_FOOTER_FONT_SCALE } from '../../ui/tokens.ts';
import { useBillingService } from './use-billing.ts';

interface SubscriptionButtonProps {
  isSubscribed: boolean;
  /** The store forbids the link. Managing is hidden too, because its pages can sell a plan. */
  isHidden: boolean;
}

export function SubscriptionButton({ isSubscribed, isHidden }: SubscriptionButtonProps): ReactNode {
  const { t } = useTranslation();
  const billingService = useBillingService();
  const opening = useMutation({
    mutationFn: () => (isSubscribed ? billingService.manageSubscription() : billingService.startSubscription()),
  });
  if (isHidden) {
    return (
      <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
        {t('billing.purchaseLinkHidden')}
      </Text>
    );
  }
  return (
    <>
      {opening.isError && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('billing.unavailable')}
          maxFontScale={MAX_FOOTER_FONT_SCALE}
        />
      )}
      <Button
        icon={ExternalLink}
        label={t(isSubscribed ? 'billing.manage' : 'billing.subscribe')}
        isBusy={opening.isPending}
        onPress={opening.mutate}
      />
    </>
  );
}
