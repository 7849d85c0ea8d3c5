// The newer API adds to a calendar that it must first read, which takes a permission everywhere.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/core/matches/calendarEvent';
import { Refusal } from '@/core/refusal';

/** Opens the system's own event form, filled in. The member saves it there. */
export async function addToCalendar({ title, location, startsAt, endsAt }: CalendarEvent) {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw new Refusal('permission-denied', 'Allow calendar access in Settings to add this plan.');
  }
  await createEventInCalendarAsync({
    title,
    location,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
  });
}
