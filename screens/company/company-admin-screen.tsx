import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MemberList } from '@/components/company/member-list';
import { NoMembers } from '@/components/company/no-members';
import { Field } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { space } from '@/constants/tokens';
import { MAX_QUERY_LENGTH, type ListedMember } from '@/core/company/directory';
import { useMembers, type ListedStatus } from '@/domains/company/useMembers';

import { CompanySummary } from './company-summary';
import { RemoveDialog, RestoreDialog } from './membership-dialogs';

const LISTS = [
  { value: 'active', label: 'Members' },
  { value: 'removed', label: 'Removed' },
] as const;

export function CompanyAdminScreen() {
  const [status, setStatus] = useState<ListedStatus>('active');
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<ListedMember | null>(null);
  const members = useMembers(status, typed);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const ChangeDialog = status === 'active' ? RemoveDialog : RestoreDialog;

  const header = (
    <Column gap="lg" style={styles.header}>
      {/* It makes room for the results above the keyboard. */}
      {!isTyping && typed === '' && <CompanySummary memberCount={members.count} />}
      <Field
        label="Search members"
        placeholder="Name, team or email"
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        enterKeyHint="search"
      />
      <SegmentedControl label="List" options={LISTS} value={status} onChange={setStatus} />
    </Column>
  );

  return (
    <>
      <MemberList
        members={members}
        areRemoved={status === 'removed'}
        header={header}
        empty={<NoMembers isSearching={members.query !== ''} />}
        onChange={setChosen}
      />
      {chosen && <ChangeDialog member={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
