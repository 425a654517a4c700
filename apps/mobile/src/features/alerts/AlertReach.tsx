import { listAlertRecipients } from '@fuel-fleet/domain/alerts';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';

const ROLE_ORDER = ['driver', 'mechanic', 'broker'] as const;

/** Tells a broker how many other members an alert for `zoneIds` reaches. */
export function AlertReach({ zoneIds }: { zoneIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currentUser, users } = useReferenceData();
  const recipients = listAlertRecipients([...users.values()], zoneIds, currentUser.id);
  if (recipients.length === 0) {
    const message = t(zoneIds.length === 0 ? 'alerts.reach.emptyFleetMessage' : 'alerts.reach.nobodyMessage');
    return <Banner tone="warning" icon={Users} title={t('alerts.reach.nobody')} message={message} />;
  }

  const roles = formatter.formatList(
    ROLE_ORDER.flatMap((role) => {
      const count = recipients.filter((member) => member.role === role).length;
      return count === 0 ? [] : t(`alerts.reach.${role}`, { count });
    }),
  );
  const zonelessCount = recipients.filter((member) => member.zoneIds.length === 0).length;
  const reachesBeyondZones = zoneIds.length > 0 && zonelessCount > 0;
  return (
    <Banner
      tone="primary"
      icon={Users}
      title={t('alerts.reach.title', { count: recipients.length })}
      message={reachesBeyondZones ? t('alerts.reach.withoutZones', { roles, count: zonelessCount }) : roles}
    />
  );
}
