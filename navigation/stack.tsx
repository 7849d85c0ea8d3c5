import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { BackHeader, BrandHeader } from '@/components/ui/header';
import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';
import { ChatScreen } from '@/screens/chat/chat-screen';
import { AdminOnly } from '@/screens/company/admin-only';
import { AdminRequestScreen } from '@/screens/company/admin-request-screen';
import { ClosedDaysScreen } from '@/screens/company/closed-days-screen';
import { CompanyAdminScreen } from '@/screens/company/company-admin-screen';
import { MembersScreen } from '@/screens/company/members-screen';
import { CompanyPlaceScreen } from '@/screens/company/company-place-screen';
import { OfficeEditorScreen } from '@/screens/company/office-editor-screen';
import { OfficesScreen } from '@/screens/company/offices-screen';
import { OverviewScreen } from '@/screens/company/overview-screen';
import { TeamsScreen } from '@/screens/company/teams-screen';
import { BalanceScreen } from '@/screens/games/balance-screen';
import { LadderScreen } from '@/screens/games/ladder-screen';
import { LocationSetupScreen } from '@/screens/location/location-setup-screen';
import { LocationPickerScreen } from '@/screens/location/location-picker-screen';
import { LocationScreen } from '@/screens/location/location-screen';
import { SavedPlaceEditorScreen } from '@/screens/location/saved-place-editor-screen';
import { SavedPlacesScreen } from '@/screens/location/saved-places-screen';
import { VenueSearchScreen } from '@/screens/plans/venue-search-screen';
import { EditProfileScreen } from '@/screens/profile/edit-profile-screen';
import { ProfileSetupScreen } from '@/screens/profile/profile-setup-screen';
import { RatingScreen } from '@/screens/ratings/rating-screen';
import { AvoidedAddressesScreen } from '@/screens/safety/avoided-addresses-screen';
import { BlockedUsersScreen } from '@/screens/safety/blocked-users-screen';
import { ReportScreen } from '@/screens/safety/report-screen';
import { LoadingScreen } from '@/screens/session/loading-screen';
import { LockedOutScreen } from '@/screens/session/locked-out-screen';
import { NotificationsScreen } from '@/screens/settings/notifications-screen';
import { PrivacyScreen } from '@/screens/settings/privacy-screen';
import { SlotDefaultsScreen } from '@/screens/settings/slot-defaults-screen';
import { TermsScreen } from '@/screens/settings/terms-screen';
import { CodeScreen } from '@/screens/signIn/code-screen';
import { ConfirmEmailScreen } from '@/screens/signIn/confirm-email-screen';
import { SignInScreen } from '@/screens/signIn/sign-in-screen';
import { AwayScreen } from '@/screens/slots/away-screen';
import { RoutineScreen } from '@/screens/slots/routine-screen';
import { SlotEditorScreen } from '@/screens/slots/slot-editor-screen';
import { SlotScreen } from '@/screens/slots/slot-screen';

import type { Flow } from './flow';
import type { Routes } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();

const NO_HEADER = { headerShown: false };
const BRAND_HEADER = { header: () => <BrandHeader /> };

const legal = (
  <>
    <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: 'Privacy' }} />
    <Stack.Screen name="Terms" component={TermsScreen} options={{ title: 'Terms' }} />
  </>
);
const locationPicker = (
  <Stack.Screen
    name="LocationPicker"
    component={LocationPickerScreen}
    options={{ title: 'Pick your location' }}
  />
);
const deleteAccount = (
  <Stack.Screen
    name="DeleteAccount"
    component={DeleteAccountScreen}
    options={{ title: 'Delete account' }}
  />
);
const adminOnly = (
  <Stack.Group screenLayout={({ children }) => <AdminOnly>{children}</AdminOnly>}>
    <Stack.Screen
      name="CompanyAdmin"
      component={CompanyAdminScreen}
      options={{ title: 'Company admin' }}
    />
    <Stack.Screen name="Overview" component={OverviewScreen} options={{ title: 'Overview' }} />
    <Stack.Screen name="Members" component={MembersScreen} options={{ title: 'Members' }} />
    <Stack.Screen name="Teams" component={TeamsScreen} options={{ title: 'Teams' }} />
    <Stack.Screen
      name="ClosedDays"
      component={ClosedDaysScreen}
      options={{ title: 'Closed days' }}
    />
    <Stack.Screen
      name="Offices"
      component={OfficesScreen}
      options={{ title: 'Offices and places' }}
    />
    <Stack.Screen name="CompanyPlace" component={CompanyPlaceScreen} options={{ title: 'Place' }} />
    <Stack.Screen
      name="OfficeEditor"
      component={OfficeEditorScreen}
      options={{ title: 'Office' }}
    />
  </Stack.Group>
);

