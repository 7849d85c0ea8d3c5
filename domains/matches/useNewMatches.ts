import { useState } from 'react';

import { activeMatches } from '@/core/home/agenda';
import { useNow } from '@/domains/app/useNow';
import { useReadMarks } from '@/domains/chat/useReadMarks';

import { useMatches } from './useMatches';

/** The matches that have come since the app opened, until the member opens or dismisses them. */
export function useNewMatches() {
  const matches = useMatches().data;
  const marks = useReadMarks() ?? [];
  const [knownIds, setKnownIds] = useState<string[]>();
  const dismiss = () => setKnownIds(matches?.map(({ id }) => id));
  if (matches && !knownIds) dismiss();

  const isNew = (id: string) =>
    knownIds && !knownIds.includes(id) && !marks.some(({ matchId }) => matchId === id);
  return { matches: activeMatches(matches ?? [], useNow()).filter(({ id }) => isNew(id)), dismiss };
}
