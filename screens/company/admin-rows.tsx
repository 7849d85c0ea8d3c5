import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui/rows';
import { countOf } from '@/core/text/countOf';
import { useCompany } from '@/domains/company/useCompany';

import { InviteRow } from './invite-row';

export function AdminRows() {
  const navigation = useNavigation();
  const officeCount = useCompany().data?.offices.length ?? 0;

  return (
    <RowGroup>
      <LinkRow
        icon="people"
        tone="coffee"
        label="Members"
        detail="Find, remove or restore"
        onPress={() => navigation.navigate('Members')}
      />
      <LinkRow
        icon="git-merge"
        tone="lunch"
        label="Teams"
        detail="Rename or merge"
        onPress={() => navigation.navigate('Teams')}
      />
      <LinkRow
        icon="business"
        tone="sky"
        label="Offices and places"
        detail={officeCount > 0 ? countOf(officeCount, 'office') : 'Add them for members to pick'}
        onPress={() => navigation.navigate('Offices')}
      />
      <LinkRow
        icon="calendar-clear"
        tone="rose"
        label="Closed days"
        detail="Holidays that routines skip"
        onPress={() => navigation.navigate('ClosedDays')}
      />
      <InviteRow />
    </RowGroup>
  );
}
