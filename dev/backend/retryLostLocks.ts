import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

function throwAsAborted(error: unknown): never {
  const hasLostLock = error instanceof Error && error.message.includes('invalid or closed');
  throw hasLostLock ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/**
 * The SDK runs a transaction again when it has lost a lock. The emulator can report that as
 * "Transaction is invalid or closed", which the SDK doesn't know and takes for a final error.
 */
export function retryLostLocks(db: Firestore): void {
  const run = db.runTransaction.bind(db);
  db.runTransaction = (work, options) => run((tx) => work(tx).catch(throwAsAborted), options);
}
