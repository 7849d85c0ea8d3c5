import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { ProposalProgress } from '@/core/matches/proposalProgress';

export const PART_ICONS = { time: 'time', place: 'location' } as const;

const TONES: Record<ProposalProgress['status'], Tone> = {
  open: 'primary',
  agreed: 'success',
  replaced: 'muted',
  lapsed: 'muted',
  cancelled: 'muted',
};

export function lookOf(
  part: 'time' | 'place',
  { status }: ProposalProgress,
): { icon: IconName; tone: Tone } {
  return { icon: PART_ICONS[part], tone: TONES[status] };
}
