import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { hasAdminRights } from '@/core/model/company';
import { hasLapsed } from '@/core/model/user';
import { useCompany } from '@/domains/company/useCompany';
import { useMember } from '@/domains/session/member';

import { InviteRow } from './invite-row';

/** The company's part of Settings. */
export function CompanySection() {
  const navigation = useNavigation();
  const member = useMember();
  const { data: company } = useCompany();
  const isAdmin = company && hasAdminRights(member, company);

  return (
    <Section title="Your company">
      <RowGroup>
        {isAdmin && (
          <LinkRow
            icon="business"
            tone="sky"
            label="Company admin"
            detail="Overview, members, teams and offices"
            onPress={() => navigation.navigate('CompanyAdmin')}
          />
        )}
        <InviteRow />
        {company && !isAdmin && !hasLapsed(member) && (
          <LinkRow
            icon="business"
            tone="sky"
            label="Manage Noonish for your company"
            onPress={() => navigation.navigate('AdminRequest')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
