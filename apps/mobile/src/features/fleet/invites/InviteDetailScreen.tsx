import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { formatInviteCode, isInvitePending, type InviteRecord } from '@fuel-fleet/domain/invites';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TicketX from 'lucide-react-native/icons/ticket-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SkeletonScreen } from '../../../components/SkeletonScreen.tsx';
import { StatusBanner } from '../../../components/StatusBanner.tsx';
import { useCommandButton } from '../../../components/use-command-button.ts';
import { useErrorToast } from '../../../components/use-error-toast.ts';
import { useNow } from '../../../data/queries/current-time.ts';
import { useRecord } from '../../../data/queries/records.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../../routes/routes.ts';
import { useServices } from '../../../services/services-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { ListCard } from '../../../ui/Card.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { HeroCard } from '../../../ui/HeroCard.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../../ui/ScrollContent.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { SEGMENT_ICONS } from '../segments.ts';

function RevokeButton({ invite }: { invite: InviteRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const buttonProps = useCommandButton({
    confirmation: {
      title: t('fleet.invite.revokeTitle', { code: formatInviteCode(invite.code).replace(' ', '\u00a0') }),
      message: t('fleet.invite.revokeMessage'),
      confirmLabel: t('fleet.invite.revokeConfirm'),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('DELETE', `/invites/${invite.id}`),
    successMessage: t('fleet.invite.revoked'),
    onSuccess: () => navigation.goBack(),
  });
  return <Button isCompact variant="danger" icon={TicketX} label={t('fleet.invite.revoke')} {...buttonProps} />;
}

function ShareButton({ invite }: { invite: InviteRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showErrorToast = useErrorToast();
  const { apiUrl, shareSheet } = useServices();
  const { organisation } = useReferenceData();

  function shareInvite(): void {
    const text = t('fleet.invite.shareText', {
      organisation: organisation.name,
      url: `${apiUrl}/invite/${invite.code}`,
      code: invite.code,
      date: formatter.formatDate(getLocalDate(invite.expiresAt, organisation.timeZone)),
    });
    shareSheet.shareText(text).catch(showErrorToast);
  }

  return <Button icon={Share} label={t('fleet.invite.share')} onPress={shareInvite} />;
}

function PendingInvite({ invite }: { invite: InviteRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <HeroCard gap="xs" style={styles.hero}>
        <Text variant="secondary" color="onHeroSecondary" align="center">
          {invite.label === null ? t('fleet.invite.code') : t('fleet.invite.codeFor', { label: invite.label })}
        </Text>
        <Text
          variant="display"
          color="onHero"
          align="center"
          selectable
          allowFontScaling={false}
          aria-label={[...invite.code].join(' ')}
          style={styles.code}
        >
          {formatInviteCode(invite.code)}
        </Text>
      </HeroCard>
      <ListCard>
        <ListRow
          icon={SEGMENT_ICONS[invite.role]}
          title={t('fleet.invite.role')}
          value={t(`common.role.${invite.role}`)}
        />
        <ListRow
          icon={CalendarClock}
          title={t('fleet.invite.expiry')}
          value={formatter.formatDateTime(invite.expiresAt)}
        />
        <ListRow
          icon={Smartphone}
          title={t('fleet.invite.instructionsTitle')}
          subtitle={t('fleet.invite.instructions')}
        />
      </ListCard>
      <RevokeButton invite={invite} />
    </>
  );
}

/** `invite` is null after it was revoked. */
function EndedInvite({ invite }: { invite: InviteRecord | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useReferenceData().users.get(invite?.usedBy ?? '');
  if (member === undefined) {
    return (
      <EmptyState
        icon={TicketX}
        tone="neutral"
        title={t('fleet.invite.endedTitle')}
        message={t('fleet.invite.endedMessage')}
      >
        <Button label={t('fleet.invite.createAnother')} onPress={() => navigation.replace('Invite')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={UserCheck}
      tone="success"
      title={t('fleet.invite.usedTitle', { name: member.fullName })}
      message={t('fleet.invite.usedMessage')}
    >
      <Button
        label={t('fleet.invite.openProfile')}
        onPress={() => navigation.replace('Member', { userId: member.id })}
      />
    </EmptyState>
  );
}

export function InviteDetailScreen({ route }: RouteProps<'InviteDetail'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const invite = useRecord('invite', route.params.inviteId);
  if (invite === undefined) {
    return <SkeletonScreen title={t('fleet.invite.title')} />;
  }
  const isPending = invite !== null && isInvitePending(invite, now);
  return (
    <Screen
      header={<ScreenHeader title={t('fleet.invite.title')} />}
      footer={isPending && <ShareButton invite={invite} />}
    >
      <ScrollContent>
        <StatusBanner />
        {isPending ? <PendingInvite invite={invite} /> : <EndedInvite invite={invite} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxl },
  code: { letterSpacing: 2 },
});
