import { VenueRow } from '@/components/plans/venue-row';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { nextStep } from '@/core/matches/nextStep';
import type { Match } from '@/core/model/match';
import { useIsOnline } from '@/domains/app/connection';
import { useNow } from '@/domains/app/useNow';
import { useProposePlace } from '@/domains/plans/useProposals';
import { useSuggestedVenues } from '@/domains/plans/useVenueSearch';
import { useAccount } from '@/domains/session/account';

const SUGGESTIONS = 3;

function Suggestions({ matchId }: { matchId: string }) {
  const { data: venues, isAsking, retry } = useSuggestedVenues(matchId);
  const proposing = useProposePlace(matchId);

  if (!venues) {
    return isAsking ? (
      <Skeleton rows={2} />
    ) : (
      <Banner
        tone="muted"
        message="Couldn’t look for places nearby."
        actions={[{ label: 'Look again', onPress: retry }]}
      />
    );
  }
  if (venues.length === 0) return null;

  return (
    <Section title="Places between you" aside="Tap to suggest">
      <RowGroup>
        {venues.slice(0, SUGGESTIONS).map((venue) => (
          <VenueRow key={venue.id} venue={venue} {...proposing({ venueId: venue.id })} />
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
  return <Suggestions matchId={match.id} />;
}
