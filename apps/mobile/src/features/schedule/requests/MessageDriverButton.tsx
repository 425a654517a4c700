import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Button } from '../../../ui/Button.tsx';

/** Lets a broker ask about a request or explain a decision. Renders nothing for a deactivated driver. */
export function MessageDriverButton({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const driver = useReferenceData().users.get(driverId);
  if (!driver?.active) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t('schedule.request.messageDriver', { name: driver.fullName })}
      onPress={() => navigation.navigate('Conversation', { userId: driverId })}
    />
  );
}
