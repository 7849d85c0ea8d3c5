import { declineProposal, proposePlace, proposeTime } from '@/core/matches/lifecycle/agree';
import { arrive } from '@/core/matches/lifecycle/arrive';
import { openProposals } from '@/core/matches/proposalProgress';
import { afterAccepting, afterProposingPlace, afterProposingTime } from '@/core/matches/proposals';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE, MONDAY } from '@/dev/testing/fixtures';
import { aMatchOf, confirmedAt, KITCHEN, NOKKA } from '@/dev/testing/plans';

const at = (time) => instantAt(MONDAY, time, HELSINKI_ZONE);
const by = (userId, proposalId = 'change', time = '09:00') => ({
  userId,
  proposalId,
  now: at(time),
});
const matchAfter = (effects) => effects.find(({ type }) => type === 'updateMatch').fields;

const proposed = aMatchOf(['Kim', 'Lee']);
const confirmed = confirmedAt(NOKKA, proposed);
const later = afterProposingTime(confirmed, '12:30', by('lee'));
const elsewhere = afterProposingPlace(confirmed, KITCHEN, by('lee'));

test.each([
  ['is declined', () => declineProposal(later, by('kim'))],
  ['is withdrawn', () => declineProposal(elsewhere, by('lee'))],
  ['meets a proposal of the agreed time', () => proposeTime(later, '12:00', by('kim', 'back'))],
  ['meets a proposal of the agreed place', () => proposePlace(elsewhere, NOKKA, by('kim', 'back'))],
])('a change that %s leaves the plan with nothing to answer', (_, answer) => {
  const match = matchAfter(answer());

  expect(match).toMatchObject({ state: 'confirmed', meetTime: '12:00', venueId: 'nokka' });
  expect(openProposals(match, at('09:00'))).toEqual([]);
});

test('declining twice does nothing more', () => {
  const declined = matchAfter(declineProposal(later, by('kim')));

  expect(declineProposal(declined, by('kim'))).toEqual([]);
});

test('a change that everyone has accepted cannot be withdrawn', () => {
  expect(() => declineProposal(afterAccepting(later, by('kim')), by('lee'))).toThrow(
    'accepted this already',
  );
});

test('a first proposal cannot be declined', () => {
  expect(() => declineProposal(proposed, by('kim', 'opening-time'))).toThrow('Nothing is agreed');
});

test('typing the name of the proposed venue accepts it, with its pin', () => {
  const suggested = afterProposingPlace(proposed, { ...NOKKA, name: 'Pääposti' }, by('lee'));

  const match = afterProposingPlace(
    suggested,
    { ...KITCHEN, name: 'paaposti' },
    by('kim', 'typed'),
  );

  expect(match.venueId).toBe('nokka');
});

describe('a plan with a time but no place', () => {
  const timed = ['kim', 'lee'].map((id) => by(id, 'opening-time')).reduce(afterAccepting, proposed);

  test('gets one after the meet time', () => {
    const suggested = afterProposingPlace(timed, NOKKA, by('kim', 'place', '12:05'));

    expect(afterAccepting(suggested, by('lee', 'place', '12:06')).state).toBe('confirmed');
  });

  test('gets none once the match is done', () => {
    expect(() => afterProposingPlace(timed, NOKKA, by('kim', 'place', '13:00'))).toThrow(
      'too late',
    );
  });
});

test.each(['11:29', '12:31'])('nobody arrives at %s for a meal at 12:00', (time) => {
  expect(() => arrive(confirmed, 'kim', 'here', at(time))).toThrow('within half an hour');
});
