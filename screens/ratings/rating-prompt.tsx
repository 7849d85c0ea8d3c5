import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui/rows';
import { partnersOf, type Match } from '@/core/model/match';
import { whyNotRatable } from '@/core/ratings/rules';
import { listWords } from '@/core/text/listWords';
import { formatDay } from '@/core/time/format';
import { useNow } from '@/domains/app/useNow';
import { useOwnRating } from '@/domains/ratings/useOwnRating';
import { useAccount } from '@/domains/session/account';

function PromptUnlessRated({ match }: { match: Match }) {
  const navigation = useNavigation();
  const now = useNow();
  const names = partnersOf(match, useAccount().userId).map(({ displayName }) => displayName);

  if (useOwnRating(match.id).data !== null) return null;
  return (
    <RowGroup>
      <LinkRow
        icon="star"
        tone={match.kind}
        label={`How was ${match.kind}?`}
        detail={`${formatDay(match.date, now)}, with ${listWords(names)}`}
        onPress={() => navigation.navigate('Rating', { matchId: match.id })}
      />
    </RowGroup>
  );
}

/** Asks for a rating once the meal is over, and is nothing before that or after one is given. */
export function RatingPrompt({ match }: { match: Match }) {
  return whyNotRatable(match, useNow()) ? null : <PromptUnlessRated match={match} />;
}
