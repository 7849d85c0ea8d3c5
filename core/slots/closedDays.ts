import { distanceM, type Position } from '@/core/geo/position';
import { snapToGrid } from '@/core/geo/privacyGrid';
import type { ClosedDay, Company } from '@/core/model/company';
import type { CalendarDate } from '@/core/time/types';

// Far enough to take in the grid cell of anybody who has pinned the office.
const AT_OFFICE_M = 250;

type Visit = Position & { date: CalendarDate };

/** An admin is told how many slots this covers, so it sees only their grid cells. */
export function covers({ date, officeId }: ClosedDay, visit: Visit, { offices }: Company): boolean {
  if (date !== visit.date) return false;
  if (officeId === null) return true;
  const office = offices.find(({ id }) => id === officeId);
  return office !== undefined && distanceM(office, snapToGrid(visit)) <= AT_OFFICE_M;
}

export function isClosed(visit: Visit, company: Company): boolean {
  return company.closedDays.some((day) => covers(day, visit, company));
}
