import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed at an interval and whenever the app comes back to the front. */
export function useNow(everyMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = (): void => setNow(new Date());
    const timer = setInterval(renew, everyMs);
    const listener = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [everyMs]);
  return now;
}
