import { expectToSee, tapEach } from '@/__tests__/support/gestures';
import { openApp, restartApp, setAirplaneMode, stage } from '@/__tests__/support/phone';
import { aText } from '@/dev/testing/messages';
import { openAccountStorage } from '@/storage/accountStorage';

test('Home skips slots and matches of an unknown state or kind', async () => {
  const [kim, lee] = [await stage.addMember(), await stage.addMember()];
  await stage.addSlot(kim);
  await stage.addSlot(kim, { state: 'reserved' });
  await stage.addSlot(kim, { kind: 'dinner', dueAt: null });
  await stage.addMatch([kim, lee], { kind: 'dinner' });

  await openApp(kim);

  await expectToSee('You have 1 open slot.');
});

test('a chat labels a message of an unknown type', async () => {
  const [kim, lee] = [await stage.addMember(), await stage.addMember({ displayName: 'Lee' })];
  const { id: matchId } = await stage.addMatch([kim, lee]);
  const poll = aText({ matchId, senderId: lee.id, type: 'poll', sentAt: new Date() });
  await stage.backend.db.doc(`matches/${matchId}/messages/${poll.id}`).set(poll);

  await openApp(kim);
  await tapEach(/^Matches/, /Lee/);

  await expectToSee('Update Noonish to see this message');
});

test('an app below the minimum version asks for an update', async () => {
  const kim = await stage.addMember();
  await openApp(kim);
  await expectToSee(/No slots yet/);
  // The document is one for all the tests that run at once, so only this phone's copy is changed.
  await setAirplaneMode(true);
  await openAccountStorage(kim.id).cached('config/app').write({ minimumVersion: '99.0.0' });

  await restartApp();

  await expectToSee('Update Noonish');
});
