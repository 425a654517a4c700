import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OutboxLabel } from '../../components/outbox-labels/outbox-label.ts';
import { useOutboxLabel } from '../../components/outbox-labels/use-outbox-label.ts';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { Column, EqualColumns, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { discardUnsentItem, isFileRefusal, type UnsentItem } from './unsent-items.ts';

export function UnsentItemRow({ item }: { item: UnsentItem }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();
  const buildLabel = useOutboxLabel();
  const isCompactLayout = useIsCompactLayout();
  const { edit, uploads, refusal } = item;
  const label: OutboxLabel = item.input
    ? buildLabel(item.type, item.input)
    : { icon: ImageIcon, title: t('sync.attachment'), detail: '' };
  const canOpenLoad = item.type === 'load' && item.input !== undefined && !(edit?.isDeleted && refusal === null);

  async function discardItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(isFileRefusal(item) || edit === undefined ? 'sync.discardFileTitle' : 'sync.discardTitle', {
        name: label.title,
      }),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardUnsentItem(account, item).catch(showError);
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={label.icon} tone={refusal ? 'danger' : 'warning'} />}
        title={label.title}
        subtitle={label.detail}
        onPress={canOpenLoad ? () => navigation.navigate('LoadDetail', { loadId: item.id }) : undefined}
      />
      {refusal ? (
        <Column gap="md" style={styles.actions}>
          <Text variant="secondary" weight="semibold" color="danger">
            {t(`errors.${refusal.code}`)}
          </Text>
          <EqualColumns>
            <Button isCompact variant="danger" label={t('common.discard')} onPress={() => void discardItem()} />
            <Button
              isCompact
              variant="secondary"
              label={t('common.retry')}
              onPress={() => void account.outbox.retryRecord(item.recordKey).catch(showError)}
            />
          </EqualColumns>
        </Column>
      ) : (
        <Row justify="space-between" canWrap style={styles.actions}>
          <Text
            variant="secondary"
            weight="medium"
            color="warning"
            style={isCompactLayout ? styles.fullWidthStatus : styles.status}
          >
            {joinDetails(
              edit && t(edit.isDeleted ? 'sync.deletionWaiting' : 'sync.editWaiting'),
              uploads.length > 0 && t('sync.uploadsWaiting', { count: uploads.length }),
            )}
          </Text>
          {edit && (
            <TextButton isCompact color="danger" label={t('common.discard')} onPress={() => void discardItem()} />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  status: { flexGrow: 1, flexBasis: 150 },
  fullWidthStatus: { width: '100%' },
});
