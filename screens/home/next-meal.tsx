import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MealCard } from '@/components/home/meal-card';
import { Button, type Action } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { nextStep, type NextStep } from '@/core/matches/nextStep';
import type { Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';
import { useUnreadIds } from '@/domains/chat/useUnreadIds';
import { useDirections } from '@/domains/plans/useDirections';
import { useAccept } from '@/domains/plans/useProposals';
import { useAccount } from '@/domains/session/account';

export function NextMeal({ match }: { match: Match }) {
  const navigation = useNavigation();
  const format = useTimeFormat();
  const now = useNow();
  const { userId } = useAccount();
  const accept = useAccept(match);
  const openDirections = useDirections(match);
  const isUnread = useUnreadIds().includes(match.id);
  const { id: matchId, timeProposal, placeProposal } = match;

  const openChat = () => navigation.navigate('Chat', { matchId });
  const accepting = (proposalId: string, choice: string) => ({
    label: `Accept ${choice}`,
    pending: accept.isPending,
    onPress: () => accept.run(proposalId),
  });
  const actions: Partial<Record<NextStep, Action | null>> = {
    acceptTime: accepting(timeProposal.id, format.time(timeProposal.choice)),
    acceptPlace: placeProposal && accepting(placeProposal.id, placeProposal.choice.name),
    proposeTime: { label: 'Find a new time', onPress: openChat },
    pickPlace: {
      label: 'Pick a place',
      onPress: () => navigation.navigate('VenueSearch', { matchId }),
    },
    directions: openDirections && { label: 'Get directions', onPress: openDirections },
  };
  const action = actions[nextStep(match, userId, now)];

  return (
    <MealCard match={match} userId={userId} now={now}>
      <Row wrap>
        {action && <Button {...action} style={styles.main} />}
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
