import type { PushNotification, PushPayload } from '@fuel-fleet/domain/push';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAccount } from '../../data/session/session-context.ts';
import { useServices } from '../../services/services-context.ts';
import { ForegroundPushBanner, OpeningPushBanner } from './PushBanners.tsx';
import { usePushNavigation } from './use-push-navigation.ts';
import { usePushRegistration } from './use-push-registration.ts';

const BANNER_DURATION_MS = 8000;

/** Registers the phone for pushes, displays those that arrive in the foreground, and opens those that are tapped. */
export function PushListener(): ReactNode {
  const { haptics, pushService } = useServices();
  const { syncEngine } = useAccount();
  const { isOpening, isTargetVisible, openPush } = usePushNavigation();
  const [visiblePush, setVisiblePush] = useState<PushNotification>();
  usePushRegistration();

  function handleTap(payload: PushPayload): void {
    setVisiblePush(undefined);
    openPush(payload);
  }

  const handleOpenedPush = useEffectEvent(handleTap);
  const handleForegroundPush = useEffectEvent((push: PushNotification) => {
    void syncEngine.synchronize();
    if (!isTargetVisible(push.payload)) {
      setVisiblePush(push);
      haptics.playFeedback('success');
      AccessibilityInfo.announceForAccessibility(push.title);
    }
  });

  useEffect(() => {
    const subscription = pushService.observeOpenedPushes().subscribe((payload) => handleOpenedPush(payload));
    subscription.add(pushService.observeForegroundPushes().subscribe((push) => handleForegroundPush(push)));
    return () => subscription.unsubscribe();
  }, [pushService]);

  useEffect(() => {
    const timer = visiblePush && setTimeout(() => setVisiblePush(undefined), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visiblePush]);

  if (isOpening) {
    return <OpeningPushBanner />;
  }
  return (
    visiblePush && (
      <ForegroundPushBanner
        push={visiblePush}
        onPress={() => handleTap(visiblePush.payload)}
        onDismiss={() => setVisiblePush(undefined)}
      />
    )
  );
}
