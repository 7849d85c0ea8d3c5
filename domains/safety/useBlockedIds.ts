import { useMemo } from 'react';

import { useBlocks } from './useBlocks';

/** Whom the member has blocked. Nobody can learn who has blocked them. */
export function useBlockedIds(): string[] {
  const { data: blocks } = useBlocks();
  return useMemo(
    () => blocks?.flatMap(({ blockedId, formerIds = [] }) => [blockedId, ...formerIds]) ?? [],
    [blocks],
  );
}
