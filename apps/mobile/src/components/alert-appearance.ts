import type { AlertType } from '@fuel-fleet/domain/alerts';
import Construction from 'lucide-react-native/icons/construction';
import Megaphone from 'lucide-react-native/icons/megaphone';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconComponent } from '../ui/Icon.tsx';
import type { Tone } from '../ui/tokens.ts';

export const ALERT_APPEARANCES: Record<AlertType, { icon: IconComponent; tone: Tone }> = {
  rack_down: { icon: OctagonX, tone: 'danger' },
  arm_issue: { icon: Wrench, tone: 'info' },
  road_closure: { icon: Construction, tone: 'warning' },
  other: { icon: Megaphone, tone: 'primary' },
};
