import { effectOf, locationOf } from '@/core/location/ownLocation';
import { DAY } from '@/core/time/durations';
import { memberCall, requireActive } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';
import { timeZoneAt } from '@/functions/src/platform/timeZoneAt';

// Moving about is how somebody would probe where others are. Refreshes are counted apart, so that
// a day of travel leaves the member free to pin their location.
export const CHOSEN_MOVES = {
  name: 'moveSpot',
  uses: 20,
  windowMs: DAY,
  message: 'You’ve moved your location a lot today. Try again tomorrow.',
};
const FOLLOWED_MOVES = {
  name: 'refreshSpot',
  uses: 30,
  windowMs: DAY,
  message:
    'Your location has moved a lot today, so it won’t move again until tomorrow. You can still pin it.',
};

export const setSpot = memberCall('setSpot', async (backend, member, input) => {
  const { source, isRefresh, isRough, ...position } = input;
  const request = { position, isRefresh };
  const intended = effectOf(request, locationOf(member));
  if (intended === 'none') return;
  if (intended === 'move') {
    await enforceRateLimit(backend, member.id, isRefresh ? FOLLOWED_MOVES : CHOSEN_MOVES);
  }

  const ref = usersIn(backend.db).doc(member.id);
  await backend.db.runTransaction(async (tx) => {
    const effect = effectOf(request, locationOf(requireActive((await tx.get(ref)).data())));
    if (effect === 'none') return;
    const move = effect === 'move' && { ...position, timeZone: timeZoneAt(position) };
    tx.update(ref, {
      ...move,
      locationSource: source,
      isLocationRough: isRough,
      locatedAt: backend.now(),
    });
  });
});
