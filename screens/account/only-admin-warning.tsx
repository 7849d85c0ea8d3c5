import { Banner } from '@/components/ui/banner';
import { useAnswer } from '@/domains/feedback/useCall';
import { useSupport } from '@/domains/settings/useSupport';

export function OnlyAdminWarning() {
  const { data: status, hasFailed } = useAnswer('readAdminStatus', {});
  const support = useSupport();
  const mayBeOnlyAdmin = status ? !status.hasOtherAdmin : hasFailed;
  if (!mayBeOnlyAdmin) return null;

  return (
    <Banner
      tone="danger"
      icon="warning"
      message={`You ${status ? 'are' : 'may be'} your company’s only admin. Without one, nobody can remove members or see the overview. A colleague can ask to become an admin in Settings.`}
      actions={[{ label: 'Contact support', onPress: support.write }]}
    />
  );
}
