import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IncomingMessage } from '@/components/chat/incoming-message';
import { OutgoingMessage } from '@/components/chat/outgoing-message';
import { DaySeparator, SystemLine } from '@/components/chat/thread-lines';
import { space } from '@/constants/tokens';
import { whyClosed } from '@/core/chat/closed';
import type { ChatRow, RowOf } from '@/core/chat/rows';
import { describeEvent } from '@/core/chat/wording';
import { personIn, type Match } from '@/core/model/match';
import { formatDay } from '@/core/time/format';
import { useNow } from '@/domains/app/useNow';
import { useFailedMessages } from '@/domains/chat/useFailedMessages';
import { useAccount } from '@/domains/session/account';
import { GameMessage } from '@/screens/games/game-message';
import { ProposalMessage } from '@/screens/plans/proposal-message';

import type { Overlay } from './chat-overlay';

type Props = { row: ChatRow; match: Match; onOpen: (overlay: Overlay) => void };

function Day({ row }: { row: RowOf<'day'> }) {
  return <DaySeparator day={formatDay(row.date, useNow())} />;
}

function OwnMessage({ row, match }: { row: RowOf<'outgoing'>; match: Match }) {
  const { retry, discard } = useFailedMessages();
  return (
    <OutgoingMessage
      row={row}
      onRetry={whyClosed(match) ? undefined : () => retry(row.id)}
      onDiscard={() => discard(row.id)}
    />
  );
}

function RowContent({ row, match, onOpen }: Props) {
  const { userId } = useAccount();
  switch (row.type) {
    case 'day':
      return <Day row={row} />;
    case 'incoming':
      return (
        <IncomingMessage
          row={row}
          sender={personIn(match, row.senderId)}
          showsName={match.memberIds.length > 2 || !match.cards[row.senderId]}
          onOptions={() => onOpen({ type: 'safety', userId: row.senderId, message: row })}
        />
      );
    case 'outgoing':
      return <OwnMessage row={row} match={match} />;
    // The list reuses its rows. A key keeps one card's state from passing to the next.
    case 'proposal':
      return <ProposalMessage key={row.id} match={match} message={row.message} />;
    case 'game':
      return <GameMessage key={row.id} match={match} message={row.message} />;
    case 'unknown':
      return <SystemLine text="Update Noonish to see this message" />;
    case 'system':
      return (
        <SystemLine
          event={row.message.payload.event}
          text={describeEvent(match, row.message, userId)}
          isOutdated={match.state === 'cancelled' && row.message.payload.event !== 'cancelled'}
        />
      );
  }
}

/** Rows are built anew for each message that comes, so they are compared by value. */
export const ThreadRow = memo(function ThreadRow(props: Props) {
  const continuesGroup = 'startsGroup' in props.row && !props.row.startsGroup;
  return (
    <View style={[styles.row, continuesGroup && styles.joined]}>
      <RowContent {...props} />
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.md },
  joined: { paddingTop: 2 },
});
