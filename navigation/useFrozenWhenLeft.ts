import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Remote } from '@/core/remote';

/** What a screen has just deleted stays on it until it has slid away. */
export function useFrozenWhenLeft<Data>(remote: Remote<Data | null>): Remote<Data | null> {
  const isFocused = useIsFocused();
  const [last, setLast] = useState(remote.data);
  if (remote.data && remote.data !== last) setLast(remote.data);
  return isFocused ? remote : { ...remote, data: remote.data ?? last };
}
