import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/banner';
import type { Position } from '@/core/geo/position';
import { describeDistance } from '@/core/geo/wording';
import type { AccessProblem, LocationProblem } from '@/core/location/fix';
import { PROBLEM_MESSAGES } from '@/core/location/wording';
import type { LocationSource } from '@/core/model/user';
import { showFailure, showSuccess } from '@/domains/feedback/toasts';
import { useNearbyName } from '@/domains/location/places';
import { useLocate } from '@/domains/location/useLocate';
import { useSaveLocation, useOwnLocation } from '@/domains/location/useOwnLocation';
import { useAcceptMove, useLocationPrompt } from '@/domains/location/useLocationPrompt';

import { ProblemBanner } from './problem-banner';

const STAYS = 'Your location stays where it last was.';

function usePinAction(label: string, position: Position) {
  const { run, isPending } = useSaveLocation(() => showSuccess('Location pinned'));
  return { label, pending: isPending, onPress: () => run({ position, source: 'manual' }) };
}

function useLocateAction(label: string, source: LocationSource) {
  const save = useSaveLocation(() => showSuccess('Location updated'));
  const locate = useLocate({
    onFound: (position) => save.run({ position, source }),
    onMiss: (miss) => showFailure(PROBLEM_MESSAGES[miss.problem]),
  });
  return { label, pending: locate.isPending || save.isPending, onPress: locate.run };
}

function usePickerAction(label: string) {
  const navigation = useNavigation();
  return { label, onPress: () => navigation.navigate('LocationPicker') };
}

function RoughBanner() {
  const atWork = useLocateAction('I’m at work now', 'manual');
  const keep = usePinAction('Keep this pin', useOwnLocation().position);

  return (
    <Banner
      icon="locate"
      message="Your location is not exact, so you may miss people nearby. Set the exact place when you are at work."
      actions={[atWork, keep]}
    />
  );
}

function NotFoundBanner({ problem }: { problem: LocationProblem }) {
  const actions = [useLocateAction('Try again', 'gps'), usePickerAction('Choose on the map')];
  return <ProblemBanner problem={problem} advice={STAYS} actions={actions} />;
}

function MovedBanner({ earlier, movedM }: { earlier: Position; movedM: number }) {
  const name = useNearbyName(earlier);
  const moved = `Your location moved ${describeDistance(movedM)} with your phone, and open slots move with it.`;
  const pinEarlier = usePinAction('Pin earlier location', earlier);
  const accept = useAcceptMove();

  return (
    <Banner
      icon="navigate"
      message={name ? `${moved}\nEarlier location: ${name}` : moved}
      actions={[pinEarlier, { label: 'Keep following', onPress: accept.run }]}
    />
  );
}

function StaleBanner({ days }: { days: number }) {
  const move = usePickerAction('Move it');
  const location = useOwnLocation();
  const name = useNearbyName(location.position);
  const age = `${name ? `${name}, confirmed` : 'Confirmed'} ${days} days ago`;
  const confirm = useSaveLocation(() => showSuccess('Location confirmed'));

  return (
    <Banner
      icon="location"
      message={`Is your location still right?\n${age}`}
      actions={[
        {
          label: 'Yes, still here',
          pending: confirm.isPending,
          onPress: () => confirm.run(location),
        },
        move,
      ]}
    />
  );
}

function NoAccessBanner({ problem }: { problem: AccessProblem }) {
  const pin = usePinAction('Pin it there', useOwnLocation().position);
  const allow = useLocateAction('Allow location', 'gps');

  return (
    <ProblemBanner
      problem={problem}
      advice={STAYS}
      actions={problem === 'denied' ? [allow, pin] : [pin]}
    />
  );
}

/** Asks about a location that is rough or stale, has moved far or can't follow the phone. */
export function LocationBanners() {
  const prompt = useLocationPrompt();
  if (!prompt) return null;

  switch (prompt.kind) {
    case 'moved':
      return <MovedBanner earlier={prompt.earlier} movedM={prompt.movedM} />;
    case 'stale':
      return <StaleBanner days={prompt.days} />;
    case 'rough':
      return <RoughBanner />;
    case 'notFound':
      return <NotFoundBanner problem={prompt.problem} />;
    case 'noAccess':
      return <NoAccessBanner problem={prompt.problem} />;
  }
}
