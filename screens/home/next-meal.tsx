import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MealCard } from '@/components/home/meal-card';
import { useChoiceFormat } from '@/components/plans/useChoiceFormat';
import { Button, type Action } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { isTimeToArrive } from '@/core/matches/arrival';
import { nextStep, proposalToAnswer, type NextStep } from '@/core/matches/nextStep';
import { silenceDeadline } from '@/core/matches/silence';
import type { Match } from '@/core/model/match';
import { useIsOnline } from '@/domains/app/connection';
import { useNow } from '@/domains/app/useNow';
import { useUnreadIds } from '@/domains/chat/useUnreadIds';
import { useDirections } from '@/domains/plans/useDirections';
import { useAccept } from '@/domains/plans/useProposals';
import { useAccount } from '@/domains/session/account';
import { ArrivalActions } from '@/screens/plans/arrival-actions';
import { PlanStep } from '@/screens/plans/plan-step';
import { SilentPartner } from '@/screens/plans/silent-partner';

export function NextMeal({ match }: { match: Match }) {
  const navigation = useNavigation();
  const describeChoice = useChoiceFormat();
  const now = useNow();
  const { userId } = useAccount();
  const accept = useAccept(match);
  const openDirections = useDirections(match);
  const isUnread = useUnreadIds().includes(match.id);
  const disabled = !useIsOnline();
  const matchId = match.id;
  const proposal = proposalToAnswer(match, userId, now);
  const isChange = Boolean(proposal?.agreed);
  const isArriving = isTimeToArrive(match, now);
  const deadline = silenceDeadline(match, userId, now);

  const openChat = () => navigation.navigate('Chat', { matchId });
  const accepting = proposal && {
    label: `Accept ${describeChoice(proposal)}`,
    disabled,
    pending: accept.isPending,
    onPress: () => accept.run(proposal.id),
  };
  const actions: Partial<Record<NextStep, Action & { disabled?: boolean }>> = {
    acceptTime: accepting,
    acceptPlace: accepting,
    proposeTime: { label: 'Find a new time', onPress: openChat },
    pickPlace: {
      label: 'Pick a place',
      disabled,
      onPress: () => navigation.navigate('VenueSearch', { matchId }),
    },
    directions: openDirections && { label: 'Get directions', onPress: openDirections },
  };
  const action = isChange ? undefined : actions[nextStep(match, userId, now)];

  return (
    <MealCard match={match} userId={userId} now={now}>
      {isChange && <PlanStep match={match} now={now} />}
      {isArriving && <ArrivalActions match={match} now={now} />}
      {deadline !== null && deadline <= now && <SilentPartner match={match} />}
      <Row wrap>
        {action && (
          <Button {...action} variant={isArriving ? 'tinted' : 'filled'} style={styles.main} />
        )}
        <Button
          label={action ? 'Chat' : 'Open chat'}
          spokenLabel={isUnread ? 'Open chat, unread' : 'Open chat'}
          icon={isUnread ? 'chatbubble-ellipses' : 'chatbubble-outline'}
          variant="tinted"
          onPress={openChat}
          style={styles.chat}
        />
      </Row>
    </MealCard>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 8, maxWidth: '100%' },
  chat: { flexGrow: 1 },
});
