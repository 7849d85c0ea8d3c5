import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { Slot, Target } from '@/core/model/slot';

export const TARGETS: Record<Target, { label: string; detail: string; icon: IconName }> = {
  company: { label: 'My company', detail: 'Only colleagues from other teams.', icon: 'business' },
  open: {
    label: 'Open to all',
    detail: 'Also people from other companies whose slots are open to all.',
    icon: 'earth',
  },
};

export const SLOT_STATES: Record<Slot['state'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'primary' },
  matched: { label: 'Matched', tone: 'success' },
  expired: { label: 'Expired', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

export const WAIT_FOR_NEW = {
  label: 'Wait for someone new',
  detail: 'Skips people you’ve met, until a day before.',
  icon: 'sparkles',
} as const;
