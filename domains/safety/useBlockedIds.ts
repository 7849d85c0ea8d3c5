import { useMemo } from 'react';

import { blockedIdsIn } from '@/core/model/block';

import { useBlocks } from './useBlocks';

/** Whom the member has blocked. Nobody can learn who has blocked them. */
export function useBlockedIds(): string[] {
  const { data: blocks } = useBlocks();
  return useMemo(() => blockedIdsIn(blocks ?? []), [blocks]);
}
