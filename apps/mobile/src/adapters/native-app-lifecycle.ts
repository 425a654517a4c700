import { AppState } from 'react-native';
import { Observable } from 'rxjs';
import type { AppLifecycle } from '../services/app-lifecycle.ts';

export const nativeAppLifecycle: AppLifecycle = {
  observeIsForeground: () =>
    new Observable((subscriber) => {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS reports 'inactive' under a system prompt, while the app is still on screen.
        if (state === 'active' || state === 'background') {
          subscriber.next(state === 'active');
        }
      });
      return () => subscription.remove();
    }),
};
