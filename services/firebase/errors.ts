import { FirebaseError } from 'firebase/app';

/** Whether the security rules refused a read or a write. */
export function isDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}
