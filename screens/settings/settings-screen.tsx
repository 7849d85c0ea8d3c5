import { useNavigation } from '@react-navigation/native';

import { ProfileCard } from '@/components/settings/profile-card';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { APP_VERSION } from '@/domains/app/version';
import { useCompany } from '@/domains/company/useCompany';
import { useMember } from '@/domains/session/member';
import { CompanySection } from '@/screens/company/company-section';
import { ConfirmEmailBanner } from '@/screens/signIn/confirm-email-banner';

import { AppearanceSection, PreferencesSection, SafetySection } from './settings-sections';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen() {
  const navigation = useNavigation();
  const member = useMember();
  const { data: company } = useCompany();

  return (
    <Screen edges={[]}>
      <Heading eyebrow="Your account" title="Settings" />
      <ProfileCard
        member={member}
        companyName={company?.name}
        onEdit={() => navigation.navigate('EditProfile')}
      />
      <ConfirmEmailBanner />
      <CompanySection />
      <PreferencesSection />
      <AppearanceSection />
      <SafetySection />
      <Column gap="md">
        <SignOutButton />
        <Button
          label="Delete account"
          variant="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Column>
      <Text variant="small" tone="muted" centered>
        Noonish {APP_VERSION}
      </Text>
    </Screen>
  );
}
