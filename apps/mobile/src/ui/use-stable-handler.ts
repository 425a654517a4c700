import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that keeps its identity and calls the latest `handler`, for the props of a memoized row. */
export function useStableHandler<Argument>(handler: (argument: Argument) => void): (argument: Argument) => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((argument) => handlerRef.current(argument), []);
}
