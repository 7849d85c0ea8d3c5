import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/banner';
import type { Position } from '@/core/geo/position';
import { describeDistance } from '@/core/geo/wording';
import type { AccessProblem } from '@/core/location/fix';
import { PROBLEM_MESSAGES } from '@/core/location/wording';
import { showFailure, showSuccess } from '@/domains/feedback/toasts';
import { usePlaceName } from '@/domains/location/places';
import { useLocate } from '@/domains/location/useLocate';
import { useSaveLocation, useOwnLocation } from '@/domains/location/useOwnLocation';
import { useAcceptMove, useLocationPrompt } from '@/domains/location/useLocationPrompt';

import { ProblemBanner } from './problem-banner';

function usePinAction(label: string, position: Position) {
  const { run, isPending } = useSaveLocation(() => showSuccess('Location pinned'));
  return { label, pending: isPending, onPress: () => run({ position, source: 'manual' }) };
}

function MovedBanner({ earlier, movedM }: { earlier: Position; movedM: number }) {
  const { title } = usePlaceName(earlier);
  const pinEarlier = usePinAction('Pin earlier location', earlier);
  const accept = useAcceptMove();

  return (
    <Banner
      icon="navigate"
      message={`Your location moved ${describeDistance(movedM)} with your phone, and open slots move with it.\nEarlier location: ${title}`}
      actions={[pinEarlier, { label: 'Keep following', onPress: accept.run }]}
    />
  );
}

function StaleBanner({ days }: { days: number }) {
  const navigation = useNavigation();
  const location = useOwnLocation();
  const { title } = usePlaceName(location.position);
  const confirm = useSaveLocation(() => showSuccess('Location confirmed'));

  return (
    <Banner
      icon="location"
      message={`Is this still your location?\n${title}, confirmed ${days} days ago`}
      actions={[
        {
          label: 'Yes, still here',
          pending: confirm.isPending,
          onPress: () => confirm.run(location),
        },
        { label: 'Move it', onPress: () => navigation.navigate('LocationPicker') },
      ]}
    />
  );
}

function NoAccessBanner({ problem }: { problem: AccessProblem }) {
  const pin = usePinAction('Pin it there', useOwnLocation().position);
  const save = useSaveLocation();
  const locate = useLocate({
    onFound: (position) => save.run({ position, source: 'gps' }),
    onMiss: (miss) => showFailure(PROBLEM_MESSAGES[miss.problem]),
  });
  const allow = { label: 'Allow location', pending: locate.isPending, onPress: locate.run };

  return (
    <ProblemBanner
      problem={problem}
      advice="Your location stays where it last was."
      actions={problem === 'denied' ? [allow, pin] : [pin]}
    />
  );
}

/** Asks about a location that has moved far, has gone stale or can no longer follow the phone. */
export function LocationBanners() {
  const prompt = useLocationPrompt();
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
