import { useMemo } from 'react';
import { defer } from 'rxjs';
import { findUnsavedLoadDraft, type LoadDraft, type LoadFormValues } from '../mutations/load-draft.ts';
import { useAccount } from '../session/session-context.ts';
import { useObservable } from './use-observable.ts';

/** True once the form holds something from a bill of lading, and so describes one particular load. */
export function hasBolDetails({ bolNumber, productLines, photoPaths }: LoadFormValues): boolean {
  return bolNumber !== '' || photoPaths.length > 0 || productLines.some((line) => line.litres !== '');
}

/** Reads the draft once, on mount. Returns undefined while reading, and null when there is none. */
export function useUnsavedLoadDraft(): LoadDraft | null | undefined {
  const account = useAccount();
  return useObservable(useMemo(() => defer(() => findUnsavedLoadDraft(account)), [account]));
}
