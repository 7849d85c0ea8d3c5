import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { Side } from '@/core/model/games';

export const GAMES = {
  ladder: { label: 'Ladder game', icon: 'shuffle' },
  balance: { label: 'Balance game', icon: 'swap-horizontal' },
} satisfies Record<string, { label: string; icon: IconName }>;

export const SIDE_TONES: Record<Side, Tone> = { A: 'sky', B: 'rose' };

const LANE_TONES: Tone[] = ['primary', 'coffee', 'rose', 'lunch'];

/** By lane and not by person, so that no two members of one ladder share a colour. */
export function laneTone(lane: number): Tone {
  return LANE_TONES[lane] ?? 'primary';
}
