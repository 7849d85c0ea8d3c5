import { PlaceRow } from '@/components/plans/place-row';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { nextStep } from '@/core/matches/nextStep';
import type { Match } from '@/core/model/match';
import { useIsOnline } from '@/domains/app/connection';
import { useNow } from '@/domains/app/useNow';
import { useSuggestedPlaces } from '@/domains/plans/usePlaceSearch';
import { useProposePlace } from '@/domains/plans/useProposals';
import { useAccount } from '@/domains/session/account';

const SUGGESTIONS = 3;

function Suggestions({ match }: { match: Match }) {
  const { places, isAsking, hasFailed, retry } = useSuggestedPlaces(match);
  const proposing = useProposePlace(match.id);

  if (places.length === 0) {
    if (isAsking) return <Skeleton rows={2} />;
    return (
      hasFailed && (
        <Banner
          tone="muted"
          message="Couldn’t look for places nearby."
          actions={[{ label: 'Look again', onPress: retry }]}
        />
      )
    );
  }

  return (
    <Section title="Places between you" aside="Tap to suggest">
      <RowGroup>
        {places.slice(0, SUGGESTIONS).map((place) => (
          <PlaceRow key={place.id} place={place} {...proposing(place.choice)} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** A shortcut past the search, while a place is the member's next step. */
export function SuggestedPlaces({ match }: { match: Match }) {
  const step = nextStep(match, useAccount().userId, useNow());
  const isOnline = useIsOnline();
  if (step !== 'pickPlace' || !isOnline) return null;
  return <Suggestions match={match} />;
}
