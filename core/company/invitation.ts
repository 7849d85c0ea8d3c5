import { domainOf } from '@/core/signIn/address';
import { countOf } from '@/core/text/countOf';

/** With fewer members than this, a slot often finds nobody. */
export const SMALL_COMPANY_BELOW = 10;

export function invitationText(ownEmail: string, link: string): string {
  return `Join me on Noonish, and have lunch or coffee with colleagues from other teams. Sign in with your @${domainOf(ownEmail)} email.\n${link}`;
}

export function describeSmallCompany(memberCount: number): string {
  const colleagues = countOf(memberCount - 1, 'colleague has', 'colleagues have');
  return memberCount > 1 ? `Only ${colleagues} joined` : 'You are the first from your company';
}
