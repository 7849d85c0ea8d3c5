import { useNavigation } from '@react-navigation/native';

import { TARGETS } from '@/components/slots/choices';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { describeDistance } from '@/core/geo/wording';
import { useMember } from '@/domains/session/member';
import { chooseAppearance, useAppearance } from '@/domains/settings/appearance';
import { useSupport } from '@/domains/settings/useSupport';
import { LocationRow } from '@/screens/location/location-row';

import { DiagnosticsSwitch } from './diagnostics-switch';
import { DietRow } from './diet-row';

const APPEARANCES = [
  { value: 'auto', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function PreferencesSection() {
  const navigation = useNavigation();
  const { defaultRadiusM, defaultTarget, savedPlaces } = useMember();

  return (
    <Section title="Preferences">
      <RowGroup>
        <LocationRow />
        <LinkRow
          icon="bookmark"
          tone="sky"
          label="Saved locations"
          detail={savedPlaces.map(({ name }) => name).join(', ') || 'For days somewhere else'}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
        <LinkRow
          icon="options"
          tone="coffee"
          label="Slot defaults"
          detail={`${describeDistance(defaultRadiusM)} · ${TARGETS[defaultTarget].label}`}
          onPress={() => navigation.navigate('SlotDefaults')}
        />
        <DietRow />
        <LinkRow
          icon="notifications"
          tone="lunch"
          label="Notifications"
          detail="Matches, messages and reminders"
          onPress={() => navigation.navigate('Notifications')}
        />
      </RowGroup>
    </Section>
  );
}

export function AppearanceSection() {
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCES}
        value={useAppearance()}
        onChange={chooseAppearance}
      />
    </Section>
  );
}

export function SafetySection() {
  const navigation = useNavigation();
  const support = useSupport();

  return (
    <Section title="Privacy and help">
      <RowGroup>
        <LinkRow
          icon="ban"
          tone="rose"
          label="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <LinkRow
          icon="person-remove"
          tone="coffee"
          label="Don’t match me with"
          onPress={() => navigation.navigate('AvoidedAddresses')}
        />
        <DiagnosticsSwitch />
        <LinkRow
          icon="shield-checkmark"
          tone="success"
          label="What Noonish collects"
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow
          icon="document-text"
          tone="muted"
          label="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
        <LinkRow
          icon="help-buoy"
          label="Contact support"
          detail={support.email}
          onPress={support.write}
        />
      </RowGroup>
    </Section>
  );
}
