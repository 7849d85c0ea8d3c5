import { Text } from '@/components/ui/text';
import { senderName } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import type { MessageOf } from '@/core/model/message';
import { useAccount } from '@/domains/session/account';

type Props = { match: Match; message: MessageOf<'ladder' | 'balance'> };

export function StartedBy({ match, message: { senderId, type } }: Props) {
  const name = senderName(match, senderId, useAccount().userId);
  return (
    <Text variant="small" tone="muted" centered>
      {name} started a {type} game
    </Text>
  );
}
