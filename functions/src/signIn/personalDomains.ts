import webmailDomains from 'email-providers/all.json';
import { once } from 'es-toolkit';
// The package's README gives this path for the bare list.
import { DOMAINS as freeDomains } from 'free-email-domains-list/build/src/constants';
import mailChecker from 'mailchecker';
import { getDomain, getDomainWithoutSuffix } from 'tldts';

import corrections from './domainCorrections.json';

// The free list counts universities and governments, whose staff have no other work address.
const INSTITUTION = /\.(edu|gov|ac)(\.[a-z]{2})?$/;
const COUNTRY_OR_COMMON_ENDING = /\.([a-z]{2}|com|net|org)$/;

// On first use, as every function loads this file and only sign-in needs it.
const listedDomains = once(() => {
  const listed = new Set([
    ...webmailDomains,
    ...mailChecker.blacklist(),
    ...[...freeDomains].filter((domain) => !INSTITUTION.test(domain)),
    ...corrections.personal,
  ]);
  for (const domain of corrections.notPersonal) listed.delete(domain);
  return listed;
});

/**
 * A domain and its parents, nearest first. They end before a suffix such as com.ar or spb.ru,
 * which the lists hold although many companies live under it.
 */
export function domainAndParents(domain: string): string[] {
  const registered = getDomain(domain, { allowPrivateDomains: true }) ?? domain;
  if (domain === registered) return [domain];
  return [domain, ...domainAndParents(domain.slice(domain.indexOf('.') + 1))];
}

function isBigProvider(domain: string): boolean {
  const name = getDomainWithoutSuffix(domain) ?? '';
  return COUNTRY_OR_COMMON_ENDING.test(domain) && corrections.personalInEveryCountry.includes(name);
}

/** Whether the lists know it as a webmail, relay, throw-away or internet provider's domain. */
export function isPersonalDomain(domain: string): boolean {
  return (
    isBigProvider(domain) || domainAndParents(domain).some((name) => listedDomains().has(name))
  );
}
