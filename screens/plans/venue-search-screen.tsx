import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { PlacePreview } from '@/components/plans/place-preview';
import { PlaceRow } from '@/components/plans/place-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Match } from '@/core/model/match';
import type { CompanyOption, VenueOption } from '@/core/venues/options';
import { useMatch } from '@/domains/matches/useMatches';
import { useOpenWebsite } from '@/domains/plans/useOpenWebsite';
import { usePlaceSearch } from '@/domains/plans/usePlaceSearch';
import { useProposePlace } from '@/domains/plans/useProposals';
import type { ScreenProps } from '@/navigation/routes';

type ResultsProps = {
  search: ReturnType<typeof usePlaceSearch>;
  proposing: ReturnType<typeof useProposePlace>;
  onPreview: (place: VenueOption | CompanyOption) => void;
};

function Results({ search, proposing, onPreview }: ResultsProps) {
  const { places, typedName, isSearching, hasFailed } = search;
  if (places.length > 0) {
    return (
      <Section
        title={typedName ? 'Results' : 'Places between you'}
        aside={isSearching ? 'Searching…' : undefined}
      >
        <RowGroup>
          {places.map((place) =>
            // A typed place is only a name, so there is nothing to preview.
            place.source === 'typed' ? (
              <PlaceRow key={place.id} place={place} {...proposing(place.choice)} />
            ) : (
              <PlaceRow
                key={place.id}
                place={place}
                opensPreview
                onPress={() => onPreview(place)}
              />
            ),
          )}
        </RowGroup>
        <Text variant="small" tone="muted">
          Distances are from the middle of your group. Places © OpenStreetMap contributors.
        </Text>
      </Section>
    );
  }
  if (isSearching) return <Skeleton />;
  if (hasFailed) return null;
  return (
    <EmptyState
      icon="search"
      title="No places found nearby"
      message="You can suggest any place by typing its name, even the office kitchen."
    />
  );
}

function VenueSearch({ match }: { match: Match }) {
  const navigation = useNavigation<ScreenProps<'VenueSearch'>['navigation']>();
  const search = usePlaceSearch(match);
  const [previewed, setPreviewed] = useState<VenueOption | CompanyOption>();
  const openWebsite = useOpenWebsite();
  const proposing = useProposePlace(match.id, () => {
    setPreviewed(undefined);
    if (navigation.isFocused()) navigation.popTo('Chat', { matchId: match.id });
  });

  function preview(place: VenueOption | CompanyOption) {
    Keyboard.dismiss();
    setPreviewed(place);
  }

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
      {search.hasFailed && !search.isSearching && (
        <Banner
          icon="cloud-offline"
          message="Search isn’t working right now. You can still type a place and suggest it."
          actions={[{ label: 'Search again', onPress: search.retry }]}
        />
      )}
      <Results search={search} proposing={proposing} onPreview={preview} />
      {previewed && (
        <PlacePreview
          place={previewed}
          meal={{ date: match.date, time: match.timeProposal.choice }}
          suggest={proposing(previewed.choice)}
          onOpenWebsite={openWebsite}
          onClose={() => setPreviewed(undefined)}
        />
      )}
    </Screen>
  );
}

export function VenueSearchScreen({ route }: ScreenProps<'VenueSearch'>) {
  return (
    <LoadedScreen from={useMatch(route.params.matchId)}>
      {(match) => <VenueSearch match={match} />}
    </LoadedScreen>
  );
}
