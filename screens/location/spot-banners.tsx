import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/banner';
import type { Position } from '@/core/geo/position';
import { describeDistance } from '@/core/geo/wording';
import type { AccessProblem } from '@/core/location/fix';
import { PROBLEM_MESSAGES } from '@/core/location/wording';
import { showFailure, showSuccess } from '@/domains/feedback/toasts';
import { usePlaceName } from '@/domains/location/places';
import { useLocate } from '@/domains/location/useLocate';
import { useSaveSpot, useSpot } from '@/domains/location/useSpot';
import { useAcceptMove, useSpotPrompt } from '@/domains/location/useSpotPrompt';

import { ProblemBanner } from './problem-banner';

function usePinAction(label: string, position: Position) {
  const { run, isPending } = useSaveSpot(() => showSuccess('Spot pinned'));
  return { label, pending: isPending, onPress: () => run({ position, source: 'manual' }) };
}

function MovedBanner({ earlier, movedM }: { earlier: Position; movedM: number }) {
  const { title } = usePlaceName(earlier);
  const pinEarlier = usePinAction('Pin earlier spot', earlier);
  const accept = useAcceptMove();

  return (
    <Banner
      icon="navigate"
      message={`Your spot moved ${describeDistance(movedM)} with your phone, and open slots move with it.\nEarlier spot: ${title}`}
      actions={[pinEarlier, { label: 'Keep following', onPress: accept.run }]}
    />
  );
}

function StaleBanner({ days }: { days: number }) {
  const navigation = useNavigation();
  const spot = useSpot();
  const { title } = usePlaceName(spot.position);
  const confirm = useSaveSpot(() => showSuccess('Spot confirmed'));

  return (
    <Banner
      icon="location"
      message={`Is this still your spot?\n${title}, confirmed ${days} days ago`}
      actions={[
        { label: 'Yes, still here', pending: confirm.isPending, onPress: () => confirm.run(spot) },
        { label: 'Move it', onPress: () => navigation.navigate('SpotPicker') },
      ]}
    />
  );
}

function NoAccessBanner({ problem }: { problem: AccessProblem }) {
  const pin = usePinAction('Pin it there', useSpot().position);
  const save = useSaveSpot();
  const locate = useLocate({
    onFound: (position) => save.run({ position, source: 'gps' }),
    onMiss: (miss) => showFailure(PROBLEM_MESSAGES[miss.problem]),
  });
  const allow = { label: 'Allow location', pending: locate.isPending, onPress: locate.run };

  return (
    <ProblemBanner
      problem={problem}
      advice="Your spot stays where it last was."
      actions={problem === 'denied' ? [allow, pin] : [pin]}
    />
  );
}

/** Asks about a spot that has moved far, has gone stale or can no longer follow the phone. */
export function SpotBanners() {
  const prompt = useSpotPrompt();
  if (!prompt) return null;

  switch (prompt.kind) {
    case 'moved':
      return <MovedBanner earlier={prompt.earlier} movedM={prompt.movedM} />;
    case 'stale':
      return <StaleBanner days={prompt.days} />;
    case 'noAccess':
      return <NoAccessBanner problem={prompt.problem} />;
  }
}
