import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { getSessionManager } from './data/session/session-manager.ts';
import { i18n } from './i18n/i18n.ts';
import { LanguageProvider } from './i18n/LanguageProvider.tsx';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import { ServicesContext } from './services/services-context.ts';
import type { Services } from './services/services.ts';
import { ConfirmDialogProvider } from './ui/ConfirmDialog.tsx';
import { createStyles } from './ui/theme.ts';
import { ThemeProvider } from './ui/ThemeProvider.tsx';
import { ToastProvider } from './ui/Toast.tsx';

function RootView({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        {/* The outer provider draws on top, so a toast cannot cover a dialog's title. */}
        <ConfirmDialogProvider>
          <ToastProvider>{children}</ToastProvider>
        </ConfirmDialogProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** The entry point supplies `services` and, around this component, the safe-area insets. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <RootView>
            <LanguageProvider>
              <RootNavigator sessionManager={getSessionManager(services)} />
            </LanguageProvider>
          </RootView>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
