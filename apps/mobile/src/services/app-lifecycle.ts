import type { Observable } from 'rxjs';

export interface AppLifecycle {
  /** Emits true when the app returns to the foreground, and false when it leaves. */
  observeIsForeground(): Observable<boolean>;
}
