import type { IconName } from '@/components/ui/icon';
import type { LocationSource } from '@/core/model/user';

export const SOURCE_ICONS: Record<LocationSource, IconName> = {
  manual: 'location',
  gps: 'navigate',
};
