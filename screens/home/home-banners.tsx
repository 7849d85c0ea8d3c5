import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/banner';
import type { Repeat } from '@/core/model/slot';
import { describeAway, describeRepeat } from '@/core/slots/wording';
import { useIsOnline } from '@/domains/app/connection';
import { useRepeatChange } from '@/domains/slots/useRepeatChange';
import { useRepeats } from '@/domains/slots/useSlots';
import { useAway, useBanNotice } from '@/domains/slots/useAvailability';
import { LocationBanners } from '@/screens/location/location-banners';

function PausedBanner({ repeat }: { repeat: Repeat }) {
  const resume = useRepeatChange(repeat, 'resume');
  return (
    <Banner
      icon="pause-circle"
      message={`${describeRepeat(repeat)} is paused, as you didn’t open your last two matches.`}
      actions={[{ label: 'Resume', ...resume }]}
    />
  );
}

export function HomeBanners() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const banNotice = useBanNotice();
  const away = useAway();
  const paused = useRepeats().data?.filter(({ renewsAt }) => renewsAt === null);

  return (
    <>
      {!isOnline && (
        <Banner tone="muted" icon="cloud-offline" message="Offline. This may be out of date." />
      )}
      <LocationBanners />
      {banNotice && <Banner tone="danger" icon="pause-circle" message={banNotice} />}
      {away && (
        <Banner
          icon="airplane"
          message={`You’re away ${describeAway(away)}.`}
          actions={[{ label: 'Change days', onPress: () => navigation.navigate('Away') }]}
        />
      )}
      {paused?.map((repeat) => (
        <PausedBanner key={repeat.id} repeat={repeat} />
      ))}
    </>
  );
}
