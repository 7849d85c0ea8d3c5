import { OverviewCard } from '@/components/overview/overview-card';
import { Heading } from '@/components/ui/heading';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { countOf } from '@/core/text/countOf';
import { useCompany } from '@/domains/company/useCompany';
import { useAnswer } from '@/domains/feedback/useCall';
import type { ScreenProps } from '@/navigation/routes';

import { AdminRows } from './admin-rows';

export function CompanyAdminScreen({ navigation }: ScreenProps<'CompanyAdmin'>) {
  const { data: company } = useCompany();
  const members = useAnswer('countMembers', {});
  const overview = useAnswer('readOverview', {});

  function retry() {
    members.retry();
    overview.retry();
  }

  return (
    <Screen>
      <Heading
        eyebrow={company?.name ?? 'Your company'}
        title={members.data ? countOf(members.data.count, 'member') : 'Your members'}
        message="You see totals, never who meets whom, what they say or where they are."
      />
      <Loaded from={{ ...overview, retry }}>
        {({ week }) => <OverviewCard weeks={week} onOpen={() => navigation.navigate('Overview')} />}
      </Loaded>
      <AdminRows />
    </Screen>
  );
}
