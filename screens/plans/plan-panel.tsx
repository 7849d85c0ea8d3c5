import { useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';

import { PlanSummary } from '@/components/plans/plan-summary';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/constants/theme';
import { space } from '@/constants/tokens';
import { isUpcoming, stateAt, type Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';

import { PlaceCard } from './place-card';
import { PlaceStep, TimeStep } from './plan-steps';

// The chat keeps its room: the panel starts folded on a screen that is short for its text size,
// and what doesn't fit scrolls.
const MIN_HEIGHT_TO_OPEN = 640;
const MAX_SHARE_OF_SCREEN = 0.42;

/** The plan, pinned above the chat. It is one line while `folded`, and once the meal is over. */
export function PlanPanel({ match, folded }: { match: Match; folded: boolean }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const now = useNow();
  const [wantsOpen, setWantsOpen] = useState(height / fontScale >= MIN_HEIGHT_TO_OPEN);
  const isOpen = wantsOpen && !folded;
  const isConfirmed = stateAt(match, now) === 'confirmed';

  function toggle() {
    Keyboard.dismiss();
    setWantsOpen(!isOpen);
  }

  if (!isConfirmed && !isUpcoming(match, now)) {
    return (
      <View style={styles.panel}>
        <PlanSummary match={match} now={now} />
      </View>
    );
  }
  return (
    <View style={[styles.panel, { maxHeight: height * MAX_SHARE_OF_SCREEN }]}>
      <Touchable aria-expanded={isOpen} onPress={toggle}>
        <PlanSummary match={match} now={now} details={isOpen ? 'open' : 'folded'} />
      </Touchable>
      {isOpen && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
          <TimeStep match={match} now={now} />
          <PlaceStep match={match} now={now} />
          {isConfirmed && <PlaceCard match={match} />}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  details: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
}));
