import { Banner } from '@/components/ui/banner';
import { useAnswer } from '@/domains/feedback/useCall';
import { useSupport } from '@/domains/settings/useSupport';

/** It warns unless another admin is known to stay, so also when the answer can't be loaded. */
export function OnlyAdminWarning() {
  const { data: status } = useAnswer('readAdminStatus', {});
  const support = useSupport();
  if (status?.hasOtherAdmin) return null;

  return (
    <Banner
      tone="danger"
      icon="warning"
      message={`You ${status ? 'are' : 'may be'} your company’s only admin. Without one, nobody can remove members or see the overview. A colleague can ask to become an admin in Settings.`}
      actions={[{ label: 'Contact support', onPress: support.write }]}
    />
  );
}
