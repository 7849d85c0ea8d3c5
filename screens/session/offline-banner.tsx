import { Banner } from '@/components/ui/banner';
import { useStoredUser } from '@/domains/session/member';

/** The member's own document is always watched, so it also tells of a network that only looks fine. */
export function OfflineBanner() {
  if (!useStoredUser().hasFailed) return null;
  return <Banner tone="muted" icon="cloud-offline" message="Offline. This may be out of date." />;
}
