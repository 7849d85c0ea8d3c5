import { PART_ICONS } from '@/components/plans/proposalLook';
import { StepRow } from '@/components/plans/step-row';
import { useChoiceFormat } from '@/components/plans/useChoiceFormat';
import { nextStep, proposalToAnswer } from '@/core/matches/nextStep';
import { openProposals } from '@/core/matches/proposalProgress';
import { describeAcceptances } from '@/core/matches/wording';
import type { Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';
import { useAccount } from '@/domains/session/account';

import { AnswerButtons } from './answer-buttons';

/** The one thing that moves the plan on, or whom it waits for. */
export function PlanStep({ match, now }: { match: Match; now: Instant }) {
  const { userId } = useAccount();
  const describeChoice = useChoiceFormat();
  const proposal = proposalToAnswer(match, userId, now);
  const step = nextStep(match, userId, now);

  if (proposal) {
    return (
      <StepRow
        icon={PART_ICONS[proposal.part]}
        label={`${proposal.agreed ? 'Change to' : 'Meet at'} ${describeChoice(proposal)}?`}
        detail={describeAcceptances(proposal.acceptedBy, match, userId)}
      >
        <AnswerButtons key={proposal.id} matchId={match.id} proposal={proposal} />
      </StepRow>
    );
  }
  if (step === 'proposeTime') {
    return (
      <StepRow
        icon="time"
        label="The proposed time has passed"
        detail="Propose a later one below"
      />
    );
  }
  if (step === 'pickPlace') {
    return (
      <StepRow icon="location" label="Where do you want to meet?" detail="Suggest a place below" />
    );
  }
  if (step !== 'wait') return null;

  const open = openProposals(match, now);
  const doneIds = match.memberIds.filter((id) =>
    open.every(({ acceptedBy }) => acceptedBy.includes(id)),
  );
  return (
    <StepRow
      icon="hourglass"
      tone="muted"
      label={describeAcceptances(doneIds, match, userId)}
      detail={`You have accepted ${open.map(describeChoice).join(' and ')}`}
    />
  );
}
