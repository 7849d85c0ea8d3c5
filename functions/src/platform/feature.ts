import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Instant } from '@/core/time/types';

import type { Backend } from './backend';
import type { Handlers } from './calls';

/** `before` is missing for a new document, and `after` for a deleted one. */
export type Change<Doc> = { before: Doc | undefined; after: Doc | undefined };

export type Trigger = {
  document: string;
  run: (backend: Backend, change: Change<DocumentSnapshot>) => Promise<void>;
};

/** A part of the sweep. Sweeps can overlap, so a job must be safe to run twice and at once. */
export type Job = (backend: Backend, deadline: Instant) => Promise<void>;

/** What a feature's folder adds to the server. */
export type Feature = {
  calls?: Partial<Handlers>;
  triggers?: Record<string, Trigger>;
  jobs?: Job[];
};

/**
 * Runs after each write to a document. Events come at least once and in any order, so `run`
 * acts on what is stored now, and uses the change only to see whether there is work.
 */
export function onWrite<Doc>(
  document: string,
  run: (backend: Backend, change: Change<Doc>) => Promise<void>,
): Trigger {
  return {
    document,
    run: (backend, { before, after }) =>
      run(backend, { before: before?.data(), after: after?.data() } as Change<Doc>),
  };
}
