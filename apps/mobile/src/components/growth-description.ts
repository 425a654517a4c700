import { isNegativeAmount, isZeroAmount, type Decimal } from '@fuel-fleet/domain/money';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { Formatter } from '../i18n/formatter.ts';
import type { IconComponent } from '../ui/Icon.tsx';

interface GrowthDescription {
  direction: 'up' | 'down' | 'unchanged';
  icon: IconComponent;
  /** Without a sign. */
  percentage: string;
}

export function describeGrowth(formatter: Formatter, growth: Decimal): GrowthDescription {
  const percentage = formatter.formatPercentage(growth.replace('-', ''));
  if (isZeroAmount(growth)) {
    return { direction: 'unchanged', icon: MoveRight, percentage };
  }
  return isNegativeAmount(growth)
    ? { direction: 'down', icon: TrendingDown, percentage }
    : { direction: 'up', icon: TrendingUp, percentage };
}
