import type { LoadInput } from '@fuel-fleet/domain/loads';
import { DELETION_PAGE_PATH } from '@fuel-fleet/domain/privacy';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { Photo } from '../../components/photos/Photo.tsx';
import { useLoadText } from '../../components/use-load-text.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount, useSessionManager } from '../../data/session/session-context.ts';
import { useServices } from '../../services/services-context.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useUnsentItems } from './unsent-items.ts';

function UnsentLoadCard({ load }: { load: LoadInput }): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useAccount();
  const { shareSheet } = useServices();
  const formatLoadText = useLoadText();
  const text = formatLoadText(load);
  const textSharing = useMutation({ mutationFn: () => shareSheet.shareText(text) });
  const photoSharing = useMutation({
    async mutationFn(photoPath: string) {
      const uri = await fileStore.getFileUri(photoPath, 'original');
      await shareSheet.shareDocument({ uri, mimeType: 'image/jpeg', title: `${load.bolNumber}.jpg` });
    },
  });
  return (
    <Card>
      <Text selectable>{text}</Text>
      {load.photoPaths.length > 0 && (
        <Row canWrap>
          {load.photoPaths.map((path, index) => (
            <Touchable
              key={path}
              aria-label={t('sync.sharePhoto', { number: index + 1 })}
              onPress={() => photoSharing.mutate(path)}
            >
              <Photo filePath={path} style={styles.photo} />
            </Touchable>
          ))}
        </Row>
      )}
      <ErrorBanner error={textSharing.error ?? photoSharing.error} />
      <Button isCompact variant="secondary" icon={Share} label={t('common.share')} onPress={textSharing.mutate} />
    </Card>
  );
}

/** The API refuses a deactivated user, so they delete their account on the web page. */
function DeletionLink(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl, inAppBrowser } = useServices();
  const opening = useMutation({ mutationFn: () => inAppBrowser.openUrl(`${apiUrl}${DELETION_PAGE_PATH}`) });
  return (
    <>
      <ErrorBanner error={opening.error} />
      <TextButton label={t('privacy.deletion.account.submit')} onPress={opening.mutate} />
    </>
  );
}

/** Replaces the app for a deactivated user. Their unsent loads stay readable, so that the broker can enter them. */
export function DeactivatedScreen(): ReactNode {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirm();
  const { organisation } = useReferenceData();
  const items = useUnsentItems();
  const unsentLoads = items?.filter((item) => item.type === 'load' && item.input && !item.edit?.isDeleted) ?? [];
  const count = unsentLoads.length;

  async function signOut(): Promise<void> {
    const confirmation = {
      title: t('sync.deactivatedSignOutTitle', { count }),
      message: t('sync.deactivatedSignOutMessage'),
      confirmLabel: t('sync.signOut'),
      isDestructive: true,
    };
    if (count === 0 || (await requestConfirmation(confirmation))) {
      await sessionManager.signOut();
    }
  }

  return (
    <Screen
      footer={
        <Button
          variant="neutral"
          label={t('sync.signOut')}
          isDisabled={items === undefined}
          onPress={() => void signOut()}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon={UserX}
          tone="neutral"
          title={t('sync.deactivatedTitle')}
          message={t(count > 0 ? 'sync.deactivatedWithLoads' : 'sync.deactivatedMessage', {
            organisation: organisation.name,
          })}
        />
        {count > 0 && <SectionHeader title={t('sync.unsentLoads')} detail={t('loads.count', { count })} />}
        {unsentLoads.map((item) => (
          <UnsentLoadCard key={item.id} load={item.input as LoadInput} />
        ))}
        <DeletionLink />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: 74, height: 74 },
});
