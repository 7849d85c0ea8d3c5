import type { Scene, SceneTools } from '@/dev/screenshots/scene';
import { seedQuestions } from '@/functions/src/games/seedQuestions';

const MID_RUN_MS = 2600;

async function openChatOfThree({ stage, signIn, tap }: SceneTools) {
  const maya = await stage.addMember({ displayName: 'Maya Lindqvist', team: 'Design' });
  const jonas = await stage.addMember({ displayName: 'Jonas Berg', team: 'Finance' });
  const alexandra = await stage.addMember({
    displayName: 'Alexandra Papadopoulou-Wojciechowska Jr.',
    team: 'Platform',
  });
  const match = await stage.addMatch([maya, jonas, alexandra]);
  await signIn(maya);
  await tap('Matches');
  await tap(/Jonas/);
  return { matchId: match.id, jonas, alexandra };
}

export const runningLadder: Scene = async (tools) => {
  const { page, stage, tap, type, see, snap } = tools;
  const { matchId, jonas } = await openChatOfThree(tools);
  await tap('Ladder game');
  await snap('ladder-setup');
  await tap('Add a role');
  await tap('Run the ladder');
  await see('Enter a role.');
  await snap('ladder-setup-free-lane');
  await type('Role 4', 'Takes the photo');
  await tap('Run the ladder');
  await see('Skip to the result');
  await page.waitForTimeout(MID_RUN_MS);
  await snap('ladder-running');
  await see('Back to chat');
  await snap('ladder-result');
  await tap('Back to chat');
  await snap('ladder-in-chat');

  const roles = ['Pays', 'Doesn’t pay', 'Doesn’t pay'];
  await stage.call(jonas, 'startLadder', { matchId, resultId: 'again', roles });
  await see('Watch the run');
  await snap('ladder-in-chat-covered');
};

export const playingBalance: Scene = async (tools) => {
  const { page, stage, tap, see, snap } = tools;
  await seedQuestions(stage.backend.db);
  const { matchId, jonas, alexandra } = await openChatOfThree(tools);
  const round = { matchId, roundId: 'first' };
  await stage.call(jonas, 'startBalanceRound', round);
  await stage.call(jonas, 'answerBalanceRound', { ...round, choice: 'A' });
  await see('1 of 3 answered');
  await snap('balance-in-chat');
  await tap('Pick a side');
  await snap('balance-question');
  await page.getByRole('radio').first().click();
  await see('2 of 3 answered');
  await snap('balance-picked');
  await stage.call(alexandra, 'answerBalanceRound', { ...round, choice: 'B' });
  await see('Another question');
  await snap('balance-split');
  await tap('Back to chat');
  await snap('balance-split-in-chat');
};
