import { Refusal } from '@/core/refusal';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import { memberCall } from '@/functions/src/platform/calls';

import { repeatsIn } from './ownSlots';
import { renewRepeat } from './renewRepeat';

export const changeRepeat = memberCall('changeRepeat', async (backend, member, input) => {
  const ref = repeatsIn(backend.db).doc(input.repeatId);
  const repeat = (await ref.get()).data();
  const isOwn = repeat?.userId === member.id;

  if (input.change === 'stop') {
    if (isOwn) await ref.delete();
    return;
  }
  if (!isOwn) throw new Refusal('not-found', 'This repeat has been stopped.');
  await ref.update({ renewsAt: backend.now(), startedAt: backend.now() });
  await matchSavedSlots(backend, await renewRepeat(backend, repeat));
});
