import { BAN } from './ban';

export function describeBan(endsOn: string): string {
  return `After ${BAN.cancellations} cancellations in ${BAN.withinDays} days, posting is paused. You can post again on ${endsOn}.`;
}
