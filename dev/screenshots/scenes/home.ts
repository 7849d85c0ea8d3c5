import { DAY } from '@/core/time/durations';
import type { Scene } from '@/dev/screenshots/scene';
import { MONDAY_MORNING } from '@/dev/testing/fixtures';
import { storeAll } from '@/dev/testing/records';
import { aPost, aRepeat } from '@/dev/testing/slots';
import { inDays } from '@/dev/testing/stage';
import { repeatsIn } from '@/functions/src/slots/ownSlots';

const MAYA = { displayName: 'Maya Lindqvist', team: 'Design', tags: ['Climbing'] };
const LEO = { displayName: 'Leo Virtanen', team: 'Platform', tags: ['Climbing'] };
const PRIYA = { displayName: 'Priya Nair', team: 'Finance' };
const LONG_NAME = { displayName: 'Maximiliane von Hohenzollern-Sigmaringen', team: 'Legal' };
const COFFEE = { kind: 'coffee', startTime: '15:00', endTime: '15:30' } as const;

export const emptyHome: Scene = async ({ stage, signIn, see, snap }) => {
  await signIn(await stage.addMember(MAYA));
  await see(/No slots yet/);
  await snap('home-empty');
};

export const busyWeek: Scene = async ({ stage, signIn, see, scrollTo, snap }) => {
  const maya = await stage.addMember(MAYA);
  const [leo, priya] = [await stage.addMember(LEO), await stage.addMember(PRIYA)];
  await stage.addMatch([maya, leo]);
  await stage.addMatch([maya, priya, leo], { date: inDays(5) });
  await stage.call(maya, 'postSlots', aPost({ weekdays: [2, 4], repeats: true }, COFFEE));
  await signIn(maya);
  await see('Accept 12:00');
  await snap('home');
  await scrollTo(/^Open coffee/);
  await snap('home-slots');
};

export const confirmedPlan: Scene = async ({ stage, signIn, see, snap }) => {
  const maya = await stage.addMember(MAYA);
  const members = [maya, await stage.addMember(LONG_NAME), await stage.addMember(PRIYA)];
  const acceptedBy = members.map(({ id }) => id);
  const place = { venueId: 'aalto', name: 'Café Aalto', position: { lat: 60.168, lng: 24.9436 } };
  await stage.addMatch(members, COFFEE, {
    state: 'confirmed',
    timeProposal: { id: 'time', choice: '15:00', acceptedBy },
    placeProposal: { id: 'place', choice: place, acceptedBy },
    meetTime: '15:00',
    venueName: place.name,
    venueLat: place.position.lat,
    venueLng: place.position.lng,
  });
  await signIn(maya);
  await see('Get directions');
  await snap('home-confirmed');
};

export const onHold: Scene = async ({ stage, signIn, see, tap, snap }) => {
  const absences = [{ from: inDays(4), to: inDays(6) }];
  const maya = await stage.addMember({ ...MAYA, absences, bannedUntil: Date.now() + 5 * DAY });
  await storeAll(repeatsIn(stage.backend.db), [aRepeat(maya, { renewsAt: null })]);
  await signIn(maya);
  await see('Resume');
  await snap('home-on-hold');
  await tap('New slot');
  await snap('slot-editor-on-hold');
};

export const firstWeek: Scene = async ({ stage, signIn, see, tap, scrollTo, snap }) => {
  const everyDay = aPost(
    { weekdays: [1, 2, 3], matchesFirstDateAtOnce: true },
    { waitsForNew: true },
  );
  await stage.call(await stage.addMember(LEO), 'postSlots', everyDay);
  await signIn(await stage.addMember(MAYA));
  for (const name of ['New slot', 'Monday', 'Tuesday', 'Wednesday', /^Post \d slots/])
    await tap(name);
  await see('Say hello');
  await snap('home-new-match');
  await tap('Later');
  await snap('home-after-posting');
  await scrollTo(/^Open lunch/);
  await snap('home-waiting');
  await tap(/^Open lunch/);
  await snap('slot-waiting');
};

export const today: Scene = async ({ stage, page, signIn, tap, snap }) => {
  await signIn(await stage.addMember(MAYA));
  await page.clock.setFixedTime(MONDAY_MORNING);
  await tap('Lunch today');
  await snap('home-today');
};
