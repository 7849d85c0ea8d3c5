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

// The chat keeps its room: with large text the panel starts folded, and what doesn't fit scrolls.
const LARGE_TEXT_SCALE = 1.3;
const MAX_SHARE_OF_SCREEN = 0.36;

/** The plan, pinned above the chat. It is one line while `folded`, and once the meal is over. */
export function PlanPanel({ match, folded }: { match: Match; folded: boolean }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const now = useNow();
  const [wantsOpen, setWantsOpen] = useState(fontScale < LARGE_TEXT_SCALE);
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
    <View style={styles.panel}>
      <Touchable aria-expanded={isOpen} onPress={toggle}>
        <PlanSummary match={match} now={now} details={isOpen ? 'open' : 'folded'} />
      </Touchable>
      {isOpen && (
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_SHARE_OF_SCREEN }}
          contentContainerStyle={styles.details}
        >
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
