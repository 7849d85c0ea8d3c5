import { screen } from '@testing-library/react-native';

import { expectToSee, tap } from '@/__tests__/support/gestures';
import { openApp, stage, switchPhone } from '@/__tests__/support/phone';
import { HOUR } from '@/core/time/durations';
import { inDays } from '@/dev/testing/stage';
import { dataOf } from '@/functions/src/platform/documents';
import { ratingsIn } from '@/functions/src/ratings/collections';
import { call } from '@/services/firebase/requests';

const addMembers = (names) =>
  Promise.all(names.map((displayName) => stage.addMember({ displayName })));

test('check 8: all three members see the same ladder assignments in the chat', async () => {
  const [kim, lee, max] = await addMembers(['Kim', 'Lee', 'Max']);
  const match = await stage.addMatch([kim, lee, max]);

  async function openChatAs(member) {
    await switchPhone(member);
    await tap(/^Matches/);
    await tap(member === kim ? /Lee/ : /Kim/);
  }

  async function expectStoredResultInChat() {
    const [{ assignments }] = await stage.list(`matches/${match.id}/ladderResults`);
    expect(assignments).toHaveLength(3);
    await screen.findByLabelText('Message');
    for (const { userId, role } of assignments) {
      const label = `${match.cards[userId].displayName}: ${role}`;
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  }

  await openChatAs(kim);
  await tap('Ladder game');
  await tap('Run the ladder');
  await tap('Skip to the result');
  await tap('Back to chat');
  await expectStoredResultInChat();

  for (const member of [lee, max]) {
    await openChatAs(member);
    await tap('Watch the run');
    await tap('Skip to the result');
    await tap('Back to chat');
    await expectStoredResultInChat();
  }
});

test('check 10: four stars are saved an hour after the meal, and a second rating is refused', async () => {
  const [kim, lee] = await addMembers(['Kim', 'Lee']);
  const match = await stage.addMatch(
    [kim, lee],
    { date: inDays(0) },
    { meetsAt: Date.now() - HOUR },
  );
  const { firebase } = await openApp(kim);

  await tap(/How was lunch/);
  await tap('4 stars');
  await tap('Send rating');

  await expectToSee('Thanks, your rating is saved.');
  await expectToSee('New slot');
  const second = {
    matchId: match.id,
    clientId: 'second',
    stars: 1,
    meetAgain: false,
    note: '',
    aboutId: null,
  };
  await expect(call(firebase, 'rateMatch', second)).rejects.toThrow(
    'You have already rated this lunch.',
  );
  const stored = await ratingsIn(stage.backend.db).where('matchId', '==', match.id).get();
  expect(dataOf(stored)).toMatchObject([{ raterId: kim.id, stars: 4 }]);
});
