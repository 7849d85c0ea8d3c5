import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PageList } from '@/components/company/page-list';
import { SearchField } from '@/components/company/search-field';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/layout';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { LinkRow } from '@/components/ui/rows';
import { space } from '@/constants/tokens';
import { holdsTyped, type Team } from '@/core/profile/teams';
import { countOf } from '@/core/text/countOf';
import { useAnswer } from '@/domains/feedback/useCall';

import { TeamSheet } from './team-sheet';

function TeamList({ teams }: { teams: Team[] }) {
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Team | null>(null);

  const header = (
    <Column gap="lg" style={styles.header}>
      <Heading
        eyebrow="Your company"
        title={countOf(teams.length, 'team')}
        message="People on one team are never matched. If a team is here twice, merge the two."
      />
      <SearchField label="Search teams" placeholder="Name" value={typed} onChangeText={setTyped} />
    </Column>
  );

  return (
    <>
      <PageList
        data={teams.filter(({ name }) => holdsTyped(name, typed))}
        keyExtractor={({ name }) => name}
        renderItem={({ item: team }) => (
          <LinkRow
            label={team.name}
            detail={countOf(team.memberCount, 'member')}
            onPress={() => setChosen(team)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="search" title="No team found" message="Try a part of its name." />
        }
      />
      {chosen && <TeamSheet team={chosen} teams={teams} onClose={() => setChosen(null)} />}
    </>
  );
}

export function TeamsScreen() {
  return (
    <LoadedScreen from={useAnswer('countTeams', {})}>
      {({ teams }) => <TeamList teams={teams} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
