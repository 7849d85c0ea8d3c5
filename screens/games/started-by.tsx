import { Text } from '@/components/ui/text';
import { personIn, type Match } from '@/core/model/match';
import type { MessageOf } from '@/core/model/message';
import { useAccount } from '@/domains/session/account';

type Props = { match: Match; message: MessageOf<'ladder' | 'balance'> };

export function StartedBy({ match, message: { senderId, type } }: Props) {
  const name = senderId === useAccount().userId ? 'You' : personIn(match, senderId).displayName;
  return (
    <Text variant="small" tone="muted" centered>
      {name} started a {type} game
    </Text>
  );
}
