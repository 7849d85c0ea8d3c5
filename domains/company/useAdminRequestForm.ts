import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { adminRequestSchema } from '@/core/company/adminRequest';
import type { Company } from '@/core/model/company';
import { useMember } from '@/domains/session/member';

import { useRefreshingCall } from './useRefreshingCall';

export function useAdminRequestForm(company: Company) {
  const { title } = useMember();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(adminRequestSchema),
    defaultValues: { companyName: company.verified ? company.name : '', role: title ?? '' },
  });
  const send = useRefreshingCall('requestAdminRights', ['readAdminStatus']);

  return {
    control,
    hasChanges: formState.isDirty,
    isSending: send.isPending,
    submit: () => void handleSubmit((request) => send.run(request))(),
  };
}
