import { screen } from '@testing-library/react-native';

import { expectToSee, tap, tapEach, type } from '@/__tests__/support/gestures';
import { stage, switchPhone } from '@/__tests__/support/phone';
import { mailTo, newestCode } from '@/dev/mailbox/client';
import { FakeLocator } from '@/dev/preview/locator';

const GANGNAM = { lat: 37.5, lng: 127.0365 };
const TWO_SIGN_UPS_MS = 180_000;

const emailOf = (name) => `${name.toLowerCase()}@${stage.companyId}.test`;

async function signUp(name, team, locator) {
  await switchPhone(undefined, { locator });
  await type('Work email', emailOf(name));
  await tap('Email me a code');
  await expectToSee('Check your inbox');
  await type('Six-digit code', newestCode(await mailTo(emailOf(name))));
  await type('Name', name);
  await type('Team', team);
  await tapEach('Continue', 'Use my location');
  return (await stage.list('users')).find(({ email }) => email === emailOf(name));
}

async function shareLocationAsOffice(name) {
  await tapEach(/^Settings/, /Your location/, /Share this location/);
  await type('Office name', name);
  await tap('Share as an office');
  await expectToSee('Shared without your name');
}

const postLunches = () => tapEach('New slot', 'Wednesday', /^Post \d/);

test(
  'two newcomers in a city without street maps, one refusing location, reach a confirmed plan',
  async () => {
    const atWork = new FakeLocator({ fix: { position: GANGNAM, accuracyM: 20 } });
    const jin = await signUp('Jin', 'Design', atWork);
    await tap('Yes, pin it here');
    await postLunches();
    await shareLocationAsOffice('Gangnam tower');

    await signUp('Min', 'Sales', new FakeLocator({ access: 'denied' }));
    await tapEach('Gangnam tower', 'Pin this location');
    await postLunches();
    await tapEach(/^Matches/, /Jin/, /^Accept.*12:00/, 'Suggest a place');
    await type('Search or type a place', 'The noodle bar');
    await tap('Suggest it as typed');
    await expectToSee('You suggested a place');

    await switchPhone(jin);
    await tapEach(/^Matches/, /noodle bar/, /^Accept.*12:00/, 'Accept The noodle bar');

    await screen.findByRole('heading', { name: 'The noodle bar' });
    expect(await stage.list('matches')).toContainEqual(
      expect.objectContaining({
        memberIds: expect.arrayContaining([jin.id]),
        state: 'confirmed',
        venueName: 'The noodle bar',
        timeZone: 'Asia/Seoul',
      }),
    );
  },
  TWO_SIGN_UPS_MS,
);
