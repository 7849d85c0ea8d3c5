import { useNavigation } from '@react-navigation/native';

import { Heading } from '@/components/ui/heading';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { countOf } from '@/core/text/countOf';
import { useCompany } from '@/domains/company/useCompany';

export function CompanySummary({ memberCount }: { memberCount: number | undefined }) {
  const navigation = useNavigation();
  const { data: company } = useCompany();
  const officeCount = company?.offices.length ?? 0;

  return (
    <>
      <Heading
        eyebrow={company?.name ?? 'Your company'}
        title={memberCount === undefined ? 'Members' : countOf(memberCount, 'member')}
        message="You see who has joined, never whom they meet, what they say or where they are."
      />
      <RowGroup>
        <LinkRow
          icon="business"
          tone="sky"
          label="Offices"
          detail={officeCount > 0 ? countOf(officeCount, 'office') : 'Add them for members to pick'}
          onPress={() => navigation.navigate('Offices')}
        />
      </RowGroup>
    </>
  );
}
