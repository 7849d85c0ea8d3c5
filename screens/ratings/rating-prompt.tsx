import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { InfoRow, LinkRow, RowGroup } from '@/components/ui/rows';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/tokens';
import { chatTitle } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import { whyNotRatable } from '@/core/ratings/rules';
import { formatDay } from '@/core/time/format';
import { useNow } from '@/domains/app/useNow';
import { useDismissedPrompts } from '@/domains/ratings/useDismissedPrompts';
import { useMissedMeals } from '@/domains/ratings/useMissedMeals';
import { useOwnRating } from '@/domains/ratings/useOwnRating';
import { useRater } from '@/domains/ratings/useRater';
import { useAccount } from '@/domains/session/account';

function useQuestion(match: Match) {
  const navigation = useNavigation();
  return {
    icon: 'star',
    tone: match.kind,
    label: `How was ${match.kind}?`,
    detail: `${formatDay(match.date, useNow())}, with ${chatTitle(match, useAccount().userId)}`,
    onPress: () => navigation.navigate('Rating', { matchId: match.id }),
  } as const;
}

/** Home's question about a meal that waits for its rating. */
export function RatingPrompt({ match }: { match: Match }) {
  const { onPress, ...question } = useQuestion(match);
  const { dismiss } = useDismissedPrompts();
  return (
    <RowGroup>
      <Row style={styles.prompt}>
        <Touchable onPress={onPress} style={styles.question}>
          <InfoRow {...question} />
        </Touchable>
        <IconButton
          icon="close"
          label={`Don’t ask about this ${match.kind}`}
          onPress={() => dismiss(match.id)}
        />
      </Row>
    </RowGroup>
  );
}

function LinkUnlessAnswered({ match }: { match: Match }) {
  const question = useQuestion(match);
  const isRated = useOwnRating(match.id).data !== null;
  const isMissed = useMissedMeals()?.some(({ matchId }) => matchId === match.id);
  if (isRated || isMissed) return null;
  return (
    <RowGroup>
      <LinkRow {...question} />
    </RowGroup>
  );
}

/** The chat's way to the rating, from when the meal is over until the member has answered. */
export function RatingLink({ match }: { match: Match }) {
  return whyNotRatable(match, useRater(), useNow()) ? null : <LinkUnlessAnswered match={match} />;
}

const styles = StyleSheet.create({ prompt: { marginRight: -space.sm }, question: { flex: 1 } });
