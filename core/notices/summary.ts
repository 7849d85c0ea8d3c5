import { countBy, uniqBy } from 'es-toolkit';

import { personIn, type Match } from '@/core/model/match';
import { SYSTEM_SENDER, type Message } from '@/core/model/message';
import type { PushPayload } from '@/core/model/push';
import { describeMeal, describeWhen, type Reader } from '@/core/matches/wording';
import { countOf } from '@/core/text/countOf';
import { listWords } from '@/core/text/listWords';

import type { Banner } from './banner';
import { isStillRelevant } from './rules';

/** A notice, with the documents that its ids point to. */
export type News =
  | { type: 'matched' | 'confirmed' | 'cancelled' | 'rate'; match: Match }
  | { type: 'message'; match: Match; message: Pick<Message, 'senderId' | 'body'> }
  | { type: 'repeatPaused' };

/** In the order in which a summary lists them, as one and as several. */
const COUNTED: [News['type'], string, string][] = [
  ['cancelled', 'cancelled match', 'cancelled matches'],
  ['matched', 'new match', 'new matches'],
  ['confirmed', 'confirmed plan', 'confirmed plans'],
  ['message', 'chat with new messages', 'chats with new messages'],
  ['rate', 'meal to rate', 'meals to rate'],
  ['repeatPaused', 'paused routine', 'paused routines'],
];

/** Keeps the last notice of each kind for each match, such as a chat's newest message. */
export function newestOfEach(payloads: PushPayload[]): PushPayload[] {
  return uniqBy([...payloads].reverse(), (payload) =>
    'matchId' in payload ? `${payload.type}/${payload.matchId}` : payload.id,
  );
}

function wordsFor(news: Extract<News, { match: Match }>, reader: Reader) {
  const { match } = news;
  const meal = describeMeal(match, reader.userId);
  const plan = `${meal} · ${describeWhen(match, reader)}`;

  switch (news.type) {
    case 'matched':
      return { title: 'You have a match', body: plan };
    case 'confirmed':
      return { title: 'Plan confirmed', body: [plan, match.venueName].join(' · ') };
    case 'cancelled':
      return { title: 'Match cancelled', body: plan };
    case 'rate':
      return { title: 'How was it?', body: `${meal} is ready to rate.` };
    case 'message': {
      const { senderId, body } = news.message;
      return {
        title: senderId === SYSTEM_SENDER ? meal : personIn(match, senderId).displayName,
        body,
      };
    }
  }
}

function bannerOfOne(news: News, reader: Reader): Banner {
  if (news.type === 'repeatPaused') {
    return {
      id: news.type,
      title: 'Your routine is paused',
      body: 'You didn’t open your last two matches. You can resume it on Home.',
      destination: { screen: 'Home' },
    };
  }
  const matchId = news.match.id;
  return {
    id: matchId,
    ...wordsFor(news, reader),
    destination: { screen: news.type === 'rate' ? 'Rating' : 'Chat', matchId },
  };
}

function bannerOfSeveral(news: News[]): Banner {
  const counts: Partial<Record<News['type'], number>> = countBy(news, ({ type }) => type);
  const parts = COUNTED.flatMap(([type, one, several]) => {
    const count = counts[type];
    return count ? countOf(count, one, several) : [];
  });
  return {
    id: 'summary',
    title: 'What’s new',
    body: `${listWords(parts)}.`,
    destination: { screen: counts.repeatPaused ? 'Home' : 'Matches' },
  };
}

/** One banner for all that arrives together, such as what has waited while the app was closed. */
export function bannerFor(arrived: News[], reader: Reader): Banner | null {
  const news = arrived.filter(
    (one) => one.type === 'repeatPaused' || isStillRelevant(one.type, one.match, reader.now),
  );
  const [first] = news;
  if (!first) return null;
  return news.length === 1 ? bannerOfOne(first, reader) : bannerOfSeveral(news);
}
