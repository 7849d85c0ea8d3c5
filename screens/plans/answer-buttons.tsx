import { StyleSheet } from 'react-native';

import { useChoiceFormat } from '@/components/plans/useChoiceFormat';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { OpenProposal } from '@/core/matches/proposalProgress';
import { useIsOnline } from '@/domains/app/connection';
import { useCall } from '@/domains/feedback/useCall';
import { useAccount } from '@/domains/session/account';

type Props = { matchId: string; proposal: OpenProposal };

/** Accept, and for a change to what is agreed also Decline, or Withdraw for whoever proposed it. */
export function AnswerButtons({ matchId, proposal }: Props) {
  const { userId } = useAccount();
  const choice = useChoiceFormat()(proposal);
  const accept = useCall('acceptProposal');
  const decline = useCall('declineProposal');
  const disabled = !useIsOnline() || accept.isPending || decline.isPending;
  const ids = { matchId, proposalId: proposal.id };
  const declineLabel = proposal.acceptedBy[0] === userId ? 'Withdraw' : 'Decline';

  const canAccept = !proposal.acceptedBy.includes(userId);
  const canDecline = proposal.agreed !== null;
  if (!canAccept && !canDecline) return null;

  return (
    <Row wrap style={canAccept && canDecline && styles.ownLine}>
      {canDecline && (
        <Button
          label={declineLabel}
          spokenLabel={`${declineLabel} ${choice}`}
          variant="outline"
          compact
          disabled={disabled}
          pending={decline.isPending}
          onPress={() => decline.run(ids)}
          style={styles.button}
        />
      )}
      {canAccept && (
        <Button
          label="Accept"
          spokenLabel={`Accept ${choice}`}
          compact
          disabled={disabled}
          pending={accept.isPending}
          onPress={() => accept.run(ids)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ ownLine: { width: '100%' }, button: { flexGrow: 1 } });
