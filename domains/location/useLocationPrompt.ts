import { useStore } from 'zustand';

import { promptFor } from '@/core/location/prompt';
import { MINUTE } from '@/core/time/durations';
import { useNow } from '@/domains/app/useNow';
import { useAction } from '@/domains/feedback/useAction';

import { useOwnLocation } from './useOwnLocation';
import { useLocationTracker } from './useLocationTracker';

export function useLocationPrompt() {
  return promptFor(useOwnLocation(), useStore(useLocationTracker().store), useNow(MINUTE));
}

export function useAcceptMove() {
  return useAction(useLocationTracker().forgetEarlier);
}
