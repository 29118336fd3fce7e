import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Subject } from '../stores/journal/entryDraft';
import type { SignInPrompt } from '../stores/SessionStore';

export type SignInReason = SignInPrompt['reason'] | 'report';

export type TabParams = {
  Today: undefined;
  Clock: undefined;
  Explore: undefined;
  Sky: { skyObjectId?: string } | undefined;
  Journal: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `site` replaces the best site near the user, for a trip elsewhere. */
  Phenomenon: {
    phenomenonId: string;
    site?: { id: string; lat: number; lon: number };
  };
  /** Edits `entryId`, or else logs a new sighting of `subject`. */
  JournalEntry: { entryId?: string; subject?: Partial<Subject> } | undefined;
  PlacePicker: undefined;
  SavedPlaces: undefined;
  /** Without `place`, it starts by picking one. */
  PlaceEditor: { place: NamedPlace } | undefined;
  TripList: undefined;
  SignIn: { reason: SignInReason; email?: string } | undefined;
  Profile: undefined;
  Deletion: undefined;
  Privacy: undefined;
  Credits: undefined;
  AlertSettings: undefined;
  Inbox: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
