import type { Person } from '@/core/model/user';
import { useServices } from '@/domains/app/services';
import { showSuccess } from '@/domains/feedback/toasts';
import { useAction } from '@/domains/feedback/useAction';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { addBlock, blocksFeed, liftBlock } from '@/services/repositories/blocks';

export function useBlocks() {
  return useLive(blocksFeed(useServices().firebase, useAccount().userId));
}

export function useBlock(person: Person, matchId: string, onBlocked: () => void) {
  const { firebase } = useServices();
  const { userId } = useAccount();

  return useAction(() => addBlock(firebase, { blockerId: userId, blockedId: person.id, matchId }), {
    onDone() {
      onBlocked();
      showSuccess(`${person.displayName} is blocked.`);
    },
  });
}

export function useUnblock(person: Person) {
  const { firebase } = useServices();
  const { userId } = useAccount();

  return useAction(() => liftBlock(firebase, { blockerId: userId, blockedId: person.id }), {
    onDone: () => showSuccess(`${person.displayName} is unblocked.`),
  });
}
