import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { useMember } from '@/domains/session/member';
import { companyFeed } from '@/services/repositories/companies';

export function useCompany() {
  return useLive(companyFeed(useServices().firebase, useMember().companyId));
}
