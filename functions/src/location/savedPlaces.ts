import { withSavedPlace } from '@/core/location/savedPlaces';
import { toNamedSite } from '@/functions/src/matching/findPlace';
import { memberCall, requireActive } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';
import { movePlace } from '@/functions/src/slots/markDue';
import { readOwnSchedule } from '@/functions/src/slots/ownSlots';

import { CHOSEN_MOVES } from './setSpot';

export const saveOwnPlace = memberCall('saveOwnPlace', async (backend, { id: userId }, input) => {
  await enforceRateLimit(backend, userId, CHOSEN_MOVES);
  const place = toNamedSite(input);

  await backend.db.runTransaction(async (tx) => {
    const schedule = await readOwnSchedule(tx, backend, userId);
    const savedPlaces = withSavedPlace(schedule.owner.savedPlaces, place);
    tx.update(usersIn(backend.db).doc(userId), { savedPlaces });
    movePlace(tx, backend, schedule, place);
  });
});

/** Its slots and repeats keep their own copy, and so stay where they are. */
export const deleteOwnPlace = memberCall('deleteOwnPlace', ({ db }, member, { placeId }) => {
  const ref = usersIn(db).doc(member.id);
  return db.runTransaction(async (tx) => {
    const { savedPlaces } = requireActive((await tx.get(ref)).data());
    tx.update(ref, { savedPlaces: savedPlaces.filter(({ id }) => id !== placeId) });
  });
});
