import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** What has been typed, as of the last pause. Clearing it takes no time. */
export function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
