import { progressOfPlace, progressOfTime } from '@/core/matches/proposalProgress';
import { describeProposal } from '@/core/matches/wording';
import { MONDAY_MORNING } from '@/dev/testing/fixtures';
import { aMatchOf, confirmedAt, KITCHEN, NOKKA } from '@/dev/testing/plans';

const match = aMatchOf(['Kim', 'Lee', 'Oli']);
const opening = match.timeProposal;

test('an older proposal is replaced', () => {
  expect(progressOfTime(match, { id: 'older', choice: '12:30' }, MONDAY_MORNING).status).toBe(
    'replaced',
  );
});

test('the agreed place stays agreed while a change waits', () => {
  const confirmed = confirmedAt(NOKKA, match);
  const changing = { ...confirmed, placeProposal: { id: 'new', choice: KITCHEN, acceptedBy: [] } };

  expect(progressOfPlace(changing, confirmed.placeProposal, MONDAY_MORNING).status).toBe('agreed');
});

test('a time lapses when it passes unaccepted', () => {
  expect(progressOfTime(match, opening, match.window.startsAt).status).toBe('lapsed');
});

test('an agreed time does not lapse', () => {
  expect(progressOfTime(confirmedAt(NOKKA, match), opening, match.window.endsAt).status).toBe(
    'agreed',
  );
});

test('nothing is open in a cancelled match', () => {
  expect(progressOfTime({ ...match, state: 'cancelled' }, opening, MONDAY_MORNING).status).toBe(
    'cancelled',
  );
});

test.each([
  [[], 'Nobody has accepted yet'],
  [['lee'], 'Lee has accepted'],
  [['lee', 'oli'], 'Lee and Oli have accepted'],
  [['kim', 'lee'], 'Waiting for Oli'],
])('accepted by %j, Kim reads "%s"', (acceptedBy, words) => {
  expect(describeProposal({ status: 'open', acceptedBy }, match, 'kim')).toBe(words);
});
