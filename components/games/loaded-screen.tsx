import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import type { Remote } from '@/core/remote';

type Props<Doc> = { from: Remote<Doc | null>; children: (doc: Doc) => ReactNode };

/** Holds a screen's place until its document is there. The children bring their own `Screen`. */
export function LoadedScreen<Doc>({ from, children }: Props<Doc>) {
  if (from.data) return children(from.data);
  return (
    <Screen>
      <Loaded from={from}>
        {() => (
          <EmptyState
            icon="help"
            tone="muted"
            title="Nothing here"
            message="This is no longer available."
          />
        )}
      </Loaded>
    </Screen>
  );
}
