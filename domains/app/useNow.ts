import { useEffect, useState } from 'react';

import { SECOND } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

import { useOnReturn } from './appState';
import { useServices } from './services';

/** The time, read again at each interval and on return from the background, where timers stop. */
export function useNow(interval = 15 * SECOND): Instant {
  const { now } = useServices();
  const [instant, setInstant] = useState(now);

  useOnReturn(() => setInstant(now()));
  useEffect(() => {
    const timer = setInterval(() => setInstant(now()), interval);
    return () => clearInterval(timer);
  }, [interval, now]);

  return instant;
}
