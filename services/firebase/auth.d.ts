import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The React Native build of the package exports this, but its typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
