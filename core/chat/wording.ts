import { uniq, without } from 'es-toolkit';

import { FORMER_MEMBER, partnersOf, personIn, stateAt, type Match } from '@/core/model/match';
import { SYSTEM_SENDER, type MessageOf } from '@/core/model/message';
import type { Person } from '@/core/model/user';
import { listWords } from '@/core/text/listWords';
import { tidyLine } from '@/core/text/tidy';
import type { Instant } from '@/core/time/types';

const STATES = {
  proposed: { label: 'Planning', tone: 'primary' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  done: { label: 'Done', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
} as const;

export function describeState(match: Match, now: Instant) {
  return STATES[stateAt(match, now)];
}

/** Whoever did something in a chat, which to themselves is "You". */
export function senderName(match: Match, senderId: string, userId: string): string {
  return senderId === userId ? 'You' : personIn(match, senderId).displayName;
}

/** As "Kim, Lee and Oli". */
export function namesOf(match: Match, userIds: string[]): string {
  return listWords(userIds.map((id) => personIn(match, id).displayName));
}

function firstNameOf({ displayName }: Person): string {
  return displayName === FORMER_MEMBER ? displayName : displayName.replace(/ .*/, '');
}

/** Falls back to full names where two members have the same first name. */
export function firstNamesOf(match: Match, userIds: string[]): string {
  const firstNameById = (id: string) => firstNameOf(personIn(match, id));
  const areDistinct = uniq(match.memberIds.map(firstNameById)).length === match.memberIds.length;
  return areDistinct ? listWords(userIds.map(firstNameById)) : namesOf(match, userIds);
}

/** The partner's full name, or a group's first names. */
export function chatTitle(match: Match, userId: string): string {
  const partnerIds = without(match.memberIds, userId);
  return partnerIds.length > 1 ? firstNamesOf(match, partnerIds) : namesOf(match, partnerIds);
}

export function partnerNames(match: Match, userId: string): string {
  return namesOf(match, without(match.memberIds, userId));
}

/** A partner's team, with their company if it isn't the reader's. A former member has none. */
export function describeTeam(match: Match, partnerId: string, userId: string): string | undefined {
  const card = match.cards[partnerId];
  if (!card) return undefined;
  const isColleague = card.companyId === match.cards[userId]?.companyId;
  return isColleague ? card.team : `${card.team} at ${card.companyName}`;
}

export function partnerTeams(match: Match, userId: string): string {
  const teams = partnersOf(match, userId).flatMap(
    ({ id }) => describeTeam(match, id, userId) ?? [],
  );
  return uniq(teams).join(', ');
}

/** A stored line holds no name, so the canceller's is added here. */
export function describeEvent(match: Match, line: MessageOf<'system'>, userId: string): string {
  if (line.senderId === SYSTEM_SENDER) return line.body;
  return `${senderName(match, line.senderId, userId)} cancelled the match`;
}

/** The chat's last message on one line. */
export function previewOf(match: Match, userId: string, blockedIds: string[]): string {
  if (!match.lastMessage) return 'No messages yet';
  const { senderId } = match.lastMessage;
  const line = tidyLine(match.lastMessage.body);
  if (blockedIds.includes(senderId)) return 'Message hidden';
  if (senderId === userId) return `You: ${line}`;
  if (senderId === SYSTEM_SENDER || match.memberIds.length === 2) return line;
  return `${personIn(match, senderId).displayName}: ${line}`;
}
