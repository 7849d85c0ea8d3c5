import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { MoreToLoad } from '@/components/chat/more-to-load';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { matchListRows, type MatchListRow } from '@/core/chat/matchList';
import { useNow } from '@/domains/app/useNow';
import { useMatchHistory } from '@/domains/matches/useMatches';
import { OfflineBanner } from '@/screens/session/offline-banner';

import { MatchItem } from './match-item';

function renderRow({ item }: { item: MatchListRow }) {
  if (item.type === 'heading') {
    return (
      <Text variant="eyebrow" tone="muted" role="heading" style={styles.heading}>
        {item.title}
      </Text>
    );
  }
  return (
    <View style={styles.match}>
      <MatchItem match={item.match} />
    </View>
  );
}

function Opening() {
  return (
    <Column gap="lg">
      <Heading
        eyebrow="Matches"
        title="Who you meet"
        message="Agree on a place and a time, then go."
      />
      <OfflineBanner />
    </Column>
  );
}

function NoMatches() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chatbubbles"
      title="No matches yet"
      message="When a slot of yours fits someone’s, your chat opens here."
      action={{ label: 'Post a slot', onPress: () => navigation.navigate('SlotEditor') }}
    />
  );
}

export function MatchesScreen() {
  const matches = useMatchHistory();
  const now = useNow();

  if (!matches.data?.length) {
    return (
      <Screen edges={[]}>
        <Opening />
        <Loaded from={matches}>{() => <NoMatches />}</Loaded>
      </Screen>
    );
  }
  return (
    <FlashList
      data={matchListRows(matches.data, now)}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      ListHeaderComponent={Opening}
      ListFooterComponent={matches.older && <MoreToLoad what="older matches" {...matches.older} />}
      onEndReached={matches.older?.load}
      // Otherwise the list holds its rows still, and a new match lands above them, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter },
  heading: { paddingTop: space.xl },
  match: { paddingTop: space.md },
});
