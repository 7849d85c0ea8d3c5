import { useEffect } from 'react';

import { useIsOnline } from '@/domains/app/connection';

import { useOutbox } from './useOutbox';

/** Sends waiting messages whenever the phone is online, whether or not their chat is open. */
export function useOutboxDelivery(): void {
  const { sender } = useOutbox();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    sender.start();
    return sender.stop;
  }, [sender, isOnline]);
}
