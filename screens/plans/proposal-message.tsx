import { PlaceMap } from '@/components/map/place-map';
import { Acceptances } from '@/components/plans/acceptances';
import { lookOf } from '@/components/plans/proposalLook';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { senderName } from '@/core/chat/wording';
import type { Position } from '@/core/geo/position';
import { personIn, type Match } from '@/core/model/match';
import type { MessageOf } from '@/core/model/message';
import { proposalToAnswer } from '@/core/matches/nextStep';
import {
  openProposals,
  progressOfPlace,
  progressOfTime,
  type ProposalProgress,
} from '@/core/matches/proposalProgress';
import { describeProposal } from '@/core/matches/wording';
import { formatDay } from '@/core/time/format';
import { useNow } from '@/domains/app/useNow';
import { useAccount } from '@/domains/session/account';

import { AnswerButtons } from './answer-buttons';

type Props = { match: Match; message: MessageOf<'time' | 'place'> };

type CardProps = Props & { title: string; progress: ProposalProgress; position?: Position | null };

function captionOf({ match, message: { senderId, type } }: Props, userId: string): string {
  const sender = senderName(match, senderId, userId);
  return type === 'time' ? `${sender} proposed a time` : `${sender} suggested a place`;
}

function ProposalCard({ match, message, title, progress, position }: CardProps) {
  const { userId } = useAccount();
  const now = useNow();
  const open = openProposals(match, now).find(({ id }) => id === message.id);
  // The pinned plan has the buttons for the member's next step.
  const isPinned = proposalToAnswer(match, userId, now)?.id === message.id;
  const look = lookOf(message.type, progress);
  const stillCounts = progress.status === 'open' || progress.status === 'agreed';

  return (
    <Card>
      <Row gap="md">
        <IconBadge {...look} />
        <Column fill>
          <Text variant="small" tone="muted">
            {captionOf({ match, message }, userId)}
          </Text>
          <Text variant="heading" tone={stillCounts ? 'text' : 'muted'}>
            {title}
          </Text>
        </Column>
      </Row>
      {position && progress.status === 'open' && <PlaceMap position={position} height={112} />}
      <Row gap="md" wrap>
        {stillCounts && (
          <Acceptances
            people={match.memberIds.map((id) => personIn(match, id))}
            acceptedBy={progress.status === 'open' ? progress.acceptedBy : match.memberIds}
          />
        )}
        <Text variant="small" tone="muted">
          {describeProposal(progress, match, userId)}
        </Text>
      </Row>
      {open && !isPinned && <AnswerButtons matchId={match.id} proposal={open} />}
    </Card>
  );
}

export function ProposalMessage(props: Props) {
  const { match, message } = props;
  const now = useNow();
  const format = useTimeFormat();

  if (message.type === 'time') {
    const { time } = message.payload;
    return (
      <ProposalCard
        {...props}
        title={`${formatDay(match.date, now)} at ${format.time(time)}`}
        progress={progressOfTime(match, { id: message.id, choice: time }, now)}
      />
    );
  }
  const { place } = message.payload;
  return (
    <ProposalCard
      {...props}
      title={place.name}
      progress={progressOfPlace(match, { id: message.id, choice: place }, now)}
      position={place.position}
    />
  );
}
