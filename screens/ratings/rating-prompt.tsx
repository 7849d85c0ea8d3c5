import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui/rows';
import { partnerNames } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import { whyNotRatable } from '@/core/ratings/rules';
import { formatDay } from '@/core/time/format';
import { useNow } from '@/domains/app/useNow';
import { useOwnRating } from '@/domains/ratings/useOwnRating';
import { useRater } from '@/domains/ratings/useRater';
import { useAccount } from '@/domains/session/account';

function PromptUnlessRated({ match }: { match: Match }) {
  const navigation = useNavigation();
  const now = useNow();
  const names = partnerNames(match, useAccount().userId);

  if (useOwnRating(match.id).data !== null) return null;
  return (
    <RowGroup>
      <LinkRow
        icon="star"
        tone={match.kind}
        label={`How was ${match.kind}?`}
        detail={`${formatDay(match.date, now)}, with ${names}`}
        onPress={() => navigation.navigate('Rating', { matchId: match.id })}
      />
    </RowGroup>
  );
}

/** Asks for a rating once the meal is over, and is nothing before that or after one is given. */
export function RatingPrompt({ match }: { match: Match }) {
  return whyNotRatable(match, useRater(), useNow()) ? null : <PromptUnlessRated match={match} />;
}
