import type { DocumentState } from '@fuel-fleet/domain/compliance';
import type { DocumentType } from '@fuel-fleet/domain/documents';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/tokens.ts';

export type DocumentStatus = DocumentState | 'replaced';

export const DOCUMENT_ICONS: Record<DocumentType, IconComponent> = {
  licence: IdCard,
  tdg: ShieldCheck,
  whmis: FlaskConical,
  cfa: Fuel,
  medical: Stethoscope,
  safety_inspection: ClipboardCheck,
  tank_test: Gauge,
  insurance: Umbrella,
  registration: FileBadge,
  other: FileText,
};

export const STATUS_TONES: Record<DocumentStatus, Tone> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  missing: 'neutral',
  replaced: 'neutral',
};
