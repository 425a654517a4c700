import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { createRequiredContext } from '../required-context.ts';
import { useServices } from '../services/services-context.ts';
import { ColorSchemeContext, type ColorScheme } from './theme.ts';

export type ThemePreference = ColorScheme | 'system';

interface ThemeSetting {
  preference: ThemePreference;
  /** Applies `preference` at once, and rejects if it cannot be stored. */
  setPreference: (preference: ThemePreference) => Promise<void>;
}

const PREFERENCE_KEY = 'theme';

const [ThemeSettingContext, useThemeSetting] = createRequiredContext<ThemeSetting>('ThemeSettingContext');
export { useThemeSetting };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferences } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState<ThemePreference>('system');

  useEffect(() => {
    void preferences.findValue(PREFERENCE_KEY).then((value) => {
      if (value === 'light' || value === 'dark') {
        setPreference(value);
      }
    });
  }, [preferences]);

  const setting = useMemo(
    (): ThemeSetting => ({
      preference,
      setPreference(value) {
        setPreference(value);
        return preferences.setValue(PREFERENCE_KEY, value);
      },
    }),
    [preference, preferences],
  );

  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeSettingContext value={setting}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>
    </ThemeSettingContext>
  );
}
