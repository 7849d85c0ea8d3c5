import { waitFor } from '@testing-library/react-native';

import { expectToSee, tap, tapEach, type } from '@/__tests__/support/gestures';
import { openApp, stage, switchPhone } from '@/__tests__/support/phone';
import { HELSINKI } from '@/dev/testing/fixtures';

let admin;

beforeEach(async () => {
  await stage.addCompany({ verified: true, offices: [{ id: 'hq', name: 'HQ', ...HELSINKI }] });
  admin = await stage.addMember({ displayName: 'Ada', isAdmin: true });
  await openApp(admin);
  await tapEach(/^Settings/, /Company admin/, /Offices and places/);
});

test('a canteen that an admin adds lets a colleague do their part in two taps', async () => {
  await tap('Add a canteen or kitchen to HQ');
  await type('Place name', 'Canteen');
  await type('Where to meet', 'by the tray return');
  await tap('Save place');
  await expectToSee('by the tray return');
  const lee = await stage.addMember();
  const { id } = await stage.addMatch([admin, lee]);
  await switchPhone(lee);

  await tapEach(/^Matches/, /Ada/, /^Accept.*12:00/, /Canteen/);

  await waitFor(async () =>
    expect(await stage.read(`matches/${id}`)).toMatchObject({
      placeProposal: { choice: { name: 'Canteen, HQ (by the tray return)' } },
    }),
  );
});

test('leaving an office whose pin was moved asks first', async () => {
  await tap('Edit HQ');
  await type('Search or paste', 'Ateneum');
  await tap(/Landmark/);

  await tap('Back');

  await expectToSee('Discard your changes?');
});
