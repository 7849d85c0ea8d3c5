import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Banner } from '@/components/ui/banner';
import { describePost } from '@/core/home/wording';
import { isActive } from '@/core/model/slot';
import { useMatches } from '@/domains/matches/useMatches';
import { useAccount } from '@/domains/session/account';
import { useLastPost } from '@/domains/slots/useLastPost';
import { useSlots } from '@/domains/slots/useSlots';

/** Says what became of the last post, until the member leaves Home. */
export function PostOutcome() {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { seriesId, setSeriesId } = useLastPost();
  const matches = useMatches().data ?? [];
  const slots = useSlots().data?.filter((slot) => slot.seriesId === seriesId && isActive(slot));
  useEffect(
    () => navigation.addListener('blur', () => setSeriesId(null)),
    [navigation, setSeriesId],
  );

  if (!slots?.length) return null;
  return (
    <Banner tone="success" icon="checkmark-circle" message={describePost(slots, matches, userId)} />
  );
}
