import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui/rows';
import type { Match } from '@/core/model/match';
import { whyNotRatable } from '@/core/ratings/rules';
import { useNow } from '@/domains/app/useNow';
import { useOwnRating } from '@/domains/ratings/useOwnRating';

function PromptUnlessRated({ match }: { match: Match }) {
  const navigation = useNavigation();
  if (useOwnRating(match.id).data !== null) return null;
  return (
    <RowGroup>
      <LinkRow
        icon="star"
        tone={match.kind}
        label={`How was ${match.kind}?`}
        detail="Rate it in a few taps. It’s private."
        onPress={() => navigation.navigate('Rating', { matchId: match.id })}
      />
    </RowGroup>
  );
}

/** Asks for a rating once the meal is over, and is nothing before that or after one is given. */
export function RatingPrompt({ match }: { match: Match }) {
  return whyNotRatable(match, useNow()) ? null : <PromptUnlessRated match={match} />;
}
