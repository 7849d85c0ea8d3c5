import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { lookOf } from '@/components/plans/proposalLook';
import { StepRow } from '@/components/plans/step-row';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import type { Match } from '@/core/model/match';
import {
  canAccept,
  progressOfPlace,
  progressOfTime,
  type ProposalProgress,
} from '@/core/matches/proposalProgress';
import { describeProposal } from '@/core/matches/wording';
import type { Instant } from '@/core/time/types';
import { useAccept } from '@/domains/plans/useProposals';
import { useAccount } from '@/domains/session/account';

import { ProposeTimeSheet } from './propose-time-sheet';

type Props = { match: Match; now: Instant };

type StepProps = {
  match: Match;
  part: 'time' | 'place';
  proposalId: string;
  choice: string;
  progress: ProposalProgress;
};

function Step({ match, part, proposalId, choice, progress }: StepProps) {
  const { userId } = useAccount();
  const accept = useAccept(match);
  const isOpen = progress.status === 'open';
  // A confirmed plan shows itself, and needs a step only for a change.
  if (match.state === 'confirmed' && !isOpen) return null;

  const agreed = part === 'time' ? match.meetTime : match.venueName;
  const action = {
    label: 'Accept',
    spokenLabel: `Accept ${choice}`,
    pending: accept.isPending,
    onPress: () => accept.run(proposalId),
  };
  return (
    <StepRow
      {...lookOf(part, progress)}
      label={agreed && isOpen ? `Change to ${choice}?` : choice}
      detail={describeProposal(progress, match, userId)}
      action={canAccept(progress, userId) ? action : undefined}
    />
  );
}

export function TimeStep({ match, now }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const proposal = match.timeProposal;
  const time = useTimeFormat().time(proposal.choice);
  const progress = progressOfTime(match, proposal, now);

  if (progress.status !== 'lapsed' || match.meetTime) {
    return (
      <Step match={match} part="time" proposalId={proposal.id} choice={time} progress={progress} />
    );
  }
  return (
    <>
      <StepRow
        icon="time"
        tone="muted"
        label="No time yet"
        detail={`${time} has passed`}
        action={{
          label: 'Choose',
          spokenLabel: 'Choose a later time',
          onPress: () => setChoosing(true),
        }}
      />
      {isChoosing && <ProposeTimeSheet match={match} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function PlaceStep({ match, now }: Props) {
  const navigation = useNavigation();
  const proposal = match.placeProposal;
  const search = () => navigation.navigate('VenueSearch', { matchId: match.id });

  if (!proposal) {
    return (
      <StepRow
        icon="location"
        tone="muted"
        label="No place yet"
        detail="Anyone can suggest one"
        action={{ label: 'Search', spokenLabel: 'Search for a place', onPress: search }}
      />
    );
  }
  return (
    <Step
      match={match}
      part="place"
      proposalId={proposal.id}
      choice={proposal.choice.name}
      progress={progressOfPlace(match, proposal, now)}
    />
  );
}
