import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FormField } from '@/components/ui/form-field';
import { Heading } from '@/components/ui/heading';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { Screen } from '@/components/ui/screen';
import type { Company } from '@/core/model/company';
import { useAdminRequestForm } from '@/domains/company/useAdminRequestForm';
import { useCompany } from '@/domains/company/useCompany';
import { useAnswer } from '@/domains/feedback/useCall';
import { useMember } from '@/domains/session/member';
import { LeaveGuard } from '@/navigation/leave-guard';

function RequestForm({ company, hasOtherAdmin }: { company: Company; hasOtherAdmin: boolean }) {
  const { control, hasChanges, isSending, submit } = useAdminRequestForm(company);

  return (
    <Screen footer={<Button label="Send request" pending={isSending} onPress={submit} />}>
      <Heading
        eyebrow={company.name}
        title="Become an admin"
        message="Admins see totals, and manage members, teams and offices. They never see who meets whom, chats, locations or anybody’s rating."
      />
      {hasOtherAdmin && (
        <Banner tone="muted" message="Your company has an admin already. It can have several." />
      )}
      {!company.verified && (
        <FormField
          control={control}
          name="companyName"
          label="Company name"
          hint="Members and their matches will see this name."
          autoComplete="organization"
          autoCapitalize="words"
        />
      )}
      <FormField
        control={control}
        name="role"
        label="Your role"
        placeholder="Head of People"
        hint="We check that you can act for your company."
      />
      <LeaveGuard hasChanges={hasChanges} />
    </Screen>
  );
}

function OpenRequest() {
  return (
    <Screen>
      <EmptyState
        icon="paper-plane"
        title="Your request is sent"
        message={`We may write to ${useMember().email} with questions. When it is accepted, Company admin appears in Settings.`}
      />
    </Screen>
  );
}

export function AdminRequestScreen() {
  const company = useCompany();

  return (
    <LoadedScreen from={useAnswer('readAdminStatus', {})}>
      {({ hasOpenRequest, hasOtherAdmin }) =>
        hasOpenRequest ? (
          <OpenRequest />
        ) : (
          <LoadedScreen from={company}>
            {(company) => <RequestForm company={company} hasOtherAdmin={hasOtherAdmin} />}
          </LoadedScreen>
        )
      }
    </LoadedScreen>
  );
}
