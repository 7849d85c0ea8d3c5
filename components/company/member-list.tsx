import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/banner';
import { Loaded } from '@/components/ui/loaded';
import { Skeleton } from '@/components/ui/skeleton';
import { themedStyles } from '@/constants/theme';
import { space } from '@/constants/tokens';
import type { ListedMember } from '@/core/company/directory';
import type { Remote } from '@/core/remote';

import { MemberRow } from './member-row';

type Members = Remote<ListedMember[]> & { hasMore: boolean; loadMore: () => void };

type Props = {
  members: Members;
  areRemoved: boolean;
  header: ReactElement;
  empty: ReactElement;
  onChange: (member: ListedMember) => void;
};

function Hairline() {
  return <View style={useStyles().hairline} />;
}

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
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      data={members.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MemberRow member={item} isRemoved={areRemoved} onChange={() => onChange(item)} />
      )}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded from={members}>{() => empty}</Loaded>}
      ListFooterComponent={<ListEnd members={members} />}
      onEndReached={members.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: space.gutter, paddingBottom: insets.bottom + space.xl }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  hairline: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
