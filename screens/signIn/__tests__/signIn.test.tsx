import { expectToSee, tap, type } from '@/__tests__/support/gestures';
import { openApp, restartApp, setAirplaneMode, stage } from '@/__tests__/support/phone';
import { mailTo, newestCode } from '@/dev/mailbox/client';

const email = () => `kim@${stage.companyId}.test`;

async function askForCode() {
  await openApp();
  await type('Work email', email());
  await tap('Email me a code');
  await expectToSee('Check your inbox');
  return newestCode(await mailTo(email()));
}

test('a newcomer who pastes the mailed code goes on to their profile', async () => {
  const code = await askForCode();

  await type('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}`);

  await expectToSee('Say hello');
});

test('a code that is pasted after a false start takes its place', async () => {
  const code = await askForCode();
  await type('Six-digit code', '12');

  await type('Six-digit code', `12${code}`);

  await expectToSee('Say hello');
});

test('a wrong code is refused beside the cells', async () => {
  const code = await askForCode();

  await type('Six-digit code', code === '000000' ? '111111' : '000000');

  await expectToSee(/That code is not right/);
});

test('asking again during the cooldown leads back to the code', async () => {
  await askForCode();
  await tap('Back');

  await tap('Email me a code');

  await expectToSee('Check your inbox');
});

test('the retry toast sends the request again', async () => {
  await openApp();
  await setAirplaneMode(true);
  await type('Work email', email());
  await tap('Email me a code');
  await expectToSee('Couldn’t reach Noonish.');
  await setAirplaneMode(false);

  await tap('Retry');

  await expectToSee('Check your inbox');
});

test('a mail outage brings the retry toast, and the retry gets a code at once', async () => {
  const address = `outage@${stage.companyId}.test`;
  await openApp();
  await type('Work email', address);
  await tap('Email me a code');

  await tap('Retry');

  await expectToSee('Check your inbox');
  expect(await mailTo(address)).toHaveLength(1);
});

test('the session survives a restart without a connection', async () => {
  await type('Six-digit code', await askForCode());
  await expectToSee('Say hello');
  await setAirplaneMode(true);

  const { firebase } = await restartApp();
  await firebase.auth.authStateReady();

  await expectToSee('Say hello');
});

test('a code that was mailed earlier can be entered without asking for another', async () => {
  await stage.call(null, 'requestCode', { email: email() });
  await openApp();
  await type('Work email', email());

  await tap('I already have a code');
  await expectToSee(/Enter the newest code/);
  await type('Six-digit code', newestCode(await mailTo(email())));
  await tap('Sign in');

  await expectToSee('Say hello');
});

test('a removed member who signs in is told why, and can delete their account', async () => {
  await stage.addMember({ email: email(), status: 'removed' });

  await type('Six-digit code', await askForCode());

  await expectToSee('Your access has ended');
  await expectToSee('Delete account');
});
