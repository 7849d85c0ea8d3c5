import { z } from 'zod';

import { placeNameSchema } from '@/core/matches/plan';
import { idSchema } from '@/core/model/id';
import { clockTimeSchema } from '@/core/time/types';

import { takes } from './contract';

/** The app picks the id of a new proposal, so that a retry cannot make a second one. */
const proposalSchema = z.object({ matchId: idSchema, proposalId: idSchema });

const placeChoiceSchema = z.union([
  z.object({ venueId: idSchema }),
  z.object({ name: placeNameSchema }),
]);

export type PlaceChoice = z.infer<typeof placeChoiceSchema>;

export const matchCalls = {
  proposeTime: takes(proposalSchema.extend({ time: clockTimeSchema })).returns(),
  proposePlace: takes(proposalSchema.extend({ place: placeChoiceSchema })).returns(),
  acceptProposal: takes(proposalSchema).returns(),
};
