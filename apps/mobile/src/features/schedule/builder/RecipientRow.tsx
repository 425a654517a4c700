import type { UserRecord } from '@fuel-fleet/domain/users';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmailAddress } from '../../../i18n/format-email-address.ts';
import { joinDetails } from '../../../i18n/formatter.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { useIsNarrowLayout } from '../../../ui/theme.ts';
import type { Tone } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import type { EmailStatus } from './use-schedule-email.ts';

const STATUS_TONES: Record<EmailStatus, Tone> = { sending: 'neutral', sent: 'success', failed: 'danger' };

interface RecipientRowProps {
  driver: UserRecord;
  shiftCount: number;
  status: EmailStatus | undefined;
  isSelected: boolean;
  onToggle: () => void;
}

export function RecipientRow({ driver, shiftCount, status, isSelected, onToggle }: RecipientRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle()}>
      <ListRow
        leading={
          <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'placeholder'} size={24} />
        }
        title={driver.fullName}
        subtitle={joinDetails(
          status === undefined && t('schedule.shiftCount', { count: shiftCount }),
          formatEmailAddress(driver.email),
        )}
        isStacked={isNarrowLayout}
        trailing={status && <Badge tone={STATUS_TONES[status]} label={t(`schedule.email.status.${status}`)} />}
      />
    </Touchable>
  );
}
