import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';

import type { Match } from '@/core/model/match';
import type { Reminder } from '@/core/notices/banner';
import { remindersFor } from '@/core/notices/reminders';
import { useServices } from '@/domains/app/services';
import { reportError } from '@/domains/diagnostics/reportError';
import { useMember } from '@/domains/session/member';

import { useReader } from './useReader';

/** Keeps the phone's reminders equal to the confirmed plans. It changes nothing until the matches have loaded. */
export function useReminders(matches: Match[] | undefined, token: string | null | undefined) {
  const { notifier } = useServices();
  const isWanted = useMember().notifications.reminders;
  const readerNow = useReader();
  const scheduled = useRef<Reminder[]>(undefined);

  useEffect(() => {
    if (matches === undefined || token === undefined) return;
    const reminders =
      isWanted && token ? remindersFor(matches, readerNow(), notifier.maxDelayMs) : [];
    if (isEqual(reminders, scheduled.current)) return;
    scheduled.current = reminders;
    notifier.setReminders(reminders).catch(reportError);
  }, [isWanted, matches, notifier, readerNow, token]);
}
