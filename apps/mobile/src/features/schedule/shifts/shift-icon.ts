import { isOvernight, type ShiftHours } from '@fuel-fleet/domain/shifts';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { IconComponent } from '../../../ui/Icon.tsx';

export function getShiftIcon(hours: ShiftHours): IconComponent {
  return isOvernight(hours) ? Moon : Sun;
}
