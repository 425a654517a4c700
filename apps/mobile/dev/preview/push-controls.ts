import type { PushNotification } from '@fuel-fleet/domain/push';
import type { FakePushService } from '../fakes/fake-push-service.ts';

/** What the panel posts to the phone's frame. */
export interface PushControlMessage {
  action: 'receivePush' | 'tapPush';
  push: PushNotification;
}

export function listenForPushControls(pushService: FakePushService): void {
  window.addEventListener('message', ({ origin, data }: MessageEvent<PushControlMessage | null>) => {
    if (origin !== location.origin) {
      return;
    }
    if (data?.action === 'receivePush') {
      pushService.foregroundPushes.next(data.push);
    } else if (data?.action === 'tapPush') {
      pushService.tapPush(data.push.payload);
    }
  });
}
