import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useProfileForm } from '@/domains/profile/useProfileForm';
import { LEAVE_SAVED, LeaveGuard } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';

import { ProfileFields } from './profile-fields';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const form = useProfileForm(() => navigation.dispatch(LEAVE_SAVED));

  return (
    <Screen footer={<Button label="Save" pending={form.isSaving} onPress={form.submit} />}>
      <ProfileFields form={form} />
      <LeaveGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
