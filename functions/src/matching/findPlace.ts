import type { Firestore } from 'firebase-admin/firestore';

import type { NamedSite, User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { companiesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';
import { timeZoneAt } from '@/functions/src/platform/timeZoneAt';

export function toNamedSite({ id, name, lat, lng }: Omit<NamedSite, 'timeZone'>): NamedSite {
  return { id, name, lat, lng, timeZone: timeZoneAt({ lat, lng }) };
}

/** The saved place or the office that a `placeId` names. A slot can keep its `current`, deleted one. */
export async function findPlace(
  db: Firestore,
  member: User,
  placeId: string | null,
  current: NamedSite | null = null,
): Promise<NamedSite | null> {
  if (placeId === null) return null;
  const saved = member.savedPlaces.find(({ id }) => id === placeId);
  if (saved) return saved;

  const { offices } = required(await companiesIn(db).doc(member.companyId).get());
  const office = offices.find(({ id }) => id === placeId);
  if (office) return toNamedSite(office);
  if (current?.id === placeId) return current;
  throw new Refusal('not-found', 'That location has been deleted. Choose another.');
}
