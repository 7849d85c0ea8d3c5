import type { Command } from 'commander';

import { banEndsAt } from '@/core/slots/ban';
import { beginDeletion } from '@/functions/src/account/deletions';
import { usersIn } from '@/functions/src/platform/collections';

import { findMember, grantAdmin, parseMember, setSuspended } from './members';
import type { Project } from './operator';
import { inUtc, say, sayRecords } from './terminal';

export function addMemberCommands(program: Command, project: Project): void {
  const group = program.command('member').description('admin rights, suspension and deletion');
  const command = (name: string, description: string) =>
    group
      .command(name)
      .description(description)
      .argument('<member>', 'an email address or an id', parseMember);

  command('show', 'show how a member stands').action(async (member: string) => {
    const user = await findMember(await project.toRead(), member);
    const banEnd = banEndsAt(user, Date.now());
    sayRecords([
      {
        Id: user.id,
        Email: user.email,
        Name: user.displayName,
        Team: user.team,
        Status: user.status,
        'Email state': user.emailState,
        'Confirm by': user.confirmEmailBy && inUtc(user.confirmEmailBy),
        Admin: user.isAdmin ? 'yes' : 'no',
        'Banned until': banEnd && inUtc(banEnd),
        Joined: inUtc(user.createdAt),
      },
    ]);
  });

  command('grant-admin', 'make a member an admin of their company').action(
    async (member: string) => {
      const db = await project.toChange();
      say(await grantAdmin(db, await findMember(db, member)));
    },
  );

  command('revoke-admin', 'take admin rights away').action(async (member: string) => {
    const db = await project.toChange();
    const { id, email } = await findMember(db, member);
    await usersIn(db).doc(id).update({ isAdmin: false });
    say(`${email} is not an admin.`);
  });

  command('suspend', 'lock a member out, and end their slots and matches').action(
    async (member: string) => {
      say(`${member} is ${await setSuspended(await project.toChange(), member, true)}.`);
    },
  );

  command('reinstate', 'lift a suspension').action(async (member: string) => {
    say(`${member} is ${await setSuspended(await project.toChange(), member, false)}.`);
  });

  command('delete', 'delete an account, for a member who asks and cannot do it in the app')
    .option('--erase-messages', 'erase their messages too', false)
    .action(async (member: string, { eraseMessages }: { eraseMessages: boolean }) => {
      const db = await project.toChange();
      const { id, email } = await findMember(db, member);
      await beginDeletion(db, id, eraseMessages);
      say(`${email} is locked out, and the next sweep deletes the account.`);
    });
}
