import { Banner } from '@/components/ui/banner';
import { BAN, nextCancellationBans, recentCancellations } from '@/core/slots/ban';
import { useNow } from '@/domains/app/useNow';
import { useMember } from '@/domains/session/member';

/** What one more cancellation would mean for the member. */
export function CancellationWarning() {
  const member = useMember();
  const now = useNow();
  const count = recentCancellations(member, now).length + 1;

  if (nextCancellationBans(member, now)) {
    return (
      <Banner
        tone="danger"
        icon="warning"
        message={`That makes ${count} cancellations in ${BAN.withinDays} days, so you won’t be able to post slots for ${BAN.lastsDays} days.`}
      />
    );
  }
  return (
    <Banner
      tone="muted"
      message={`This counts as a cancellation. After ${BAN.cancellations} in ${BAN.withinDays} days, you can’t post slots for ${BAN.lastsDays} days.`}
    />
  );
}
