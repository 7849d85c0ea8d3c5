import { compare } from 'compare-versions';

import { useServices } from '@/domains/app/services';
import { APP_VERSION } from '@/domains/app/version';
import { useLive } from '@/domains/live/useLive';
import { appConfigFeed } from '@/services/repositories/appConfig';

export function useIsOutdated(): boolean {
  const minimum = useLive(appConfigFeed(useServices().firebase)).data?.minimumVersion;
  return minimum !== undefined && compare(APP_VERSION, minimum, '<');
}
