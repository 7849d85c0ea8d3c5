import { FakePush } from '@/dev/fakePush';
import { sweep } from '@/functions/src/features';
import type { Backend } from '@/functions/src/platform/backend';
import { MailFailure, type Mail } from '@/functions/src/platform/mailer';

import { callsTo } from './directCalls';
import { MONDAY_MORNING } from './fixtures';
import { recordsIn } from './records';
import { openTestProject } from './testProject';

class MemoryMailer {
  readonly fromAddress = 'hello@noonish.test';
  isDown = false;
  /** How mail to an address fails. An unconfirmed one still arrives. */
  readonly failures = new Map<string, MailFailure['reason']>();
  readonly sent: Mail[] = [];

  send = (mail: Mail) => {
    if (this.isDown)
      return Promise.reject(new MailFailure('unavailable', 'The mail server is down.'));
    const failure = this.failures.get(mail.to);
    if (!failure || failure === 'unconfirmed') this.sent.push(mail);
    return failure ? Promise.reject(new MailFailure(failure, failure)) : Promise.resolve();
  };
}

/**
 * The real handlers in this process, on an empty project of their own in the emulators, with a
 * clock to set. Triggers don't fire there, so a test runs the one that it is about.
 */
export function createTestServer(project = openTestProject()) {
  const clock = { now: MONDAY_MORNING };
  const mailer = new MemoryMailer();
  const push = new FakePush();
  const backend: Backend = { ...project.backend, mailer, push, now: () => clock.now };

  return {
    ...recordsIn(backend.db),
    projectId: project.projectId,
    backend,
    clock,
    mailer,
    push,
    call: callsTo(backend),
    sweep: () => sweep(backend),
    close: () => backend.db.terminate(),
  };
}

export type TestServer = ReturnType<typeof createTestServer>;
