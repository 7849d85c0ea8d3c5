import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { invariant } from 'es-toolkit';
import { use } from 'react';

import type { Destination } from '@/core/notices/banner';

/** The screens that notifications lead to, from outside any screen. */
export function useDestinations() {
  const navigation = use(NavigationContainerRefContext);
  invariant(navigation, 'Notices are handled inside the navigation container.');

  const isOpen = (screen: string, matchId: string) => {
    const { name, params = {} } = navigation.getCurrentRoute() ?? {};
    return name === screen && 'matchId' in params && params.matchId === matchId;
  };

  const open = (destination: Destination) => {
    if (!('matchId' in destination)) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: destination.screen }));
    } else if (!isOpen(destination.screen, destination.matchId)) {
      // On top of what is open, so that no form or draft is lost.
      navigation.dispatch(StackActions.push(destination.screen, { matchId: destination.matchId }));
    }
  };

  return { isOpen, open };
}
