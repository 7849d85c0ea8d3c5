import { VenueRow } from '@/components/plans/venue-row';
import { RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { isUpcoming, type Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';
import { useProposePlace } from '@/domains/plans/useProposals';
import { useSuggestedVenues } from '@/domains/plans/useVenueSearch';

const SUGGESTIONS = 3;

function Suggestions({ matchId }: { matchId: string }) {
  const { data: venues = [] } = useSuggestedVenues(matchId);
  const proposing = useProposePlace(matchId);
  // They are a shortcut. Without them, "Suggest a place" leads to search and free text.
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

export function SuggestedPlaces({ match }: { match: Match }) {
  const now = useNow();
  if (match.placeProposal || !isUpcoming(match, now)) return null;
  return <Suggestions matchId={match.id} />;
}
