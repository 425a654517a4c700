import { APPLICATION_ID, isVersionBelow } from '@fuel-fleet/domain/app-version';
import { useMutation } from '@tanstack/react-query';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import appConfig from '../../../app.json';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { useRemoteConfig } from '../../data/api/use-remote-config.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { UnsentWorkBanner } from './UnsentWorkBanner.tsx';

const GOOGLE_PLAY_URL = `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`;
const APP_STORE_HOME_URL = 'itms-apps://apps.apple.com';

interface UpdateRequiredScreenProps {
  minimumVersion: string;
  appStoreUrl: string | undefined;
}

function UpdateRequiredScreen({ minimumVersion, appStoreUrl }: UpdateRequiredScreenProps): ReactNode {
  const { t } = useTranslation();
  const store =
    Platform.OS === 'ios'
      ? { label: t('recovery.openAppStore'), url: appStoreUrl ?? APP_STORE_HOME_URL }
      : { label: t('recovery.openGooglePlay'), url: GOOGLE_PLAY_URL };
  const storeOpening = useMutation({ mutationFn: () => Linking.openURL(store.url) });
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={storeOpening.error} />
          <Button label={store.label} onPress={storeOpening.mutate} />
        </>
      }
    >
      <ScrollContent>
        <EmptyState icon={CircleArrowUp} title={t('recovery.updateTitle')} message={t('recovery.updateMessage')}>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('recovery.requiredVersion', { version: appConfig.version, minimumVersion })}
          </Text>
        </EmptyState>
        <UnsentWorkBanner />
      </ScrollContent>
    </Screen>
  );
}

/** Replaces `children` while the server requires a later version. An open account keeps sending its outbox. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const { minimum_app_version: minimumVersion, app_store_url: appStoreUrl } = useRemoteConfig();
  if (minimumVersion !== undefined && isVersionBelow(appConfig.version, minimumVersion)) {
    return <UpdateRequiredScreen minimumVersion={minimumVersion} appStoreUrl={appStoreUrl} />;
  }
  return children;
}
