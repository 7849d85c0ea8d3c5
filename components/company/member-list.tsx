import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Loaded } from '@/components/ui/loaded';
import { Skeleton } from '@/components/ui/skeleton';
import type { ListedMember } from '@/core/company/directory';
import type { Remote } from '@/core/remote';

import { MemberRow } from './member-row';
import { PageList } from './page-list';

type Members = Remote<ListedMember[]> & { hasMore: boolean; loadMore: () => void };

type Props = {
  members: Members;
  areRemoved: boolean;
  header: ReactElement;
  empty: ReactElement;
  onChange: (member: ListedMember) => void;
};

function ListEnd({ members: { data, hasFailed, hasMore, retry } }: { members: Members }) {
  if (!data || !hasFailed) return hasMore && <Skeleton rows={1} />;
  return (
    <Banner
      tone="muted"
      icon="cloud-offline"
      message="Couldn’t load all of the list."
      actions={[{ label: 'Try again', onPress: retry }]}
    />
  );
}

export function MemberList({ members, areRemoved, header, empty, onChange }: Props) {
  return (
    <PageList
      data={members.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MemberRow member={item} isRemoved={areRemoved} onChange={() => onChange(item)} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded from={members}>{() => empty}</Loaded>}
      ListFooterComponent={<ListEnd members={members} />}
      onEndReached={members.loadMore}
    />
  );
}
