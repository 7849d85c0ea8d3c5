import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import type { Remote } from '@/core/remote';

/** Stands in for a screen whose slot is still loading, or is no longer there. */
export function MissingSlot({ from }: { from: Remote<unknown> }) {
  return (
    <Screen>
      <Loaded from={from}>
        {() => (
          <EmptyState
            icon="calendar"
            tone="muted"
            title="This slot is gone"
            message="It has been deleted, or its day has passed."
          />
        )}
      </Loaded>
    </Screen>
  );
}
