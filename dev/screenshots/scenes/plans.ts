import type { Match } from '@/core/model/match';
import { MINUTE } from '@/core/time/durations';
import type { Scene, SceneTools } from '@/dev/screenshots/scene';
import { matchesIn } from '@/functions/src/platform/collections';
import { seedVenues } from '@/scripts/map/seedVenues';

async function openChat({ stage, signIn, tap }: SceneTools, partnerNames: string[]) {
  await seedVenues(stage.backend.db);
  const maya = await stage.addMember({ displayName: 'Maya Lindqvist', team: 'Design' });
  const partners = await Promise.all(
    partnerNames.map((displayName) => stage.addMember({ displayName, team: 'Finance' })),
  );
  const { id: matchId } = await stage.addMatch([maya, ...partners], {
    startTime: '11:30',
    endTime: '13:30',
  });
  await signIn(maya);
  await tap(/^Matches/);
  await tap(/Jonas/);

  async function partnersAccept(part: 'timeProposal' | 'placeProposal') {
    const match = (await stage.read(`matches/${matchId}`)) as Match;
    const proposalId = match[part]?.id ?? '';
    for (const partner of partners)
      await stage.call(partner, 'acceptProposal', { matchId, proposalId });
  }
  return { matchId, jonas: partners[0] ?? null, partnersAccept };
}

export const agreeingOnAPlan: Scene = async (tools) => {
  const { stage, tap, see, snap } = tools;
  const { matchId, jonas, partnersAccept } = await openChat(tools, ['Jonas Berg']);
  await tap(/^Accept 11:30/);
  await see('Tap to suggest');
  await snap('plan-places');
  await partnersAccept('timeProposal');
  await tap(/\sm · /);
  await see('You suggested a place');
  await snap('plan-waiting');
  await partnersAccept('placeProposal');
  await see(/calendar invitation/);
  await snap('plan-confirmed');
  await stage.call(jonas, 'proposeTime', { matchId, proposalId: 'later', time: '12:15' });
  await see('Jonas Berg proposed a time');
  await snap('plan-change');
  await tap('Propose a time');
  await tap(/^12:30/);
  await snap('plan-time-sheet');
  await tap('Close');
  await tap('Back');
  await tap('Home');
  await snap('plan-change-on-home');
  await tap(/^Decline 12:15/);
  await see('Get directions');

  await matchesIn(stage.backend.db)
    .doc(matchId)
    .update({ meetsAt: Date.now() + 20 * MINUTE });
  await stage.call(jonas, 'reportArrival', { matchId, arrival: 'here' });
  await see('Jonas has arrived');
  await snap('plan-arriving-on-home');
  await tap(/^Open chat/);
  await see('The plan stays as it was');
  await snap('plan-arriving');
};

export const searchingForAPlace: Scene = async (tools) => {
  const { page, tap, type, see, snap } = tools;
  await openChat(tools, ['Jonas Berg', 'Alexandria Wolfeschlegelsteinhausen-Berg', '김민준']);
  await see(/^Meet at/);
  await snap('plan-new-group');
  await tap('Suggest a place');
  await see(/Distances are/);
  await snap('venues');
  await type('Search or type a place', 'sushi');
  await see(/\sm · .*Sushi/);
  await page.getByText('Searching…').waitFor({ state: 'detached' });
  await snap('venues-found');
  await type('Search or type a place', 'The fourth-floor terrace');
  await see('No places found nearby');
  await snap('venues-none');
  await page.context().setOffline(true);
  await type('Search or type a place', 'The terrace on the fourth floor');
  await see('Search again');
  await snap('venues-failed');
  await page.context().setOffline(false);
  await tap(/as typed/);
  await see('You suggested a place');
  await snap('plan-group');
};

export const losingAPartner: Scene = async (tools) => {
  const { stage, tap, type, see, snap } = tools;
  const { matchId, jonas } = await openChat(tools, ['Jonas Berg', 'Priya Nair']);
  const match = matchesIn(stage.backend.db).doc(matchId);
  await type('Message', 'Hello both! Does ramen work for you?');
  await tap('Send');
  await see(/^With no answer/);
  await snap('plan-silent');
  const [mayaId = ''] = (await match.get()).data()?.memberIds ?? [];
  await match.update({ waitsUntil: { [mayaId]: 1 } });
  await see('Find someone else');
  await snap('plan-silent-overdue');
  await tap('Find someone else');
  await snap('plan-silent-dialog');
  await tap('Keep waiting');
  await tap('Chat options');
  await tap('Cancel the match');
  await snap('plan-cancel');
  await tap('Keep the match');
  await stage.call(jonas, 'cancelMatch', { matchId, note: 'Sorry, I am ill today.' });
  await see('Go ahead without them');
  await snap('plan-go-ahead');
};
