import { useEffect } from 'react';

import { reportError } from '@/domains/diagnostics/reportError';
import type { Notifier } from '@/services/notifier';

/**
 * Withdraws reminders and banners once no member is signed in. This is no clean-up of an effect,
 * because Android also unmounts the app when it closes, and reminders must outlive that.
 */
export function useClearedNotifications(notifier: Notifier, hasNoMember: boolean): void {
  useEffect(() => {
    if (hasNoMember) notifier.clear().catch(reportError);
  }, [hasNoMember, notifier]);
}
