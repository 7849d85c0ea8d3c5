import { nearest } from '@/core/geo/nearest';
import type { Position } from '@/core/geo/position';
import type { Office } from '@/core/model/company';
import { Refusal } from '@/core/refusal';
import { lineSchema } from '@/core/text/characters';
import { isVisible, nameKey } from '@/core/text/tidy';

const MAX_OFFICES = 50;
const AT_OFFICE_M = 60;

export const officeNameSchema = lineSchema(40).refine(isVisible, 'Give the office a name.');

/** Adds the office, or replaces the one with its id. */
export function withOffice(offices: Office[], office: Office): Office[] {
  const others = offices.filter(({ id }) => id !== office.id);
  if (others.some(({ name }) => nameKey(name) === nameKey(office.name))) {
    throw new Refusal('already-exists', 'Another office has that name.');
  }
  if (others.length >= MAX_OFFICES) {
    throw new Refusal('resource-exhausted', `A company can have up to ${MAX_OFFICES} offices.`);
  }
  return [...others, office].sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
}

export function withoutOffice(offices: Office[], officeId: string): Office[] {
  return offices.filter(({ id }) => id !== officeId);
}

export function officeAt(position: Position, offices: Office[]): Office | undefined {
  return nearest(offices, position, AT_OFFICE_M);
}
