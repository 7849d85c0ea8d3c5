import { Heading } from '@/components/ui/heading';
import { Screen } from '@/components/ui/screen';
import { countOf } from '@/core/text/countOf';
import { useCompany } from '@/domains/company/useCompany';
import { useAnswer } from '@/domains/feedback/useCall';

import { AdminRows } from './admin-rows';

export function CompanyAdminScreen() {
  const { data: company } = useCompany();
  const { data: members } = useAnswer('countMembers', {});

  return (
    <Screen>
      <Heading
        eyebrow={company?.name ?? 'Your company'}
        title={members ? countOf(members.count, 'member') : 'Members'}
        message="You see totals, never who meets whom, what they say or where they are."
      />
      <AdminRows />
    </Screen>
  );
}
