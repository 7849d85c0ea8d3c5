import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { accountCall } from '@/functions/src/platform/calls';

import { beginDeletion, deletionsIn } from './deletions';
import { finishDeletion } from './finishDeletion';

const DELETIONS_A_SWEEP = 50;

/** Also for a member who is locked out: their data is still theirs to delete. */
export const deleteAccount = accountCall(
  'deleteAccount',
  async (backend, userId, { erasesMessages }) => {
    await beginDeletion(backend.db, userId, erasesMessages);
    await finishDeletion(backend, userId);
  },
);

/** Finishes the deletions that were cut short, and those that the operator began. */
export async function finishDeletions(backend: Backend): Promise<void> {
  const { docs } = await deletionsIn(backend.db).limit(DELETIONS_A_SWEEP).get();
  await attemptEach(docs, ({ id }) => finishDeletion(backend, id));
}
