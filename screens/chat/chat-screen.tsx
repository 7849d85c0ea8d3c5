import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useMatch } from '@/domains/matches/useMatches';
import type { ScreenProps } from '@/navigation/routes';

import { ChatRoom } from './chat-room';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  const match = useMatch(route.params.matchId);
  // A notice can point the open screen at another chat, and the key starts that one afresh.
  if (match.data) return <ChatRoom key={match.data.id} match={match.data} />;

  return (
    <Screen>
      <Loaded from={match}>
        {() => (
          <EmptyState
            icon="chatbubbles"
            tone="muted"
            title="This chat is gone"
            message="Its match is no longer available."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