/** Each flow opens on its first screen. */
const SCREENS: Record<Flow, ReactNode> = {
  signIn: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} options={NO_HEADER} />
      <Stack.Screen name="Code" component={CodeScreen} />
      {legal}
    </>
  ),
  loading: <Stack.Screen name="Loading" component={LoadingScreen} options={BRAND_HEADER} />,
  lockedOut: (
    <>
      <Stack.Screen name="LockedOut" component={LockedOutScreen} options={NO_HEADER} />
      {deleteAccount}
    </>
  ),
  profileSetup: (
    <>
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} options={NO_HEADER} />
      {legal}
      {deleteAccount}
    </>
  ),
  locationSetup: (
    <>
      <Stack.Screen name="LocationSetup" component={LocationSetupScreen} options={NO_HEADER} />
      {locationPicker}
      {legal}
      {deleteAccount}
    </>
  ),
  main: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} options={NO_HEADER} />
      <Stack.Screen
        name="SlotEditor"
        component={SlotEditorScreen}
        options={{ title: 'New slot' }}
      />
      <Stack.Screen name="Slot" component={SlotScreen} options={{ title: 'Your slot' }} />
      <Stack.Screen name="Routine" component={RoutineScreen} options={{ title: 'Your routine' }} />
      <Stack.Screen
        name="SavedPlaces"
        component={SavedPlacesScreen}
        options={{ title: 'Saved locations' }}
      />
      <Stack.Screen
        name="SavedPlaceEditor"
        component={SavedPlaceEditorScreen}
        options={{ title: 'Saved location' }}
      />
      <Stack.Screen
        name="AvoidedAddresses"
        component={AvoidedAddressesScreen}
        options={{ title: 'Don’t match me with' }}
      />
      <Stack.Screen name="Away" component={AwayScreen} options={{ title: 'I’m away' }} />
      <Stack.Screen name="Spot" component={LocationScreen} options={{ title: 'Your location' }} />
      <Stack.Screen name="Chat" component={ChatScreen} options={{ title: 'Chat' }} />
      <Stack.Screen
        name="VenueSearch"
        component={VenueSearchScreen}
        options={{ title: 'Suggest a place' }}
      />
      <Stack.Screen name="Ladder" component={LadderScreen} options={{ title: 'Ladder game' }} />
      <Stack.Screen name="Balance" component={BalanceScreen} options={{ title: 'Balance game' }} />
      <Stack.Screen name="Rating" component={RatingScreen} options={{ title: 'Rating' }} />
      <Stack.Screen name="Report" component={ReportScreen} options={{ title: 'Report' }} />
      <Stack.Screen
        name="EditProfile"
        component={EditProfileScreen}
        options={{ title: 'Your profile' }}
      />
      <Stack.Screen
        name="SlotDefaults"
        component={SlotDefaultsScreen}
        options={{ title: 'Slot defaults' }}
      />
      <Stack.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ title: 'Notifications' }}
      />
      <Stack.Screen
        name="BlockedUsers"
        component={BlockedUsersScreen}
        options={{ title: 'Blocked users' }}
      />
      {deleteAccount}
      <Stack.Screen
        name="ConfirmEmail"
        component={ConfirmEmailScreen}
        options={{ title: 'Confirm email' }}
      />
      <Stack.Screen
        name="AdminRequest"
        component={AdminRequestScreen}
        options={{ title: 'Manage Noonish' }}
      />
      {adminOnly}
      {locationPicker}
      {legal}
    </>
  ),
};

function header({ navigation, options }: NativeStackHeaderProps) {
  return (
    <BackHeader
      title={options.title}
      onBack={() => navigation.goBack()}
      action={options.headerRight?.({})}
    />
  );
}

export function FlowStack({ flow }: { flow: Flow }) {
  return (
    // iOS 26 goes back on a swipe from anywhere, which is also how the map and the slider move.
    <Stack.Navigator screenOptions={{ header, fullScreenGestureEnabled: false }}>
      {/* The key also closes a screen that both the old and the new flow have. */}
      <Stack.Group navigationKey={flow}>{SCREENS[flow]}</Stack.Group>
    </Stack.Navigator>
  );
}
