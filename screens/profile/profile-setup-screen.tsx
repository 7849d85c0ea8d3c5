import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Screen } from '@/components/ui/screen';
import { StepDots } from '@/components/ui/step-dots';
import { useProfileForm } from '@/domains/profile/useProfileForm';
import { useSignOut } from '@/domains/session/useSignOut';

import { ProfileFields } from './profile-fields';

export function ProfileSetupScreen() {
  const form = useProfileForm();
  const signOut = useSignOut();

  return (
    <Screen
      edges={['top', 'bottom']}
      footer={<Button label="Continue" pending={form.isSaving} onPress={form.submit} />}
    >
      <StepDots step={1} of={2} />
      <Heading
        eyebrow="Your profile"
        title="Say hello"
        message="This is what your matches will see."
      />
      <ProfileFields form={form} />
      <Button label="Use another email" variant="plain" compact onPress={signOut.run} />
    </Screen>
  );
}
