import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { Standing } from '@/core/plans/standing';

const ICONS = { time: 'time', place: 'location' } as const;

const TONES: Record<Standing['status'], Tone> = {
  open: 'primary',
  agreed: 'success',
  replaced: 'muted',
  lapsed: 'muted',
  cancelled: 'muted',
};

export function lookOf(
  part: 'time' | 'place',
  { status }: Standing,
): { icon: IconName; tone: Tone } {
  return { icon: ICONS[part], tone: TONES[status] };
}
