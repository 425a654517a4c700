import type { UserRecord } from '@fuel-fleet/domain/users';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandButton } from '../../../components/use-command-button.ts';
import { formatEmailAddress } from '../../../i18n/format-email-address.ts';
import { Button } from '../../../ui/Button.tsx';

export function DeactivateButton({ member, lastSyncText }: { member: UserRecord; lastSyncText: string }): ReactNode {
  const { t } = useTranslation();
  const paragraphs = [
    t('fleet.member.lastSyncedAt', { time: lastSyncText }),
    t(`fleet.member.deactivateMessage.${member.role}`),
  ];
  const buttonProps = useCommandButton({
    confirmation: {
      icon: UserX,
      title: t('fleet.member.deactivateTitle', { name: member.fullName }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('fleet.member.deactivateConfirm'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('POST', `/users/${member.id}/deactivate`),
    successMessage: t('fleet.member.deactivated', { name: member.fullName }),
  });
  return (
    <Button
      isCompact
      variant="danger"
      icon={UserX}
      label={t(`fleet.member.deactivate.${member.role}`)}
      {...buttonProps}
    />
  );
}

export function ReactivateButton({ member }: { member: UserRecord }): ReactNode {
  const { t } = useTranslation();
  const buttonProps = useCommandButton({
    confirmation: {
      icon: UserCheck,
      title: t('fleet.member.reactivateTitle', { name: member.fullName }),
      message: t('fleet.member.reactivateMessage', { email: formatEmailAddress(member.email) }),
      confirmLabel: t('fleet.member.reactivateConfirm'),
    },
    sendCommand: (api) => api.sendRequest('POST', `/users/${member.id}/reactivate`),
    successMessage: t('fleet.member.reactivated', { name: member.fullName }),
  });
  return (
    <Button isCompact variant="secondary" icon={UserCheck} label={t('fleet.member.reactivate')} {...buttonProps} />
  );
}
