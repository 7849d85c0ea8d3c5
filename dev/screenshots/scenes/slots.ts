import { formatDate } from '@/core/time/format';
import type { Scene } from '@/dev/screenshots/scene';
import { metresNorth } from '@/dev/testing/fixtures';
import { aPost } from '@/dev/testing/slots';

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
  await see(/people fit these settings/);
  await snap('slot-editor');
  await tap('Start time, 12:00');
  await snap('slot-editor-time');
  await tap('Close');
  await scrollTo('Wait for someone new');
  await snap('slot-editor-radius');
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
