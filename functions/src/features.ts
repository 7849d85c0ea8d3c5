import { account } from './account';
import { chat } from './chat';
import { company } from './company';
import { diagnostics } from './diagnostics';
import { games } from './games';
import { location } from './location';
import { matches } from './matches';
import { matching } from './matching';
import { notices } from './notices';
import { offices } from './offices';
import { overview } from './overview';
import type { Backend } from './platform/backend';
import type { Handlers } from './platform/calls';
import type { Feature } from './platform/feature';
import { runJobs } from './platform/runJobs';
import { profile } from './profile';
import { ratings } from './ratings';
import { safety } from './safety';
import { signIn } from './signIn';
import { slots } from './slots';
import { venues } from './venues';

// The sweep runs the jobs in this order, so slots expire and renew before they are matched.
const features: Feature[] = [
  signIn,
  profile,
  location,
  slots,
  matching,
  matches,
  chat,
  venues,
  games,
  ratings,
  notices,
  safety,
  account,
  company,
  offices,
  overview,
  diagnostics,
];

export const handlers: Handlers = {
  ...signIn.calls,
  ...profile.calls,
  ...location.calls,
  ...slots.calls,
  ...matching.calls,
  ...matches.calls,
  ...venues.calls,
  ...games.calls,
  ...ratings.calls,
  ...safety.calls,
  ...account.calls,
  ...company.calls,
  ...offices.calls,
  ...overview.calls,
  ...diagnostics.calls,
};

export const triggers = Object.fromEntries(
  features.flatMap((feature) => Object.entries(feature.triggers ?? {})),
);

export const jobs = features.flatMap((feature) => feature.jobs ?? []);

/** The work that the clock brings, every five minutes. */
export function sweep(backend: Backend): Promise<void> {
  return runJobs(backend, jobs);
}
