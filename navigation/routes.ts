import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Position } from '@/core/geo/position';
import type { LocationProblem } from '@/core/location/fix';
import type { CompanyPlace } from '@/core/model/company';
import type { CalendarDate } from '@/core/time/types';
import type { CodeStep } from '@/domains/signIn/useCodeRequest';

export type TabRoutes = { Home: undefined; Matches: undefined; Settings: undefined };

export type Routes = {
  SignIn: undefined;
  Code: CodeStep;
  Privacy: undefined;
  Terms: undefined;
  Loading: undefined;
  LockedOut: undefined;
  ProfileSetup: undefined;
  LocationSetup: undefined;
  LocationPicker: { start?: Position; problem?: LocationProblem } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SlotEditor: { editId?: string; copyId?: string; date?: CalendarDate } | undefined;
  Slot: { slotId: string };
  Routine: { repeatId: string };
  Away: undefined;
  SavedPlaces: undefined;
  SavedPlaceEditor: { placeId?: string } | undefined;
  AvoidedAddresses: undefined;
  ClosedDays: undefined;
  Spot: undefined;
  Chat: { matchId: string };
  VenueSearch: { matchId: string };
  Ladder: { matchId: string; resultId?: string };
  Balance: { matchId: string; roundId: string };
  Rating: { matchId: string };
  Report: { matchId: string; userId: string; messageId?: string };
  EditProfile: undefined;
  SlotDefaults: undefined;
  Notifications: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  ConfirmEmail: undefined;
  AdminRequest: undefined;
  CompanyAdmin: undefined;
  Overview: undefined;
  Members: undefined;
  Teams: undefined;
  Offices: undefined;
  OfficeEditor: { officeId?: string } | undefined;
  CompanyPlace: CompanyPlace | { officeId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
