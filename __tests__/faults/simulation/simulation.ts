import { chunk, keyBy, mapValues, range, sortBy } from 'es-toolkit';

import { createRandom, type Random } from '@/core/random';
import type { Match } from '@/core/model/match';
import type { Repeat, Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { HOUR, MINUTE } from '@/core/time/durations';
import { daysAfter } from '@/core/time/wallClock';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE, MONDAY } from '@/dev/testing/fixtures';
import { storeAll } from '@/dev/testing/records';
import type { TestServer } from '@/dev/testing/testServer';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import { companiesIn, usersIn } from '@/functions/src/platform/collections';

import { Mirror } from '../support/mirror';
import { ACTIONS } from './actions';
import * as audits from './audits';
import { COMPANIES, townspeople } from './town';

type ActionName = keyof typeof ACTIONS;

const WORKDAYS = range(28).filter((day) => day % 7 < 5);
/** The second falls within the lunch windows, where only a part of a slot is left. */
const BUSY_TIMES = ['08:00', '11:50'];
const NEWCOMERS_A_ROUND = 5;
const ACTIONS_A_ROUND = 4;

const WEIGHTED_NAMES = Object.entries(ACTIONS).flatMap(([name, { weight }]) =>
  Array<ActionName>(weight).fill(name as ActionName),
);

/** Four weeks of a town on the real server, audited after every step. */
export class Simulation {
  /** By audit, the faults of the first step at which it found any. */
  readonly faults = mapValues({ ...audits }, (): string[] => []);
  /** The actions that the server took, without those that it refused. */
  readonly done: ActionName[] = [];
  readonly bookings: { step: string; slots: Slot[] }[] = [];
  /** By id, each slot as it was once its date was over everywhere. Some are erased later. */
  readonly pastSlots = new Map<string, Slot>();
  private readonly mirror: Mirror;
  private readonly random: Random;

  constructor(
    private readonly server: TestServer,
    private readonly seed: number,
  ) {
    this.mirror = new Mirror(server.backend);
    this.random = createRandom(seed);
  }

  get world() {
    return {
      now: this.server.clock.now,
      users: keyBy(this.mirror.list<User>('users'), ({ id }) => id),
      slots: this.mirror.list<Slot>('slots'),
      repeats: this.mirror.list<Repeat>('repeats'),
      matches: this.mirror.list<Match>('matches'),
      blocks: this.mirror.list('blocks'),
    };
  }

  async run(): Promise<void> {
    const { backend, clock } = this.server;
    const members = townspeople(this.random);
    await storeAll(companiesIn(backend.db), COMPANIES);
    await storeAll(usersIn(backend.db), members);
    // They all signed up long ago.
    await this.mirror.catchUp();
    this.mirror.takeEvents();
    const newcomers = chunk(members, NEWCOMERS_A_ROUND);

    for (const day of WORKDAYS) {
      for (const time of BUSY_TIMES) {
        clock.now = instantAt(daysAfter(MONDAY, day), time, HELSINKI_ZONE);
        await this.playRound(newcomers.shift() ?? []);
        await this.settle();
      }
    }
    // By then the last week is over everywhere.
    clock.now = instantAt(daysAfter(MONDAY, 28), '15:00', HELSINKI_ZONE);
    await this.settle();
  }

  /** No event is delivered meanwhile, so calls meet data that the triggers have yet to follow. */
  private async playRound(newcomers: User[]): Promise<void> {
    for (const member of newcomers) await this.act('post', member);
    for (let count = 0; count < ACTIONS_A_ROUND; count++) {
      const name = this.random.pick(WEIGHTED_NAMES);
      const subjects = ACTIONS[name].among(this.world);
      if (subjects.length > 0) await this.act(name, this.random.pick(subjects));
    }
  }

  private async act(name: ActionName, subject: unknown): Promise<void> {
    this.server.clock.now += this.random.below(10 * MINUTE);
    try {
      await ACTIONS[name].act(subject, this.server, this.random);
      this.done.push(name);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    await this.auditAfter(name);
  }

  /** Once the events are in, one sweep has to leave nothing undone. */
  private async settle(): Promise<void> {
    await this.deliverEvents();
    await this.server.sweep();
    await this.auditAfter('sweep');
    await this.deliverEvents();
    this.note('unbookedGroups', 'sweep');
    this.note('leftovers', 'sweep');

    const { slots, now } = this.world;
    for (const slot of slots) {
      if (now >= Date.parse(slot.date) + 36 * HOUR) this.pastSlots.set(slot.id, slot);
    }
  }

  private async deliverEvents(): Promise<void> {
    const events = this.mirror.takeEvents();
    if (events.length === 0) return;
    // A generator of their own, so that one event more or less changes nothing that members do.
    const random = createRandom(this.seed + this.done.length);
    const queue = events.map(({ run }) => ({ run, place: random.below(events.length) }));
    await attemptEach(sortBy(queue, ['place']), ({ run }) => run());
    await this.auditAfter('events');
    await this.deliverEvents();
  }

  private async auditAfter(step: string): Promise<void> {
    const knownIds = new Set(this.world.matches.map(({ id }) => id));
    const isNew = ({ id }: Match) => !knownIds.has(id);
    await this.mirror.catchUp();

    const { matches, slots } = this.world;
    for (const { slotIds } of matches.filter(isNew)) {
      this.bookings.push({ step, slots: slots.filter(({ id }) => slotIds.includes(id)) });
    }
    this.note('brokenRules', step, isNew);
    this.note('slotsInTwoMatches', step);
    this.note('slotsWithoutMatch', step);
    this.note('seatsWithoutSlot', step);
    this.note('overlappingSlots', step);
  }

  private note(audit: keyof typeof audits, step: string, isNew?: (match: Match) => boolean): void {
    const found = audits[audit](this.world, isNew);
    const when = `after ${step} at ${new Date(this.server.clock.now).toISOString()}`;
    if (this.faults[audit].length > 0) return;
    this.faults[audit] = found.map((fault) => `${fault} ${when}`);
  }
}
