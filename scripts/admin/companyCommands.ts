import type { Command } from 'commander';

import { activeMembersOf } from '@/functions/src/company/activeMembers';
import { dataOf } from '@/functions/src/platform/documents';

import {
  adminsOf,
  domainsOf,
  findCompany,
  joinDomain,
  parseCompanyName,
  parseDomain,
  unverifyCompany,
  verifyCompany,
} from './companies';
import type { Project } from './operator';
import { say, sayRecords } from './terminal';

export function addCompanyCommands(program: Command, project: Project): void {
  const group = program.command('company').description('verify, name and join companies');
  const command = (name: string, description: string) =>
    group
      .command(name)
      .description(description)
      .argument('<domain>', "one of the company's domains", parseDomain);

  command('show', 'show a company with its domains and admins').action(async (domain: string) => {
    const db = await project.toRead();
    const { id, name, verified, offices } = await findCompany(db, domain);
    const domains = await domainsOf(db, id).get();
    const members = await activeMembersOf(db, id).count().get();
    const admins = dataOf(await adminsOf(db, id).get());
    sayRecords([
      {
        Company: name,
        Verified: verified ? 'yes' : 'no',
        Domains: domains.docs.map((doc) => doc.id).join(', '),
        Members: members.data().count,
        Admins: admins.map(({ email }) => email).join(', '),
        Offices: offices.map((office) => office.name).join(', '),
      },
    ]);
  });

  command('verify', 'verify a company and name it, or rename it')
    .argument('<name>', 'as its members and their matches see it', parseCompanyName)
    .action(async (domain: string, name: string) => {
      await verifyCompany(await project.toChange(), domain, name);
      say(`${domain} is verified as ${name}.`);
    });

  command('unverify', 'take the verification back, and with it all admin rights').action(
    async (domain: string) => {
      const db = await project.toChange();
      const { id, name } = await findCompany(db, domain);
      await unverifyCompany(db, id);
      say(`${name} is no longer verified, and has no admins.`);
    },
  );

  command('join', 'join another domain to a company, with the members that it has')
    .argument('<other-domain>', 'the domain to add', parseDomain)
    .action(async (domain: string, otherDomain: string) => {
      const db = await project.toChange();
      const company = await findCompany(db, domain);
      const moved = await joinDomain(db, otherDomain, company);
      say(`${otherDomain} belongs to ${company.name}. Members moved: ${moved}.`);
    });
}
