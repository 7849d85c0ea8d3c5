import { expectToSee } from '@/__tests__/support/gestures';
import { openApp, stage } from '@/__tests__/support/phone';
import { world } from '@/assets/world';
import { DAY } from '@/core/time/durations';
import { metresNorth } from '@/dev/testing/fixtures';

// Alone in its file, as the towns stay in memory once any test has opened the picker.
test('start-up loads none of the world’s data, even to ask about an unmapped location', async () => {
  const [towns, outline] = [jest.spyOn(world, 'towns'), jest.spyOn(world, 'outline')];

  await openApp(await stage.addMember({ ...metresNorth(9000), locatedAt: Date.now() - 8 * DAY }));
  await expectToSee(/Is your location still right/);

  expect(towns).not.toHaveBeenCalled();
  expect(outline).not.toHaveBeenCalled();
});
