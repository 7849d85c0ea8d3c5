import { uniqBy } from 'es-toolkit';
import { WriteBatch, type DocumentSnapshot } from 'firebase-admin/firestore';

import { triggers } from '@/functions/src/features';
import type { Backend } from '@/functions/src/platform/backend';
import type { Change } from '@/functions/src/platform/feature';

/** One run of a trigger or a job, as the platform would start it. */
export type Delivery = { name: string; run: () => Promise<void> };

const WRITES = ['create', 'set', 'update', 'delete'] as const;

/** `matches/{matchId}` and `matches/abc` both give `matches`. */
function collectionsIn(path: string): string {
  return path
    .split('/')
    .filter((_, index) => index % 2 === 0)
    .join('/');
}

/** A copy of what a backend stores, which stands in for Firestore as the source of events. */
export class Mirror {
  private readonly snapshots = new Map<string, DocumentSnapshot>();
  private readonly collections = new Map<string, Map<string, unknown>>();
  // Single writes and transactions go through a batch too.
  private readonly spies = WRITES.map((write) => jest.spyOn(WriteBatch.prototype, write));
  private readonly events: Delivery[] = [];

  constructor(private readonly backend: Backend) {}

  /** Reads what has been written since the last time, and says whether anything changed. */
  async catchUp(): Promise<boolean> {
    const written = this.spies.flatMap((spy) => spy.mock.calls.map(([ref]) => ref));
    this.spies.forEach((spy) => spy.mockClear());
    if (written.length === 0) return false;

    const snapshots = await this.backend.db.getAll(...uniqBy(written, ({ path }) => path));
    const changed = snapshots.filter(
      ({ ref, updateTime }) =>
        updateTime?.valueOf() !== this.snapshots.get(ref.path)?.updateTime?.valueOf(),
    );
    changed.forEach((snapshot) => this.record(snapshot));
    return changed.length > 0;
  }

  get hasEvents(): boolean {
    return this.events.length > 0;
  }

  /** Hands over the events that are still to be delivered, oldest first. */
  takeEvents(): Delivery[] {
    return this.events.splice(0);
  }

  list<Doc>(collection: string): Doc[] {
    return [...(this.collections.get(collection)?.values() ?? [])] as Doc[];
  }

  /** Every document, after its path. */
  entries(): [string, unknown][] {
    return [...this.collections.values()].flatMap((docs) => [...docs]);
  }

  private record(after: DocumentSnapshot): void {
    const { path } = after.ref;
    const collection = collectionsIn(path);
    this.raiseEvents(collection, { before: this.snapshots.get(path), after });
    this.snapshots.set(path, after);

    const docs = this.collections.get(collection) ?? new Map();
    if (after.exists) docs.set(path, after.data());
    else docs.delete(path);
    this.collections.set(collection, docs);
  }

  private raiseEvents(collection: string, change: Change<DocumentSnapshot>): void {
    for (const [name, { document, run }] of Object.entries(triggers)) {
      if (collectionsIn(document) !== collection) continue;
      this.events.push({ name, run: () => run(this.backend, change) });
    }
  }
}
