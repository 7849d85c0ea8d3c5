import type { Plan } from './match';

/** Says that a member's own calendar has, or is about to get, an invitation to a match. */
export type CalendarEntry = {
  userId: string;
  matchId: string;
  /** The plan of the last invitation, or null until one has gone out. */
  plan: Plan | null;
};
