import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that runs the latest `callback` and never changes, so that memoised children do not re-render. */
export function useStableCallback<Argument>(callback: (argument: Argument) => void): (argument: Argument) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument) => callbackRef.current(argument), []);
}
