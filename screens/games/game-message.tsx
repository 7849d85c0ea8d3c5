import type { Match } from '@/core/model/match';
import type { MessageOf } from '@/core/model/message';

import { QuestionMessage, SplitMessage } from './balance-messages';
import { LadderMessage } from './ladder-message';

type Props = { match: Match; message: MessageOf<'ladder' | 'balance'> };

export function GameMessage({ match, message }: Props) {
  if (message.type === 'ladder') return <LadderMessage match={match} message={message} />;
  const { answers } = message.payload;
  if (answers) return <SplitMessage match={match} question={message.payload} answers={answers} />;
  return <QuestionMessage match={match} message={message} />;
}
