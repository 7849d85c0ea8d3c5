import { orderBy } from 'es-toolkit';

import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { Loaded } from '@/components/ui/loaded';
import { RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import type { Block } from '@/core/model/block';
import { useBlocks } from '@/domains/safety/useBlocks';

import { BlockedRow } from './blocked-row';

function BlockList({ blocks }: { blocks: Block[] }) {
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon="shield-checkmark"
        title="Nobody is blocked"
        message="To block someone, open their card in a chat. They are never told."
      />
    );
  }

  return (
    <>
      <Heading
        eyebrow="Safety"
        title="People you blocked"
        message="You are never matched with them, and they aren’t told."
      />
      <RowGroup>
        {orderBy(blocks, ['createdAt'], ['desc']).map((block) => (
          <BlockedRow key={block.blockedId} block={block} />
        ))}
      </RowGroup>
    </>
  );
}

export function BlockedUsersScreen() {
  return (
    <Screen>
      <Loaded from={useBlocks()}>{(blocks) => <BlockList blocks={blocks} />}</Loaded>
    </Screen>
  );
}
