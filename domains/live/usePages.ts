import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { joinLatest, joinOlder, type OlderItems } from '@/core/pages';
import type { Remote } from '@/core/remote';
import type { Pages } from '@/services/repositories/pages';

import { useLive } from './useLive';

/** A long list, newest first. Each older page is read once, and stays while the screen is open. */
export function usePages<Item extends { id: string }>(
  pages: Pages<Item>,
): Remote<Item[]> & { older: OlderItems | undefined } {
  const { data: latest, hasFailed, retry } = useLive(pages.latest);
  const [known, setKnown] = useState(latest);
  const [joined, setJoined] = useState(latest);

  if (latest !== joined) {
    setJoined(latest);
    setKnown(latest && joinLatest(latest, known));
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: pages.readAfter,
    onSuccess: (page, last) => setKnown((list) => list && joinOlder(list, last.id, page)),
  });

  function load() {
    const last = known?.items.at(-1);
    if (last && !isPending) mutate(last);
  }

  const older = known?.hasOlder ? { load, hasFailed: isError } : undefined;
  return { data: known?.items, hasFailed, retry, older };
}
