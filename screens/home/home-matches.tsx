import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import type { Match } from '@/core/model/match';
import { useMatchesToRate } from '@/domains/ratings/useMatchesToRate';
import { MatchItem } from '@/screens/chat/match-item';
import { RatingPrompt } from '@/screens/ratings/rating-prompt';

import { NextMeal } from './next-meal';

// More would push the slots out of sight, and each match has its slot among those too.
const LATER_SHOWN = 2;

export function HomeMatches({ matches }: { matches: Match[] }) {
  const navigation = useNavigation();
  const [toRate] = useMatchesToRate();
  const [next, ...later] = matches;

  return (
    <>
      {toRate && <RatingPrompt match={toRate} />}
      {next && <NextMeal key={next.id} match={next} />}
      {later.length > 0 && (
        <Section title="After that">
          {later.slice(0, LATER_SHOWN).map((match) => (
            <MatchItem key={match.id} match={match} />
          ))}
          {later.length > LATER_SHOWN && (
            <Button
              label={`See all ${matches.length} matches`}
              variant="plain"
              compact
              onPress={() => navigation.navigate('Tabs', { screen: 'Matches' })}
            />
          )}
        </Section>
      )}
    </>
  );
}
