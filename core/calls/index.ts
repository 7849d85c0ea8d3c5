import type { z } from 'zod';

import { accountCalls } from './account';
import { closedDayCalls } from './closedDays';
import { colleagueCalls, companyCalls } from './company';
import { diagnosticCalls } from './diagnostics';
import { gameCalls } from './games';
import { locationCalls } from './location';
import { matchCalls } from './matches';
import { matchingCalls } from './matching';
import { officeCalls } from './offices';
import { profileCalls } from './profile';
import { ratingCalls } from './ratings';
import { safetyCalls } from './safety';
import { signInCalls } from './signIn';
import { slotCalls } from './slots';
import { venueCalls } from './venues';

export const REGION = 'us-central1';

/** Every call that the app can make. The app and the server both take their types from here. */
export const contracts = {
  ...signInCalls,
  ...profileCalls,
  ...locationCalls,
  ...slotCalls,
  ...matchingCalls,
  ...matchCalls,
  ...venueCalls,
  ...gameCalls,
  ...ratingCalls,
  ...safetyCalls,
  ...accountCalls,
  ...companyCalls,
  ...officeCalls,
  ...closedDayCalls,
  ...colleagueCalls,
  ...diagnosticCalls,
};

type Contracts = typeof contracts;

export type CallName = keyof Contracts;
export type CallInput<Name extends CallName> = z.input<Contracts[Name]['input']>;
export type ParsedInput<Name extends CallName> = z.output<Contracts[Name]['input']>;
export type CallOutput<Name extends CallName> = NonNullable<Contracts[Name]['types']>['output'];
