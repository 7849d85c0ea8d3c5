import { GrpcStatus } from 'firebase-admin/firestore';

/**
 * Awaits a write that was made with a `lastUpdateTime`, and gives `false` if a document had changed.
 *
 * The matcher writes slots in this way instead of locking them as it reads. Saves that race plan
 * the same groups, so they would all hold the locks that all of them are waiting for.
 */
export async function unlessChanged<Result>(write: Promise<Result>): Promise<Result | false> {
  try {
    return await write;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.FAILED_PRECONDITION) return false;
    throw error;
  }
}
