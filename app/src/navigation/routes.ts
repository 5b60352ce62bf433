import type {
  CompositeNavigationProp,
  NavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { EventFilter } from '../api/eventService';

/** Without an id, a tab shows the admin's own affiliation. */
type OfAffiliation = { affiliationId?: string } | undefined;

export type ConsoleTabs = {
  Home: undefined;
  History: EventFilter | undefined;
  Members: OfAffiliation;
  Geofences: OfAffiliation;
  AlertSettings: undefined;
};

export type AdminStack = {
  Console: NavigatorScreenParams<ConsoleTabs> | undefined;
  MemberEditor: { affiliationId: string; userId?: string };
  GeofenceEditor: { affiliationId: string; geofenceId?: string };
  AlertEditor: { affiliationId: string; affiliationName: string };
};

export type OperatorStack = {
  Affiliations: undefined;
  AffiliationEditor: { affiliationId?: string };
  AdminInvite: { affiliationId: string; affiliationName: string };
};

export interface TabProps<Name extends keyof ConsoleTabs> {
  route: RouteProp<ConsoleTabs, Name>;
  navigation: CompositeNavigationProp<
    NavigationProp<ConsoleTabs, Name>,
    NativeStackNavigationProp<AdminStack>
  >;
}

export type AdminProps<Name extends keyof AdminStack> = NativeStackScreenProps<
  AdminStack,
  Name
>;

export type OperatorProps<Name extends keyof OperatorStack> =
  NativeStackScreenProps<OperatorStack, Name>;
