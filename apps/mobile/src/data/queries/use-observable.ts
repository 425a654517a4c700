import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { BehaviorSubject, Observable } from 'rxjs';

interface Emission<Value> {
  source: Observable<Value>;
  value?: Value;
  error?: Error;
}

interface ObservableOptions {
  /** Returns the previous observable's value until the new one emits, as a list that loads another page needs. */
  keepsPreviousValue?: boolean;
}

/** Returns the latest value of a memoized observable, or undefined before its first. An error is thrown in render. */
export function useObservable<Value>(source: Observable<Value>, options: ObservableOptions = {}): Value | undefined {
  const [emission, setEmission] = useState<Emission<Value>>();

  useEffect(() => {
    const subscription = source.subscribe({
      next: (value) => setEmission({ source, value }),
      error: (error: Error) => setEmission({ source, error }),
    });
    return () => subscription.unsubscribe();
  }, [source]);

  if (emission?.error !== undefined) {
    throw emission.error;
  }
  return emission?.source === source || options.keepsPreviousValue ? emission?.value : undefined;
}

export function useSubjectValue<Value>(subject: BehaviorSubject<Value>): Value {
  const subscribeToSubject = useCallback(
    (onChange: () => void) => {
      const subscription = subject.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [subject],
  );
  return useSyncExternalStore(subscribeToSubject, () => subject.value);
}
