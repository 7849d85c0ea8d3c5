import type { ComponentProps, ReactNode } from 'react';

import type { Remote } from '@/core/remote';

import { EmptyState } from './empty-state';
import { Loaded } from './loaded';
import { Screen } from './screen';

type Props<Doc> = {
  from: Remote<Doc | null>;
  /** What the screen says if there is no such document. */
  ifGone?: ComponentProps<typeof EmptyState>;
  children: (doc: Doc) => ReactNode;
};

const NOTHING_HERE = {
  icon: 'help',
  title: 'Nothing here',
  message: 'This is no longer available.',
} as const;

/** Holds a screen's place until its document is there. The children bring their own `Screen`. */
export function LoadedScreen<Doc>({ from, ifGone = NOTHING_HERE, children }: Props<Doc>) {
  if (from.data) return children(from.data);
  return (
    <Screen>
      <Loaded from={from}>{() => <EmptyState tone="muted" {...ifGone} />}</Loaded>
    </Screen>
  );
}
