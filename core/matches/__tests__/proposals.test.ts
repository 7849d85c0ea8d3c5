import * as fc from 'fast-check';

import { placeNameSchema } from '@/core/matches/plan';
import {
  afterAccepting,
  afterProposingPlace,
  afterProposingTime,
  hasNewPlan,
} from '@/core/matches/proposals';
import { instantAt } from '@/core/time/zones';
import { HELSINKI, HELSINKI_ZONE, MONDAY } from '@/dev/testing/fixtures';
import { aMatchOf, confirmedAt, KITCHEN, NOKKA } from '@/dev/testing/plans';

const at = (time) => instantAt(MONDAY, time, HELSINKI_ZONE);
const by = (userId, proposalId = 'new', time = '09:00') => ({ userId, proposalId, now: at(time) });

const proposed = aMatchOf(['Kim', 'Lee']);
const confirmed = confirmedAt(NOKKA, proposed);
const OPENING = proposed.timeProposal.id;

describe('a time', () => {
  test('is accepted by whoever proposes it', () => {
    const { timeProposal } = afterProposingTime(proposed, '12:30', by('kim'));

    expect(timeProposal).toEqual({ id: 'new', choice: '12:30', acceptedBy: ['kim'] });
  });

  test('is not agreed by one member accepting twice', () => {
    const once = afterAccepting(proposed, by('kim', OPENING));

    expect(afterAccepting(once, by('kim', OPENING)).meetTime).toBeNull();
  });

  test('becomes the meet time once everyone has accepted', () => {
    const match = afterAccepting(afterProposingTime(proposed, '12:30', by('kim')), by('lee'));

    expect(match).toMatchObject({ meetTime: '12:30', meetsAt: at('12:30'), state: 'proposed' });
  });

  test('is agreed when both members propose it', () => {
    const first = afterProposingTime(proposed, '12:30', by('kim', 'a'));

    expect(afterProposingTime(first, '12:30', by('lee', 'b')).meetTime).toBe('12:30');
  });

  test.each(['11:45', '13:00'])('at %s is outside a window from 12:00 to 13:00', (time) => {
    expect(() => afterProposingTime(proposed, time, by('kim'))).toThrow('when everyone is free');
  });

  test('cannot be proposed once it has passed', () => {
    expect(() => afterProposingTime(proposed, '12:15', by('kim', 'new', '12:15'))).toThrow(
      'has passed',
    );
  });

  test('cannot be accepted once it has passed', () => {
    expect(() => afterAccepting(proposed, by('kim', OPENING, '12:05'))).toThrow('has passed');
  });

  test('cannot be accepted once it is replaced', () => {
    const match = afterProposingTime(proposed, '12:30', by('kim'));

    expect(() => afterAccepting(match, by('lee', OPENING))).toThrow('A newer proposal');
  });
});

describe('a place', () => {
  test('confirms the plan with its pin', () => {
    expect(confirmed).toMatchObject({
      state: 'confirmed',
      venueId: 'nokka',
      venueName: 'Nokka',
      venueLat: HELSINKI.lat,
      venueLng: HELSINKI.lng,
    });
  });

  test('typed as free text confirms the plan without a pin', () => {
    expect(confirmedAt(KITCHEN, proposed)).toMatchObject({ state: 'confirmed', venueLat: null });
  });

  test('is agreed when both members type it, in any case', () => {
    const first = afterProposingPlace(proposed, KITCHEN, by('kim', 'a'));
    const shouted = { ...KITCHEN, name: KITCHEN.name.toUpperCase() };

    expect(afterProposingPlace(first, shouted, by('lee', 'b')).venueName).toBe(KITCHEN.name);
  });

  test('is not agreed when the members mean two branches of one chain', () => {
    const first = afterProposingPlace(proposed, NOKKA, by('kim', 'a'));
    const branch = { ...NOKKA, venueId: 'other-branch' };

    expect(afterProposingPlace(first, branch, by('lee', 'b')).venueName).toBeNull();
  });

  test.each(['', '  ', '\u200b', '...', 'x'.repeat(81)])('cannot be named %j', (name) => {
    expect(placeNameSchema.safeParse(name).success).toBe(false);
  });

  test.each(['명동교자', '🍕', '4'])('can be named %j', (name) => {
    expect(placeNameSchema.parse(` ${name}\n`)).toBe(name);
  });
});

describe('a confirmed plan', () => {
  const withChange = afterProposingPlace(confirmed, KITCHEN, by('kim'));

  test('stands while a change waits', () => {
    expect(withChange).toMatchObject({ state: 'confirmed', venueName: 'Nokka' });
    expect(hasNewPlan(confirmed, withChange)).toBe(false);
  });

  test('is replaced, pin and all, once everyone accepts the change', () => {
    const changed = afterAccepting(withChange, by('lee'));

    expect(changed).toMatchObject({ venueName: KITCHEN.name, venueId: null, venueLat: null });
    expect(hasNewPlan(withChange, changed)).toBe(true);
  });

  test('cannot change once its time has come', () => {
    expect(() => afterAccepting(withChange, by('lee', 'new', '12:00'))).toThrow('too late');
  });
});

test('a cancelled match takes no acceptance', () => {
  const cancelled = { ...proposed, state: 'cancelled' };

  expect(() => afterAccepting(cancelled, by('kim', OPENING))).toThrow('has been cancelled');
});

test('a group is confirmed by its last acceptance and no sooner, in any order', () => {
  const start = afterProposingPlace(aMatchOf(['Kim', 'Lee', 'Oli']), NOKKA, by('kim'));
  const moves = [by('kim', OPENING), by('lee', OPENING), by('oli', OPENING), by('lee'), by('oli')];

  fc.assert(
    fc.property(fc.shuffledSubarray(moves, { minLength: moves.length }), (order) => {
      expect(order.slice(0, -1).reduce(afterAccepting, start).state).toBe('proposed');
      expect(order.reduce(afterAccepting, start).state).toBe('confirmed');
    }),
    { seed: 7 },
  );
});
