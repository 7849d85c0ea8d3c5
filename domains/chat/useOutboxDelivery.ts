import { useEffect } from 'react';

import { useIsOnline } from '@/domains/app/connection';

import { useOutbox } from './useOutbox';

/** Sends waiting messages whenever the phone is online, whether or not their chat is open. */
export function useOutboxDelivery(): void {
  const { courier } = useOutbox();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    courier.start();
    return courier.stop;
  }, [courier, isOnline]);
}
