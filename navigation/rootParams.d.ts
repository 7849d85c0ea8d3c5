import type { Routes } from './routes';

// How React Navigation learns the routes that `useNavigation` can go to.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
