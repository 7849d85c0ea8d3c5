import { useIs24Hour } from '@/constants/clock';
import { formatTime, formatWindow } from '@/core/time/format';
import type { ClockTime } from '@/core/time/types';

/** Writes times with the 12- or 24-hour clock that the phone is set to. */
export function useTimeFormat() {
  const is24Hour = useIs24Hour();
  return {
    time: (time: ClockTime) => formatTime(time, is24Hour),
    window: ({ startTime, endTime }: { startTime: ClockTime; endTime: ClockTime }) =>
      formatWindow(startTime, endTime, is24Hour),
  };
}
