import { useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';

import { PlanSummary } from '@/components/plans/plan-summary';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/constants/theme';
import { space } from '@/constants/tokens';
import { arrivalsLeft, isTimeToArrive } from '@/core/matches/arrival';
import { nextStep } from '@/core/matches/nextStep';
import { stateAt, type Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';
import { useAccount } from '@/domains/session/account';

import { ArrivalActions } from './arrival-actions';
import { PlaceCard } from './place-card';
import { PlanStep } from './plan-step';

// What doesn't fit scrolls, so that the thread keeps its room with large text too.
const MAX_SHARE_OF_SCREEN = 0.42;

/** The plan and its next step, pinned above the chat. It is one line while the member types. */
export function PlanPanel({ match, isTyping }: { match: Match; isTyping: boolean }) {
  const styles = useStyles();
  const { userId } = useAccount();
  const { height } = useWindowDimensions();
  const now = useNow();
  const isConfirmed = stateAt(match, now) === 'confirmed';
  const [wasConfirmed] = useState(isConfirmed);
  const [wantsCard, setWantsCard] = useState<boolean>();

  const hasStep = !['directions', 'none'].includes(nextStep(match, userId, now));
  const isArriving = isTimeToArrive(match, now) && arrivalsLeft(match, userId).length > 0;
  // Until the member chooses, the place card shows only for a plan that they saw being confirmed.
  const showsCard =
    isConfirmed && !isTyping && (wantsCard ?? !(wasConfirmed || hasStep || isArriving));

  function toggleCard() {
    Keyboard.dismiss();
    setWantsCard(!showsCard);
  }

  return (
    <View style={[styles.panel, { maxHeight: height * MAX_SHARE_OF_SCREEN }]}>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        {isConfirmed ? (
          <Touchable aria-expanded={showsCard} onPress={toggleCard}>
            <PlanSummary match={match} now={now} details={showsCard ? 'open' : 'folded'} />
          </Touchable>
        ) : (
          <PlanSummary match={match} now={now} />
        )}
        {!isTyping && (hasStep || isArriving || showsCard) && (
          <View style={styles.details}>
            <PlanStep match={match} now={now} />
            {isArriving && <ArrivalActions match={match} now={now} />}
            {showsCard && <PlaceCard match={match} />}
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  details: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
}));
