import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { ImportKind } from '@fuel-fleet/domain/imports';
import { roleSchema, type Role } from '@fuel-fleet/domain/users';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building';
import Fuel from 'lucide-react-native/icons/fuel';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconComponent } from '../../ui/Icon.tsx';

export type Segment = Role | FleetRecordType;

export const SEGMENTS: Segment[] = ['driver', 'company', 'truck', 'terminal', 'station', 'zone', 'mechanic', 'broker'];

export const SEGMENT_ICONS: Record<Segment, IconComponent> = {
  driver: Users,
  company: Building,
  truck: Truck,
  terminal: Warehouse,
  station: Fuel,
  zone: MapPin,
  mechanic: Wrench,
  broker: BriefcaseBusiness,
};

export const SEGMENT_IMPORT_KINDS: Partial<Record<Segment, ImportKind>> = {
  driver: 'drivers',
  company: 'companies',
  truck: 'trucks',
  terminal: 'terminals',
  station: 'stations',
  zone: 'zones',
};

export function isRole(segment: Segment): segment is Role {
  return roleSchema.safeParse(segment).success;
}
