import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { useProfileForm } from '@/domains/profile/useProfileForm';
import { SetupBar } from '@/screens/session/setup-bar';
import { DiagnosticsSwitch } from '@/screens/settings/diagnostics-switch';

import { ProfileFields } from './profile-fields';

export function ProfileSetupScreen() {
  const form = useProfileForm();

  return (
    <Screen
      edges={['top', 'bottom']}
      footer={<Button label="Continue" pending={form.isSaving} onPress={form.submit} />}
    >
      <SetupBar step={1} />
      <Heading
        eyebrow="Your profile"
        title="Say hello"
        message="This is what your matches will see."
      />
      <ProfileFields form={form} />
      <RowGroup>
        <DiagnosticsSwitch />
      </RowGroup>
    </Screen>
  );
}
