import { useTimeFormat } from '@/components/ui/useTimeFormat';
import type { OpenProposal } from '@/core/matches/proposalProgress';

/** Puts what is proposed into words: a time on the phone's kind of clock, or a place's name. */
export function useChoiceFormat() {
  const format = useTimeFormat();
  return ({ part, choice }: OpenProposal) => (part === 'time' ? format.time(choice) : choice);
}
