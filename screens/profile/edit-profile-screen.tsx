import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useProfileForm } from '@/domains/profile/useProfileForm';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';

import { ProfileFields } from './profile-fields';

export function EditProfileScreen() {
  const form = useProfileForm(useLeaveSaved());

  return (
    <Screen footer={<Button label="Save" pending={form.isSaving} onPress={form.submit} />}>
      <ProfileFields form={form} />
      <LeaveGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
