import { pushPayloadSchema, type PushNotification } from '@fuel-fleet/domain/push';
import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setAutoInitEnabled,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { defer, EMPTY, filter, map, merge, Observable, tap } from 'rxjs';
import type { PushService } from '../services/push-service.ts';

const DISABLED_PUSH_SERVICE: PushService = {
  isConfigured: false,
  getToken: () => Promise.reject(new Error('This build has no Firebase configuration file')),
  deleteToken: () => Promise.resolve(),
  observeTokenRefreshes: () => EMPTY,
  observeForegroundPushes: () => EMPTY,
  observeOpenedPushes: () => EMPTY,
};

/** Returns undefined for a payload that this version of the app does not know. */
function parseMessage({ data, notification }: RemoteMessage): PushNotification | undefined {
  const payload = pushPayloadSchema.safeParse(data).data;
  return payload && { title: notification?.title ?? '', body: notification?.body ?? '', payload };
}

function parseMessages(messages: Observable<RemoteMessage>): Observable<PushNotification> {
  return messages.pipe(
    map(parseMessage),
    filter((push) => push !== undefined),
  );
}

/** Call at the top level of the entry point: Android runs the background handler without mounting the app. */
export function createFirebasePushService(): PushService {
  if (getApps().length === 0) {
    return DISABLED_PUSH_SERVICE;
  }
  const messaging = getMessaging();
  // The system displays background pushes. The library logs a warning for each unless a handler is set.
  setBackgroundMessageHandler(messaging, () => Promise.resolve());

  // The library can report one tap both as an event and as the initial notification.
  let lastOpenedMessageId: string | undefined;
  const openedMessages = merge(
    defer(() => getInitialNotification(messaging)).pipe(filter((message) => message !== null)),
    new Observable<RemoteMessage>((subscriber) =>
      onNotificationOpenedApp(messaging, (message) => subscriber.next(message)),
    ),
  ).pipe(
    filter(({ messageId }) => messageId === undefined || messageId !== lastOpenedMessageId),
    tap(({ messageId }) => {
      lastOpenedMessageId = messageId;
    }),
  );

  return {
    isConfigured: true,
    // firebase.json turns auto-initialization off, so the phone has a token only while a user receives pushes.
    async getToken() {
      await setAutoInitEnabled(messaging, true);
      return getToken(messaging);
    },
    async deleteToken() {
      await setAutoInitEnabled(messaging, false);
      await deleteToken(messaging);
    },
    observeTokenRefreshes: () =>
      new Observable((subscriber) => onTokenRefresh(messaging, (token) => subscriber.next(token))),
    observeForegroundPushes: () =>
      parseMessages(new Observable((subscriber) => onMessage(messaging, (message) => subscriber.next(message)))),
    observeOpenedPushes: () => parseMessages(openedMessages).pipe(map((push) => push.payload)),
  };
}
