import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

import { useServices } from './services';

/** The time, read again at each interval and on return from the background, where timers rest. */
export function useNow(interval = 15 * SECOND): Instant {
  const { now } = useServices();
  const [instant, setInstant] = useState(now);

  useEffect(() => {
    const readClock = () => setInstant(now());
    const timer = setInterval(readClock, interval);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [interval, now]);

  return instant;
}
