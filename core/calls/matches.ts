import { z } from 'zod';

import { cancellationNoteSchema } from '@/core/chat/draft';
import { placeNameSchema } from '@/core/matches/plan';
import { idSchema, pickedIdSchema } from '@/core/model/id';
import { ARRIVALS } from '@/core/model/match';
import { clockTimeSchema } from '@/core/time/types';

import { takes } from './contract';

const newProposalSchema = z.object({ matchId: idSchema, proposalId: pickedIdSchema });

const answerSchema = z.object({ matchId: idSchema, proposalId: idSchema });

const placeChoiceSchema = z.union([
  z.object({ venueId: idSchema }),
  z.object({ companyPlaceId: idSchema }),
  z.object({ name: placeNameSchema }),
]);

export type PlaceChoice = z.infer<typeof placeChoiceSchema>;

export const matchCalls = {
  proposeTime: takes(newProposalSchema.extend({ time: clockTimeSchema })).returns(),
  proposePlace: takes(newProposalSchema.extend({ place: placeChoiceSchema })).returns(),
  acceptProposal: takes(answerSchema).returns(),
  /** Declines or withdraws a change to an agreed time or place. */
  declineProposal: takes(answerSchema).returns(),
  reportArrival: takes(z.object({ matchId: idSchema, arrival: z.enum(ARRIVALS) })).returns(),
  cancelMatch: takes(
    z.object({ matchId: idSchema, note: cancellationNoteSchema.default('') }),
  ).returns(),
  findSomeoneElse: takes(z.object({ matchId: idSchema })).returns(),
};
