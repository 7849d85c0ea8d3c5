import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useMatch } from '@/domains/matches/useMatches';
import type { ScreenProps } from '@/navigation/routes';

import { ChatRoom } from './chat-room';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  return (
    <LoadedScreen
      from={useMatch(route.params.matchId)}
      ifGone={{
        icon: 'chatbubbles',
        title: 'This chat is not available',
        message: 'It belongs to another account, or no longer exists.',
        action: { label: 'Go back', onPress: () => navigation.goBack() },
      }}
    >
      {/* A notice can point the open screen at another chat, and the key starts that one afresh. */}
      {(match) => <ChatRoom key={match.id} match={match} />}
    </LoadedScreen>
  );
}
