import { useEffect, useState } from 'react';
import { useServices } from './contexts';

const UPDATE_INTERVAL_MS = 30_000;

/** The corrected current time for display. To timestamp an action, call `serverClock.getNow()`. */
export function useNow(): Date {
  const { serverClock, settings } = useServices();
  const [now, setNow] = useState(serverClock.getNow);
  useEffect(() => {
    const update = (): void => setNow(serverClock.getNow());
    const timer = setInterval(update, UPDATE_INTERVAL_MS);
    const unsubscribe = settings.store.subscribe(update);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [serverClock, settings]);
  return now;
}
