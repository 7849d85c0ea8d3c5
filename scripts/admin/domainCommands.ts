import type { Command } from 'commander';
import type { Firestore } from 'firebase-admin/firestore';

import { domainOf } from '@/core/signIn/address';
import { EMAIL_LAPSED } from '@/core/signIn/confirmation';
import { writeInBatches } from '@/functions/src/platform/writeInBatches';
import { resetBudgets } from '@/functions/src/signIn/budgets';
import { domainsIn } from '@/functions/src/signIn/companies';
import { domainRulesIn } from '@/functions/src/signIn/workAddress';

import { membersOf, parseDomain } from './companies';
import type { Project } from './operator';
import { say, sayRecords } from './terminal';

/** They are strangers to each other, and would otherwise go on being matched as colleagues. */
async function lapseMembersAt(db: Firestore, domain: string): Promise<number> {
  const known = (await domainsIn(db).doc(domain).get()).data();
  if (!known) return 0;
  const { docs } = await membersOf(db, known.companyId).get();
  const atDomain = docs.filter((doc) => domainOf(doc.data().email) === domain);
  await writeInBatches(db, atDomain, (batch, { ref }) => batch.update(ref, EMAIL_LAPSED));
  return atDomain.length;
}

export function addDomainCommands(program: Command, project: Project): void {
  const group = program.command('domain').description('decide which domains can sign in');
  const command = (name: string, description: string) =>
    group
      .command(name)
      .description(description)
      .argument('<domain>', 'what follows the @', parseDomain);

  group
    .command('list')
    .description('list the domains that you have allowed or refused')
    .action(async () => {
      const { docs } = await domainRulesIn(await project.toRead()).get();
      sayRecords(
        docs.map((doc) => ({ Domain: doc.id, Is: doc.data().isAllowed ? 'allowed' : 'refused' })),
      );
    });

  command('allow', 'take a domain and its subdomains for an employer').action(
    async (domain: string) => {
      const db = await project.toChange();
      await domainRulesIn(db).doc(domain).set({ isAllowed: true });
      say(`${domain} is allowed.`);
    },
  );

  command('refuse', 'take a domain and its subdomains for personal mail').action(
    async (domain: string) => {
      const db = await project.toChange();
      await domainRulesIn(db).doc(domain).set({ isAllowed: false });
      const lapsed = await lapseMembersAt(db, domain);
      say(`${domain} is refused. Members who get no new matches: ${lapsed}.`);
    },
  );

  command('reset-limits', 'start the counts of unused codes and wrong guesses again').action(
    async (domain: string) => {
      await resetBudgets(await project.toChange(), domain);
      say(`The sign-in limits of ${domain} and the overall ones are reset.`);
    },
  );
}
