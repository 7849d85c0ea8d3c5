import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { lookOf } from '@/components/plans/standingLook';
import { StepRow } from '@/components/plans/step-row';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import type { Match } from '@/core/model/match';
import { canAccept, standingOfPlace, standingOfTime, type Standing } from '@/core/plans/standing';
import { describeStanding } from '@/core/plans/wording';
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
  standing: Standing;
};

function Step({ match, part, proposalId, choice, standing }: StepProps) {
  const { userId } = useAccount();
  const accept = useAccept(match);
  const isOpen = standing.status === 'open';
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
      {...lookOf(part, standing)}
      label={agreed && isOpen ? `Change to ${choice}?` : choice}
      detail={describeStanding(standing, match, userId)}
      action={canAccept(standing, userId) ? action : undefined}
    />
  );
}

export function TimeStep({ match, now }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const proposal = match.timeProposal;
  const time = useTimeFormat().time(proposal.choice);
  const standing = standingOfTime(match, proposal, now);

  if (standing.status !== 'lapsed' || match.meetTime) {
    return (
      <Step match={match} part="time" proposalId={proposal.id} choice={time} standing={standing} />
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
      standing={standingOfPlace(match, proposal, now)}
    />
  );
}
