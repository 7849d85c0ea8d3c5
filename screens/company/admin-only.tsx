import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { Screen } from '@/components/ui/screen';
import { hasAdminRights } from '@/core/model/company';
import { hasLapsed } from '@/core/model/user';
import { useCompany } from '@/domains/company/useCompany';
import { useMember } from '@/domains/session/member';

/** Takes an admin's screen away at the moment when their rights end. */
export function AdminOnly({ children }: { children: ReactNode }) {
  const member = useMember();
  const message = hasLapsed(member)
    ? 'Confirm your work email in Settings first.'
    : 'You are no longer an admin of your company.';

  return (
    <LoadedScreen from={useCompany()}>
      {(company) =>
        hasAdminRights(member, company) ? (
          children
        ) : (
          <Screen>
            <EmptyState icon="lock-closed" tone="muted" title="Only for admins" message={message} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
