import { SMALL_COMPANY_BELOW } from '@/core/company/invitation';
import { useAnswer } from '@/domains/feedback/useCall';

/** How many members the company has, counted only as far as a small company goes. */
export function useCompanySize(): number | undefined {
  return useAnswer('readCompanySize', {}).data?.atLeast;
}

export function useIsSmallCompany(): boolean | undefined {
  const size = useCompanySize();
  return size === undefined ? undefined : size < SMALL_COMPANY_BELOW;
}
