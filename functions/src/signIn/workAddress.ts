import { domainToASCII } from 'node:url';

import webmailDomains from 'email-providers/all.json';
import mailChecker from 'mailchecker';
import { getPublicSuffix } from 'tldts';

import { Refusal } from '@/core/refusal';
import { domainOf } from '@/core/signIn/address';

/** Webmail and relay services that the two libraries miss. */
const ALSO_PERSONAL = [
  'addy.io',
  'duck.com',
  'fastmail.com',
  'hey.com',
  'kakao.com',
  'mailbox.org',
  'mozmail.com',
  'passmail.net',
  'pm.me',
  'posteo.de',
  'privaterelay.appleid.com',
  'proton.me',
  'simplelogin.com',
  'tuta.com',
  'tuta.io',
  'tutamail.com',
  'tutanota.com',
];

/** Employers that the libraries list by mistake. */
const EMPLOYERS = new Set(['bt.com', 'nus.edu.sg']);

const listed = new Set([...webmailDomains, ...ALSO_PERSONAL]);

function isPersonal(domain: string): boolean {
  // The lists hold suffixes such as com.ar, under which a whole country's companies live.
  if (EMPLOYERS.has(domain) || (getPublicSuffix(domain) ?? domain) === domain) return false;
  const parent = domain.slice(domain.indexOf('.') + 1);
  return listed.has(domain) || mailChecker.blacklist().has(domain) || isPersonal(parent);
}

/** In ASCII, so that both spellings of `bücher.de` are one company. A personal address has none. */
export function workDomainOf(address: string): string | null {
  const domain = domainToASCII(domainOf(address));
  return domain && !isPersonal(domain) ? domain : null;
}

export function requireWorkAddress(address: string): string {
  const domain = workDomainOf(address);
  if (!domain) throw new Refusal('invalid-argument', 'Use your work email.');
  return address.replace(/@.*/, `@${domain}`);
}
