import type { ReviewFlag } from '@fuel-fleet/domain/loads';
import Archive from 'lucide-react-native/icons/archive';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Undo from 'lucide-react-native/icons/undo-2';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/tokens.ts';

export const FLAG_APPEARANCES: Record<ReviewFlag, { icon: IconComponent; tone: Tone }> = {
  duplicate_bol: { icon: Copy, tone: 'warning' },
  no_rate: { icon: CircleDollarSign, tone: 'danger' },
  photos_uploading: { icon: CloudUpload, tone: 'info' },
  unpriced_accessorials: { icon: HandCoins, tone: 'info' },
  negative_pay: { icon: TrendingDown, tone: 'danger' },
  archived_reference: { icon: Archive, tone: 'warning' },
  changed_reference: { icon: Pencil, tone: 'warning' },
  clock_skew: { icon: ClockAlert, tone: 'warning' },
  restored: { icon: DatabaseBackup, tone: 'danger' },
  reopened: { icon: Undo, tone: 'warning' },
  stale_edit: { icon: Undo, tone: 'warning' },
};
