import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { observer } from 'mobx-react-lite';
import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { ExploreScreen } from '../screens/Explore/ExploreScreen';
import { FieldClockScreen } from '../screens/FieldClock/FieldClockScreen';
import { JournalScreen } from '../screens/Journal/JournalScreen';
import { useDraftRecovery } from '../screens/JournalEntry/useDraftRecovery';
import { SkyViewScreen } from '../screens/SkyView/SkyViewScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { ThemeContext, THEMES, useTheme } from '../theme/theme';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useAlertNavigation } from './useAlertNavigation';
import { useSignInPrompt } from './useSignInPrompt';

const Tab = createBottomTabNavigator<TabParams>();

/** Sky view is always dark, and a light tab bar would dazzle beside it. */
function ThemedTabBar(props: BottomTabBarProps): ReactNode {
  const theme = useTheme();
  const isSkyView = props.state.routes[props.state.index].name === 'Sky';
  return (
    <ThemeContext value={isSkyView && !theme.isDark ? THEMES.dark : theme}>
      <TabBar {...props} />
    </ThemeContext>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <ThemedTabBar {...props} />;
}

/** Remounts a screen at sign-out, so that its state keeps nothing of the account. */
const AccountScope = observer(({ children }: PropsWithChildren): ReactNode => {
  const { generation } = useRuntime().account;
  return <Fragment key={generation}>{children}</Fragment>;
});

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <AccountScope>{children}</AccountScope>;
}

export function TabNavigator(): ReactNode {
  useDraftRecovery();
  useSignInPrompt();
  useAlertNavigation();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Clock" component={FieldClockScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Sky" component={SkyViewScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
    </Tab.Navigator>
  );
}
