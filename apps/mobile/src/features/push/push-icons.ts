import type { PushType } from '@fuel-fleet/domain/push';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconComponent } from '../../ui/Icon.tsx';

export const PUSH_ICONS: Record<PushType, IconComponent> = {
  alert: TriangleAlert,
  chat: MessageCircle,
  doc_expiry: IdCard,
  load: Truck,
  statement: Wallet,
  schedule: CalendarDays,
  request: ArrowLeftRight,
};
