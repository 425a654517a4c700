import type { Breakdown } from '@fuel-fleet/domain/insights';
import { parseRouteKey } from '@fuel-fleet/domain/rates';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';

/** Returns the function that names a group of `breakdown` by its key. */
export function useGroupName(breakdown: Breakdown): (key: string) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { users, trucks, companies, terminals, stations } = useReferenceData();
  const removed = t('common.removed');
  const nameFunctions: Record<Breakdown, (key: string) => string> = {
    weeks: (weekStart) => formatter.formatWeek(weekStart),
    drivers: (id) => users.get(id)?.fullName ?? removed,
    trucks: (id) => t('common.unit', { unitNumber: trucks.get(id)?.unitNumber ?? removed }),
    companies: (id) => companies.get(id)?.name ?? removed,
    routes(routeKey) {
      const { terminalId, stationId } = parseRouteKey(routeKey);
      const terminal = terminals.get(terminalId)?.name ?? removed;
      return t('common.route', { terminal, station: stations.get(stationId)?.name ?? removed });
    },
  };
  return nameFunctions[breakdown];
}
