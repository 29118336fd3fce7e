import { observer } from 'mobx-react-lite';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { ThemeChoice } from '../stores/PreferencesStore';
import { ThemeContext, THEMES } from '../theme/theme';
import { useRuntime } from './RuntimeContext';

const SetFallbackChoiceContext = createContext<(choice: ThemeChoice) => void>(
  () => {},
);

function ThemeScope({
  choice,
  children,
}: PropsWithChildren<{ choice: ThemeChoice }>): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? systemThemeName : choice];
  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={theme.isDark ? 'light-content' : 'dark-content'}
        hidden={theme.name === 'redLight'}
      />
      {children}
    </ThemeContext>
  );
}

/**
 * Themes the screens that show while there is no runtime. It follows the system
 * until a runtime has loaded the user's choice, so that a crash keeps red light.
 */
export function FallbackThemeProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [choice, setChoice] = useState<ThemeChoice>('system');
  return (
    <SetFallbackChoiceContext value={setChoice}>
      <ThemeScope choice={choice}>{children}</ThemeScope>
    </SetFallbackChoiceContext>
  );
}

export const ThemeProvider = observer(
  ({ children }: PropsWithChildren): ReactNode => {
    const { themeChoice } = useRuntime().preferences;
    const setFallbackChoice = useContext(SetFallbackChoiceContext);
    useEffect(
      () => setFallbackChoice(themeChoice),
      [setFallbackChoice, themeChoice],
    );
    return <ThemeScope choice={themeChoice}>{children}</ThemeScope>;
  },
);
