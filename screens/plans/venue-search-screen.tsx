import { VenueRow } from '@/components/plans/venue-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useProposePlace } from '@/domains/plans/useProposals';
import { useVenueSearch } from '@/domains/plans/useVenueSearch';
import type { ScreenProps } from '@/navigation/routes';

type ResultsProps = {
  search: ReturnType<typeof useVenueSearch>;
  proposing: ReturnType<typeof useProposePlace>;
};

function Results({ search: { venues, typedName, isSearching }, proposing }: ResultsProps) {
  if (venues.data?.length) {
    return (
      <Section
        title={typedName ? 'Results' : 'Places between you'}
        aside={isSearching ? 'Searching…' : undefined}
      >
        <RowGroup>
          {venues.data.map((venue) => (
            <VenueRow key={venue.id} venue={venue} {...proposing({ venueId: venue.id })} />
          ))}
        </RowGroup>
        <Text variant="small" tone="muted">
          Distances are from the middle of your group. Places © OpenStreetMap contributors.
        </Text>
      </Section>
    );
  }
  if (isSearching) return <Skeleton />;
  if (venues.hasFailed) {
    return (
      <Banner
        icon="cloud-offline"
        message="Search isn’t working right now. You can still type a place and suggest it."
        actions={[{ label: 'Search again', onPress: venues.retry }]}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No places found nearby"
      message="You can suggest any place by typing its name, even the office kitchen."
    />
  );
}

export function VenueSearchScreen({ navigation, route }: ScreenProps<'VenueSearch'>) {
  const { matchId } = route.params;
  const search = useVenueSearch(matchId);
  const proposing = useProposePlace(matchId, () => {
    if (navigation.isFocused()) navigation.popTo('Chat', { matchId });
  });

  return (
    <Screen
      footer={
        search.typedName !== '' && (
          <Button
            label="Suggest it as typed"
            variant="tinted"
            {...proposing({ name: search.typedName })}
          />
        )
      }
    >
      <Field
        label="Search or type a place"
        placeholder="Sushi, a café, the office kitchen"
        value={search.text}
        onChangeText={search.setText}
        error={search.error}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      <Results search={search} proposing={proposing} />
    </Screen>
  );
}
