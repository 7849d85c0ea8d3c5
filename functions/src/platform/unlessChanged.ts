import { GrpcStatus } from 'firebase-admin/firestore';

/** Awaits a write that has a `lastUpdateTime`, and gives `false` if the document had changed. */
export async function unlessChanged<Result>(write: Promise<Result>): Promise<Result | false> {
  try {
    return await write;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.FAILED_PRECONDITION) return false;
    throw error;
  }
}
