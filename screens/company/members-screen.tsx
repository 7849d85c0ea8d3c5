import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MemberList } from '@/components/company/member-list';
import { NoMembers } from '@/components/company/no-members';
import { SearchField } from '@/components/company/search-field';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import type { ListedMember, ListedStatus } from '@/core/company/directory';
import { useMembers } from '@/domains/company/useMembers';

import { RemoveDialog, RestoreDialog } from './membership-dialogs';

const LISTS = [
  { value: 'active', label: 'All' },
  { value: 'lapsed', label: 'Unconfirmed' },
  { value: 'removed', label: 'Removed' },
] as const;

export function MembersScreen() {
  const [status, setStatus] = useState<ListedStatus>('active');
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<ListedMember | null>(null);
  const members = useMembers(status, typed);
  const ChangeDialog = status === 'removed' ? RestoreDialog : RemoveDialog;

  const header = (
    <Column gap="lg" style={styles.header}>
      <SearchField
        label="Search members"
        placeholder="Name, team or email"
        value={typed}
        onChangeText={setTyped}
      />
      <SegmentedControl label="List" options={LISTS} value={status} onChange={setStatus} />
      {status === 'lapsed' && (
        <Text variant="small" tone="muted">
          They did not confirm their work email in time, or it no longer exists. They may have left,
          and get no new matches.
        </Text>
      )}
    </Column>
  );

  return (
    <>
      <MemberList
        members={members}
        areRemoved={status === 'removed'}
        header={header}
        empty={<NoMembers status={status} isSearching={members.query !== ''} />}
        onChange={setChosen}
      />
      {chosen && <ChangeDialog member={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
