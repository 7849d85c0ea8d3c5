import { useStore } from 'zustand';

import { promptFor } from '@/core/location/prompt';
import { MINUTE } from '@/core/time/durations';
import { useNow } from '@/domains/app/useNow';
import { useAction } from '@/domains/feedback/useAction';

import { useSpot } from './useSpot';
import { useSpotTracker } from './useSpotTracker';

export function useSpotPrompt() {
  return promptFor(useSpot(), useStore(useSpotTracker().store), useNow(MINUTE));
}

export function useAcceptMove() {
  return useAction(useSpotTracker().forgetEarlier);
}
