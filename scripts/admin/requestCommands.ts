import type { Command } from 'commander';
import { mapAsync } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { AdminRequest } from '@/core/company/adminRequest';
import { Refusal } from '@/core/refusal';
import { adminRequestsIn } from '@/functions/src/company/adminRequests';
import { companiesIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf, required } from '@/functions/src/platform/documents';

import { adminsOf, parseCompanyName, verifyCompany } from './companies';
import { findMember, grantAdmin, parseMember, requireActiveMember } from './members';
import type { Project } from './operator';
import { inUtc, say, sayRecords } from './terminal';

const PAGE_SIZE = 100;

async function describeRequest(db: Firestore, request: AdminRequest) {
  const user = required(await usersIn(db).doc(request.userId).get());
  const company = required(await companiesIn(db).doc(user.companyId).get());
  const admins = dataOf(await adminsOf(db, company.id).get());
  return {
    Member: `${user.email} (${user.status}) ${user.displayName}`,
    Filed: inUtc(request.createdAt),
    Role: request.role,
    Company: company.verified ? company.name : request.companyName,
    Verified: company.verified ? 'yes' : 'no',
    Admins: admins.map(({ email }) => email).join(', '),
  };
}

async function findRequest(db: Firestore, member: string) {
  const user = await findMember(db, member);
  const request = (await adminRequestsIn(db).doc(user.id).get()).data();
  if (!request) throw new Refusal('not-found', `${user.email} has no open request.`);
  return { user, request };
}

export function addRequestCommands(program: Command, project: Project): void {
  const group = program.command('requests').description('members who ask to become admins');
  const command = (name: string, description: string) =>
    group
      .command(name)
      .description(description)
      .argument('<member>', 'an email address or an id', parseMember);

  group
    .command('list')
    .description('list the open ones, oldest first')
    .action(async () => {
      const db = await project.toRead();
      const open = dataOf(await adminRequestsIn(db).orderBy('createdAt').limit(PAGE_SIZE).get());
      sayRecords(await mapAsync(open, (request) => describeRequest(db, request)));
    });

  command('grant', 'make the member an admin, and verify their company if it is not verified')
    .argument('[name]', 'for the company, in place of the one in the request', parseCompanyName)
    .action(async (member: string, chosenName?: string) => {
      const db = await project.toChange();
      const { user, request } = await findRequest(db, member);
      requireActiveMember(user);
      const company = required(await companiesIn(db).doc(user.companyId).get());
      if (chosenName || !company.verified) {
        await verifyCompany(db, company.emailDomain, chosenName ?? request.companyName);
      }
      say(await grantAdmin(db, user));
    });

  command('decline', 'close a request without granting it').action(async (member: string) => {
    const db = await project.toChange();
    const { user } = await findRequest(db, member);
    await adminRequestsIn(db).doc(user.id).delete();
    say(`The request of ${user.email} is closed. Noonish does not tell them, so write to them.`);
  });
}
