import { domainToASCII } from 'node:url';

import type { Firestore } from 'firebase-admin/firestore';

import { Refusal } from '@/core/refusal';
import { domainOf } from '@/core/signIn/address';
import { collection, companiesIn } from '@/functions/src/platform/collections';
import { readAll, required } from '@/functions/src/platform/documents';

import { domainsIn } from './companies';
import { domainAndParents, isPersonalDomain } from './personalDomains';

/** The operator's decisions, by domain. Each also holds for the subdomains that have none. */
export const domainRulesIn = collection<{ isAllowed: boolean }>('domainRules');

// Bounds the reads that an address with very many dots can cause.
const MAX_RULE_DEPTH = 5;

/** With its domain in ASCII, so that both spellings of `bücher.de` are one company. */
export function asciiAddress(address: string): string {
  return address.replace(/@.*/, `@${domainToASCII(domainOf(address))}`);
}

async function isOfVerifiedCompany(db: Firestore, domain: string): Promise<boolean> {
  const known = (await domainsIn(db).doc(domain).get()).data();
  return known !== undefined && required(await companiesIn(db).doc(known.companyId).get()).verified;
}

export async function isWorkDomain(db: Firestore, domain: string): Promise<boolean> {
  if (domain === '') return false;
  const names = domainAndParents(domain).slice(-MAX_RULE_DEPTH);
  const [rule] = await readAll(
    db,
    names.map((name) => domainRulesIn(db).doc(name)),
  );
  if (rule) return rule.isAllowed;
  // A newer version of the lists must not lock a verified company out.
  return !isPersonalDomain(domain) || isOfVerifiedCompany(db, domain);
}

export async function requireWorkAddress(db: Firestore, email: string): Promise<string> {
  const address = asciiAddress(email);
  if (await isWorkDomain(db, domainOf(address))) return address;
  throw new Refusal('invalid-argument', 'Use your work email.');
}
