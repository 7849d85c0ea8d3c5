import { formatDate } from '@/core/time/format';
import type { Scene } from '@/dev/screenshots/scene';
import { HELSINKI_ZONE, metresNorth } from '@/dev/testing/fixtures';
import { aPost } from '@/dev/testing/slots';
import { inDays } from '@/dev/testing/stage';

export const posting: Scene = async ({ stage, signIn, tap, see, scrollTo, snap }) => {
  const maya = await stage.addMember();
  await stage.call(await stage.addMember(), 'postSlots', aPost());
  await stage.call(
    maya,
    'postSlots',
    aPost({ weekdays: [3] }, { kind: 'coffee', startTime: '12:30' }),
  );
  await signIn(maya);
  await tap('New slot');
  await snap('slot-editor-new');
  await tap('Monday');
  await tap('Wednesday');
  await see(/people fit/);
  await snap('slot-editor');
  await tap('Start time, 12:00');
  await snap('slot-editor-time');
  await tap('Close');
  await tap('4 people');
  await snap('slot-editor-group');
  await scrollTo('People you’ve met');
  await snap('slot-editor-radius');
  await tap('People you’ve met');
  await snap('slot-editor-people-met');
  await tap('Close');
  await tap('Post 4 slots');
  await see('You already have a slot then.');
  await snap('slot-editor-clash');
};

export const stillOpen: Scene = async ({ stage, signIn, tap, see, snap }) => {
  const maya = await stage.addMember();
  const leo = await stage.addMember({
    displayName: 'Leo Virtanen',
    team: 'Platform',
    ...metresNorth(700),
  });
  const coffee = { kind: 'coffee', startTime: '15:00', endTime: '15:30' } as const;
  await stage.call(leo, 'postSlots', aPost({}, { ...coffee, radiusM: 2000 }));
  await stage.call(maya, 'postSlots', aPost({ repeats: true }, coffee));
  await signIn(maya);
  await tap(/^Open coffee/);
  await see(/^Widen to/);
  await snap('slot-open');
  await tap('Delete slot');
  await snap('slot-delete');
  await tap('Keep it');
  await tap('Edit slot');
  await tap('All open dates');
  await snap('slot-edit');
  await tap('Back');
  await tap(/^Open coffee/);
  await tap(/^Widen to/);
  await see('Matched slot');
  await snap('slot-matched');
  await tap('Delete slot');
  await snap('slot-cancel');
  await tap('Cancel the match');
  await see('Match cancelled');
  await snap('slot-ended');
};

export const goingAway: Scene = async ({ stage, page, signIn, tap, snap }) => {
  const maya = await stage.addMember({ cancellations: [Date.now(), Date.now()] });
  await stage.call(await stage.addMember(), 'postSlots', aPost({ weekdays: [1, 3] }));
  const { dates } = await stage.call(maya, 'postSlots', aPost({ weekdays: [1, 3, 4] }));
  await signIn(maya);
  await tap('I’m away');
  await snap('away-empty');
  for (const day of dates.slice(0, 2).map(formatDate)) {
    if (await page.getByLabel(day, { exact: true }).isHidden()) await tap('Next month');
    await tap(day);
  }
  await snap('away');
  await tap('Mark as away');
  await snap('away-warning');
};

export const routine: Scene = async ({ stage, signIn, tap, snap }) => {
  const maya = await stage.addMember({
    absences: [
      { from: inDays(20), to: inDays(24) },
      { from: inDays(40), to: inDays(40) },
    ],
  });
  await stage.call(
    maya,
    'postSlots',
    aPost({ weekdays: [1, 3, 4], repeats: true }, { perWeek: 2 }),
  );
  await signIn(maya);
  await tap(/^Away /);
  await snap('away-list');
  await tap('Back');
  await tap(/^Lunch .*Mon/);
  await snap('routine');
};

export const elsewhere: Scene = async ({ stage, signIn, tap, snap }) => {
  await stage.addCompany({ offices: [{ id: 'hq', name: 'Head office', ...metresNorth(300) }] });
  await signIn(
    await stage.addMember({
      savedPlaces: [
        { id: 'studio', name: 'Kallio studio', timeZone: HELSINKI_ZONE, ...metresNorth(1200) },
      ],
    }),
  );
  await tap('New slot');
  await tap('Where');
  await snap('slot-editor-where');
  await tap('Add or edit saved locations');
  await snap('saved-locations');
  await tap(/^Edit/);
  await snap('saved-location-editor');
};

export const peopleToSkip: Scene = async ({ stage, signIn, tap, snap }) => {
  await signIn(await stage.addMember({ avoidedAddresses: ['leo.virtanen@acme.test'] }));
  await tap('Settings');
  await tap('Don’t match me with');
  await snap('avoided-addresses');
};

export const closedDays: Scene = async ({ stage, signIn, tap, snap }) => {
  const closed = { date: inDays(4), officeId: null, addedAt: Date.now() };
  await stage.addCompany({ verified: true, closedDays: [closed] });
  await signIn(await stage.addMember({ isAdmin: true }));
  for (const name of ['Settings', 'Company admin', 'Closed days']) await tap(name);
  await snap('closed-days');
};
