import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { Slot, Target } from '@/core/model/slot';
import type { PeopleMet } from '@/core/slots/draft';

export const TARGETS: Record<Target, { label: string; detail: string; icon: IconName }> = {
  company: { label: 'My company', detail: 'Only colleagues from other teams.', icon: 'business' },
  open: {
    label: 'Any company',
    detail: 'Also people from other companies who choose this too.',
    icon: 'earth',
  },
};

export const SLOT_STATES: Record<Slot['state'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'primary' },
  matched: { label: 'Matched', tone: 'success' },
  expired: { label: 'Expired', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

export const PEOPLE_MET_CHOICES: Record<
  PeopleMet,
  { label: string; detail: string; icon: IconName }
> = {
  newFirst: {
    label: 'New people first',
    detail:
      'Your first slot is matched at once. Later slots look for someone new until the afternoon before, then take anyone.',
    icon: 'sparkles',
  },
  onlyNew: {
    label: 'Only new people',
    detail: 'Never someone you’ve met in the last 30 days.',
    icon: 'person-add',
  },
  anyone: { label: 'Anyone', detail: 'Every slot is matched at once.', icon: 'people' },
};
