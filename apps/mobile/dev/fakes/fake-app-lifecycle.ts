import { Subject, type Observable } from 'rxjs';
import type { AppLifecycle } from '../../src/services/app-lifecycle.ts';

export class FakeAppLifecycle implements AppLifecycle {
  readonly isForeground = new Subject<boolean>();

  observeIsForeground(): Observable<boolean> {
    return this.isForeground;
  }
}
