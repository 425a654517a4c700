import { ROLE_PUSH_TYPES, type PushPayload } from '@fuel-fleet/domain/push';
import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { race, timer } from 'rxjs';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { getPushTarget, isPushTarget } from './push-targets.ts';

/** After this the screen opens without its record, and shows the record when the pull delivers it. */
const PULL_TIMEOUT_MS = 2500;

interface PushNavigation {
  isOpening: boolean;
  isTargetVisible: (payload: PushPayload) => boolean;
  /** Pulls first, since a push can arrive before its record. */
  openPush: (payload: PushPayload) => void;
}

export function usePushNavigation(): PushNavigation {
  const navigation = useAppNavigation();
  const { role, syncEngine, userId } = useAccount();
  const [pendingPayload, setPendingPayload] = useState<PushPayload>();

  function isTargetVisible(payload: PushPayload): boolean {
    const topRoute = navigation.getState()?.routes.at(-1);
    return topRoute !== undefined && isPushTarget(topRoute, payload, userId);
  }

  function openPush(payload: PushPayload): void {
    // The notification list can still hold a push for an earlier user, whose screen this role does not have.
    if (ROLE_PUSH_TYPES[role].includes(payload.type)) {
      setPendingPayload(payload);
    }
  }

  const showTarget = useEffectEvent((payload: PushPayload) => {
    const { name, params } = getPushTarget(payload);
    setPendingPayload(undefined);
    if (!isTargetVisible(payload)) {
      navigation.dispatch(name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params));
    }
  });

  useEffect(() => {
    if (pendingPayload === undefined) {
      return undefined;
    }
    const subscription = race(syncEngine.synchronize(), timer(PULL_TIMEOUT_MS)).subscribe(() =>
      showTarget(pendingPayload),
    );
    return () => subscription.unsubscribe();
  }, [pendingPayload, syncEngine]);

  return { isOpening: pendingPayload !== undefined, isTargetVisible, openPush };
}
