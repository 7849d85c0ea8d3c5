import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { accountCall } from '@/functions/src/platform/calls';
import { forEachDocument } from '@/functions/src/platform/paging';

import { beginDeletion, deletionsIn } from './deletions';
import { finishDeletion } from './finishDeletion';

/** Also for a member who is locked out: their data is still theirs to delete. */
export const deleteAccount = accountCall(
  'deleteAccount',
  async (backend, userId, { erasesMessages }) => {
    await beginDeletion(backend.db, userId, erasesMessages);
    await finishDeletion(backend, userId);
  },
);

/** Finishes the deletions that were cut short, and those that the operator began. */
export function finishDeletions(backend: Backend, deadline: Instant): Promise<void> {
  const query = deletionsIn(backend.db);
  return forEachDocument(backend, { query, deadline }, ({ id }) => finishDeletion(backend, id));
}
