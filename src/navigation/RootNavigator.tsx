import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { CreditsScreen } from '../screens/About/CreditsScreen';
import { PrivacyScreen } from '../screens/About/PrivacyScreen';
import { AlertSettingsScreen } from '../screens/AlertSettings/AlertSettingsScreen';
import { DeletionScreen } from '../screens/Deletion/DeletionScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { JournalEntryScreen } from '../screens/JournalEntry/JournalEntryScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PhenomenonScreen } from '../screens/Phenomenon/PhenomenonScreen';
import { PlacePickerScreen } from '../screens/PlacePicker/PlacePickerScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { PlaceEditorScreen } from '../screens/SavedPlaces/PlaceEditorScreen';
import { SavedPlacesScreen } from '../screens/SavedPlaces/SavedPlacesScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TripListScreen } from '../screens/TripList/TripListScreen';
import { useTheme } from '../theme/theme';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export const RootNavigator = observer((): ReactNode => {
  const { hasCompletedOnboarding } = useRuntime().preferences.values;
  const { isDark, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.pageGradient[0] },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Phenomenon" component={PhenomenonScreen} />
            <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
            <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
            <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
            <Stack.Screen name="TripList" component={TripListScreen} />
            <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
            <Stack.Screen name="Inbox" component={InboxScreen} />
            <Stack.Screen
              name="AlertSettings"
              component={AlertSettingsScreen}
            />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Deletion" component={DeletionScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
