import { Banner } from '@/components/ui/banner';
import type { Repeat } from '@/core/model/slot';
import { describeRepeat } from '@/core/slots/wording';
import { useRepeatChange } from '@/domains/slots/useRepeatChange';
import { useRepeats } from '@/domains/slots/useSlots';
import { useBanNotice } from '@/domains/slots/useAvailability';
import { LocationBanners } from '@/screens/location/location-banners';
import { OfflineBanner } from '@/screens/session/offline-banner';
import { ConfirmEmailBanner } from '@/screens/signIn/confirm-email-banner';

function PausedBanner({ repeat }: { repeat: Repeat }) {
  const resume = useRepeatChange(repeat.id, 'resume');
  return (
    <Banner
      icon="pause-circle"
      message={`${describeRepeat(repeat)} is paused, as you didn’t open your last two matches.`}
      actions={[{ label: 'Resume', ...resume }]}
    />
  );
}

export function HomeBanners() {
  const banNotice = useBanNotice();
  const paused = useRepeats().data?.filter(({ renewsAt }) => renewsAt === null);

  return (
    <>
      <OfflineBanner />
      <ConfirmEmailBanner />
      <LocationBanners />
      {banNotice && <Banner tone="danger" icon="pause-circle" message={banNotice} />}
      {paused?.map((repeat) => (
        <PausedBanner key={repeat.id} repeat={repeat} />
      ))}
    </>
  );
}
