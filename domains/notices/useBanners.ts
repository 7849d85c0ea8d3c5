import { compact, debounce } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { isKnownNotice } from '@/core/model/known';
import type { PushPayload } from '@/core/model/push';
import { bannerFor, newestOfEach, type News } from '@/core/notices/summary';
import { isInFront } from '@/domains/app/appState';
import { useServices } from '@/domains/app/services';
import { reportUnlessDenied } from '@/domains/diagnostics/reportError';
import type { Firebase } from '@/services/firebase/connection';
import { loadMatch, loadMessage } from '@/services/repositories/notices';

import { useDestinations } from './useDestinations';
import { useReader } from './useReader';

/** Notices that follow each other this closely make one banner. */
const DEBOUNCE_MS = 800;

const SCREENS_OF_A_CHAT = ['Chat', 'VenueSearch', 'Ladder', 'Balance'];

async function loadNews(firebase: Firebase, payload: PushPayload): Promise<News | undefined> {
  if (payload.type === 'repeatPaused') return payload;
  const match = await loadMatch(firebase, payload.matchId);
  if (payload.type !== 'message') return match && { type: payload.type, match };
  const message = await loadMessage(firebase, payload.matchId, payload.messageId);
  return match && message && { type: 'message', match, message };
}

/** Shows what the server pushes, unless it is about the chat that is on screen. */
export function useBanners(isAllowed: boolean): void {
  const { firebase, notifier, push } = useServices();
  const { isOpen } = useDestinations();
  const readerNow = useReader();

  const isInSight = useEffectEvent(
    (payload: PushPayload) =>
      isInFront() &&
      'matchId' in payload &&
      SCREENS_OF_A_CHAT.some((screen) => isOpen(screen, payload.matchId)),
  );

  useEffect(() => {
    if (!isAllowed) return;
    const gathered: PushPayload[] = [];
    let isListening = true;

    async function showGathered() {
      const payloads = newestOfEach(gathered.splice(0)).filter((payload) => !isInSight(payload));
      const news = await Promise.all(payloads.map((payload) => loadNews(firebase, payload)));
      const banner = bannerFor(compact(news), readerNow());
      if (banner && isListening) await notifier.show(banner);
    }

    const showSoon = debounce(() => void showGathered().catch(reportUnlessDenied), DEBOUNCE_MS);
    const stop = push.onMessage((payload) => {
      if (!isKnownNotice(payload) || isInSight(payload)) return;
      gathered.push(payload);
      showSoon();
    }, reportUnlessDenied);

    return () => {
      isListening = false;
      showSoon.cancel();
      stop();
    };
  }, [firebase, isAllowed, notifier, push, readerNow]);
}
