import { filter, merge, type Subscription } from 'rxjs';
import type { ApiClient } from '../../data/api/api-client.ts';
import { RepeatingTask } from '../../data/sync/repeating-task.ts';
import type { Services } from '../../services/services.ts';

/** Present while the server may hold this phone's token. It outlives the session and a restart. */
const TOKEN_REGISTERED_KEY = 'isPushTokenRegistered';

/** Runs `task` now, on reconnection and on returning to the foreground, until the result is unsubscribed. */
function startTask({ appLifecycle, networkMonitor }: Services, task: RepeatingTask): Subscription {
  void task.requestRun();
  const subscription = merge(networkMonitor.observeIsOnline(), appLifecycle.observeIsForeground())
    .pipe(filter(Boolean))
    .subscribe(() => void task.requestRun());
  subscription.add(() => void task.stop());
  return subscription;
}

/** Keeps the server's copy of the token current. The server binds it to a session, so a new session registers again. */
export function startTokenRegistration(services: Services, api: ApiClient): Subscription {
  const { preferences, pushService } = services;
  let registration: { token: string; accessToken: string } | undefined;

  const task = new RepeatingTask(async () => {
    if (api.sessionStatus.value !== 'active') {
      return;
    }
    const token = await pushService.getToken();
    const accessToken = api.getAccessToken();
    if (registration?.token !== token || registration.accessToken !== accessToken) {
      await preferences.setValue(TOKEN_REGISTERED_KEY, 'true');
      await api.sendRequest('PUT', '/push-token', { body: { token } });
      registration = { token, accessToken };
    }
  });

  const subscription = startTask(services, task);
  subscription.add(
    merge(pushService.observeTokenRefreshes(), api.sessionStatus).subscribe(() => void task.requestRun()),
  );
  return subscription;
}

/** Deletes the token of the user who signed out, and retries until the push provider is reachable. */
export function startTokenDeletion(services: Services): Subscription {
  const { preferences, pushService } = services;
  const task = new RepeatingTask(async () => {
    if ((await preferences.findValue(TOKEN_REGISTERED_KEY)) !== undefined) {
      await pushService.deleteToken();
      await preferences.deleteValue(TOKEN_REGISTERED_KEY);
    }
  });
  return startTask(services, task);
}
