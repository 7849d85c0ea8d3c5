import { compact, sortBy, upperFirst } from 'es-toolkit';

import { describeTeam, firstNamesOf } from '@/core/chat/wording';
import { linkToApp } from '@/core/links';
import { describeArrival } from '@/core/matches/arrival';
import { proposalToAnswer } from '@/core/matches/nextStep';
import { hasAnswered, silentIdsOf } from '@/core/matches/silence';
import { describeMeal } from '@/core/matches/wording';
import { partnersOf, personIn, type Arrival, type Match, type Plan } from '@/core/model/match';
import type { User } from '@/core/model/user';
import { listWords } from '@/core/text/listWords';
import { nameKey } from '@/core/text/tidy';
import { formatDate, formatWindow } from '@/core/time/format';
import type { Instant } from '@/core/time/types';
import { composeMail, type Card } from '@/functions/src/platform/layout';
import type { Mail } from '@/functions/src/platform/mailer';

export type Recipient = { user: User; webUrl: string; now: Instant };

type Words = { topic: string; heading: string; paragraphs: string[]; earlierPlan?: Plan | null };

const FOOTER = [
  'The people in your match don’t get replies to this email.',
  'You can turn these emails off in Noonish, under Settings and Notifications.',
];

function partnerRows(match: Match, userId: string): Card['rows'] {
  const ownTags = match.cards[userId]?.tags.map(nameKey) ?? [];
  return partnersOf(match, userId).map(({ id, displayName }, index) => {
    const shared = match.cards[id]?.tags.filter((tag) => ownTags.includes(nameKey(tag))) ?? [];
    const interests = shared.length > 0 && `You both like ${listWords(shared)}`;
    return {
      label: index === 0 ? 'Who' : 'And',
      value: displayName,
      note: compact([describeTeam(match, id, userId), interests]).join(' · '),
    };
  });
}

function cardOf(match: Match, { user, webUrl }: Recipient, earlierPlan?: Plan | null): Card {
  const { kind, meetTime, venueName, window } = match;
  const isCancelled = match.state === 'cancelled';
  const was = (part: keyof Plan) =>
    (earlierPlan?.[part] !== match[part] && earlierPlan?.[part]) || undefined;
  const when = meetTime
    ? { value: meetTime, was: was('meetTime') }
    : {
        value: formatWindow(window.startTime, window.endTime, true),
        note: isCancelled ? undefined : 'Everyone is free then',
      };

  return {
    tone: isCancelled ? 'danger' : kind,
    eyebrow: isCancelled ? `Cancelled ${kind}` : upperFirst(kind),
    title: formatDate(match.date),
    rows: [
      ...partnerRows(match, user.id),
      { label: 'When', ...when },
      {
        label: 'Where',
        value: venueName ?? (isCancelled ? 'Not agreed' : 'Not agreed yet'),
        was: was('venueName'),
      },
    ],
    button: { label: 'Open the chat', url: linkToApp(webUrl, match.id) },
  };
}

function mailAbout(match: Match, to: Recipient, { topic, earlierPlan, ...words }: Words): Mail {
  const subject = `${topic}: ${describeMeal(match, to.user.id)} · ${formatDate(match.date)}`;
  const cards = [cardOf(match, to, earlierPlan)];
  return composeMail(to.user.email, subject, { ...words, cards, footer: FOOTER });
}

export function matchedMail(matches: Match[], to: Recipient): Mail {
  const [only] = matches.length === 1 ? matches : [];
  const paragraphs = [
    only?.state === 'confirmed'
      ? 'The time and the place are agreed already.'
      : 'Say hello, and agree on a time and a place.',
  ];
  if (only)
    return mailAbout(only, to, { topic: 'New match', heading: 'You have a match', paragraphs });

  return composeMail(to.user.email, `${matches.length} new matches on Noonish`, {
    heading: `You have ${matches.length} matches`,
    paragraphs,
    cards: sortBy(matches, ['meetsAt']).map((match) => cardOf(match, to)),
    footer: FOOTER,
  });
}

export function unansweredMail(match: Match, to: Recipient): Mail {
  return mailAbout(match, to, {
    topic: 'Please answer',
    heading: `Can you come to ${match.kind}?`,
    paragraphs: [
      'You have not answered this match yet. Accept a time or write in the chat today, or you may lose the match.',
    ],
  });
}

/** It quotes nothing, because it passes through an employer's mail system. */
export function unreadMail(match: Match, to: Recipient, senderId: string): Mail {
  const proposal = proposalToAnswer(match, to.user.id, to.now);
  const name = firstNamesOf(match, [senderId]);
  return mailAbout(match, to, {
    topic: 'New message',
    heading: `${name} wrote to you`,
    paragraphs: [
      proposal ? `A proposed ${proposal.part} is waiting for your answer.` : 'Read it in the chat.',
      'You get no more emails about messages in this chat until you have read it.',
    ],
  });
}

export function arrivalMail(match: Match, to: Recipient, senderId: string, arrival: Arrival): Mail {
  const heading = describeArrival(firstNamesOf(match, [senderId]), arrival);
  return mailAbout(match, to, {
    topic: heading,
    heading,
    paragraphs: ['You can answer in the chat.'],
  });
}

export function planMail(match: Match, to: Recipient, earlierPlan: Plan | null): Mail {
  const changed = compact([
    earlierPlan && earlierPlan.meetTime !== match.meetTime && 'time',
    earlierPlan && earlierPlan.venueName !== match.venueName && 'place',
  ]).join(' and ');
  return mailAbout(match, to, {
    topic: changed ? `New ${changed}` : 'Confirmed',
    heading: `Your ${match.kind} ${changed ? `has a new ${changed}` : 'is confirmed'}`,
    paragraphs: [
      'Everyone has accepted this plan. The invitation in this email keeps your calendar up to date, and needs no reply.',
      'To change or cancel the plan, use Noonish. Declining in your calendar tells nobody.',
    ],
    earlierPlan,
  });
}

function causeOfCancellation(match: Match, userId: string): string {
  const { cancelledBy } = match;
  if (cancelledBy === userId) return 'You cancelled this match.';
  if (cancelledBy) return `${personIn(match, cancelledBy).displayName} cancelled this match.`;
  if (match.endReason !== 'unanswered') return 'This match was cancelled.';
  const who = hasAnswered(match, userId) ? firstNamesOf(match, silentIdsOf(match)) : 'you';
  return `This match ended because ${who} did not answer. It counts against nobody.`;
}

export function cancelledMail(
  match: Match,
  to: Recipient,
  { hasNote, wasInvited }: { hasNote: boolean; wasInvited: boolean },
): Mail {
  const sentences = [
    causeOfCancellation(match, to.user.id),
    hasNote && 'There is a message for you in the chat.',
    wasInvited && 'This email removes the plan from your calendar.',
  ];
  const isOwn = match.cancelledBy === to.user.id;
  return mailAbout(match, to, {
    topic: 'Cancelled',
    heading: `Your ${match.kind} is cancelled`,
    paragraphs: compact([
      compact(sentences).join(' '),
      !isOwn && 'Home in the app shows whether your slot is open for a new match.',
    ]),
  });
}
